/**
 * Which of a ring's values lies at a point, measured right and down from the ring's centre.
 * Segments run clockwise from the top. The answer is -1 for a ring with nothing in it.
 */
export function segmentAt(values: number[], x: number, y: number): number {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let remaining = turn * values.reduce((sum, value) => sum + value, 0);
  return values.findIndex(value => (remaining -= value) < 0);
}
