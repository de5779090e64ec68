import { type Instant, SECOND, toInstant } from './time';

export const SLOT_MS = 30 * SECOND;

/** The HMAC of a message under one session's secret. */
export type Sign = (message: string) => string;

export const slotAt = (now: Instant): number => Math.floor(Date.parse(now) / SLOT_MS);

export const nextSlotAt = (now: Instant): Instant => toInstant((slotAt(now) + 1) * SLOT_MS);

export const attendanceCode = (sessionId: string, slot: number, sign: Sign): string =>
  `${sessionId}:${slot}:${sign(`${sessionId}${slot}`)}`;

export const CODE_PROBLEMS = {
  foreign_code: 'This is not an attendance code. Scan the one on the screen in the room.',
  other_session: 'This code is for another session.',
  altered_code: 'This code is not genuine. Scan the one on the screen in the room.',
  code_expired: 'Code expired',
  future_code: 'This code is not valid yet. Scan the one on the screen in the room.',
} as const;
export type CodeProblem = keyof typeof CODE_PROBLEMS;

const SHAPE = /^([\da-f-]{36}):(\d{1,12}):(.+)$/;

/** Null for a genuine code of this session from the present slot or the one before. */
export function codeProblem(
  payload: string,
  sessionId: string,
  isGenuine: (slot: number) => boolean,
  now: Instant,
): CodeProblem | null {
  const parts = SHAPE.exec(payload);
  if (!parts) {
    return 'foreign_code';
  }
  if (parts[1] !== sessionId) {
    return 'other_session';
  }
  const slot = Number(parts[2]);
  if (!isGenuine(slot)) {
    return 'altered_code';
  }
  if (slot < slotAt(now) - 1) {
    return 'code_expired';
  }
  return slot > slotAt(now) ? 'future_code' : null;
}
