import { expect, test } from 'vitest';
import { segmentAt } from '../src/rules/donut';

test.each([
  [[2, 1, 1], 1, -50, 0],
  [[2, 1, 1], 1, 50, 0],
  [[2, 1, 1], -50, 1, 1],
  [[2, 1, 1], -1, -50, 2],
  [[0, 3, 0], 0, -50, 1],
  [[0, 3, 0], -1, -50, 1],
  [[0, 0, 0], 50, 0, -1],
])('in the ring %j, the point %i, %i is in segment %i', (values, x, y, segment) => {
  expect(segmentAt(values, x, y)).toBe(segment);
});
