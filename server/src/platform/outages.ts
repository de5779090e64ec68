export interface Outage {
  code: 'unavailable' | 'disk_full';
  message: string;
}

const DATABASE_LOST: Outage = {
  code: 'unavailable',
  message: "The server can't reach its database or another service. Try again in a minute.",
};

const DISK_FULL: Outage = {
  code: 'disk_full',
  message: "The server's disk is full, so this wasn't saved. Tell your IT team, then try again.",
};

// Node's codes, then PostgreSQL's.
const FULL_CODES = /^(ENOSPC|EDQUOT|53100)$/;
const LOST_CODES =
  /^(ECONNREFUSED|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800\d|57P0\d|53300)$/;
// The driver gives these no code of their own. A reset counts only on a read, as a sender's hang-up is one too.
const LOST_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|read ECONNRESET|database .* is not currently accepting connections)/;

/** The outage that caused `error`, if one did. */
export function outageBehind(error: unknown): Outage | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  if (FULL_CODES.test(code)) {
    return DISK_FULL;
  }
  return LOST_CODES.test(code) || LOST_MESSAGES.test(error.message)
    ? DATABASE_LOST
    : outageBehind(error.cause);
}
