import fc from 'fast-check';
import { expect, test } from 'vitest';
import { APPROVER_TYPES, closesCircle, numberSteps } from '../src/rules/approval';
import { ENROLLMENT_STATUSES } from '../src/rules/enrollment';
import { nominationObstacle } from '../src/rules/nomination';
import { DAY, shift } from '../src/rules/time';

const day = number => shift('2027-01-01T00:00:00.000Z', number * DAY);
const moment = fc.nat(20).map(day);

test('an obstacle that names its end holds until then, and no other wait follows it', () => {
  const facts = fc.record({
    published: fc.constant(true),
    opensAt: fc.option(moment),
    closesAt: fc.constant(null),
    missingPrerequisites: fc.constant([]),
    latest: fc.option(
      fc.record({ status: fc.constantFrom(...ENROLLMENT_STATUSES), endedAt: moment }),
    ),
  });
  fc.assert(
    fc.property(facts, moment, (given, now) => {
      const until = nominationObstacle(given, now, String)?.until;
      fc.pre(Boolean(until));
      expect(nominationObstacle(given, shift(until, -1), String)?.until).toBe(until);
      expect(nominationObstacle(given, until, String)).toBeNull();
    }),
  );
});

test('steps are numbered from 1 in their given order', () => {
  const step = fc.record({ order: fc.nat(50), approverType: fc.constantFrom(...APPROVER_TYPES) });
  fc.assert(
    fc.property(fc.uniqueArray(step, { selector: s => s.order }), steps => {
      const numbered = numberSteps(steps);
      for (const { order, approverType } of steps) {
        const place = steps.filter(other => other.order < order).length;
        expect(numbered[place]).toEqual({ order: place + 1, approverType });
      }
    }),
  );
});

test('a circle is found exactly when following the handovers on some day leads back', () => {
  const handover = fc
    .tuple(fc.nat(3), fc.nat(3), fc.nat(6), fc.nat(4))
    .map(([from, to, first, days]) => ({
      approverId: `${from}`,
      delegateId: `${to}`,
      startsAt: day(first),
      endsAt: day(first + days + 1),
    }));
  fc.assert(
    fc.property(fc.array(handover, { minLength: 8 }), wanted => {
      const made = [];
      for (const added of wanted) {
        if (
          made.some(
            h =>
              h.approverId === added.approverId &&
              h.startsAt < added.endsAt &&
              added.startsAt < h.endsAt,
          )
        )
          continue;
        const loops = Array.from({ length: 12 }, (_, n) => day(n)).some(today => {
          const inForce = [...made, added].filter(h => h.startsAt <= today && today < h.endsAt);
          let at = added.approverId;
          for (let hop = 0; at && hop < 5; hop++)
            at = inForce.find(h => h.approverId === at)?.delegateId;
          return at !== undefined;
        });
        expect(closesCircle(added, made)).toBe(loops);
        if (!loops) made.push(added);
      }
    }),
  );
});
