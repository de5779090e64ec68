import { type Instant, SECOND } from '@learning/core/rules/time';
import { useEffect, useState } from 'react';
import { startTicker } from '../device/ticker';
import { nowMs } from '../services/clock';

/** Ticks only prompt a fresh look at the server's clock, so a missed one loses no time. */
function useTicking<Value>(deadlineAt: Instant | null, read: (msLeft: number) => Value): Value {
  const deadline = deadlineAt === null ? Infinity : Date.parse(deadlineAt);
  const [value, setValue] = useState(() => read(deadline - nowMs()));
  useEffect(
    () =>
      deadline === Infinity
        ? undefined
        : startTicker(() => setValue(read(deadline - nowMs())), SECOND / 2),
    [deadline, read],
  );
  return value;
}

const wholeSeconds = (msLeft: number): number => Math.max(0, Math.ceil(msLeft / SECOND) * SECOND);
const isUp = (msLeft: number): boolean => msLeft <= 0;

export const useTimeLeft = (deadlineAt: Instant): number => useTicking(deadlineAt, wholeSeconds);

/** Renders again only when the answer changes. */
export const useTimeIsUp = (deadlineAt: Instant | null): boolean => useTicking(deadlineAt, isUp);
