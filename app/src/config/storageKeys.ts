/** Raise it, and convert the old rows at start, when the shape of anything stored changes. */
const VERSION = 'v1';

/** What the device keeps outside any one person's storage. */
export const STORAGE_KEYS = {
  server: `${VERSION}.server`,
  company: `${VERSION}.company`,
  account: `${VERSION}.account`,
  clockOffset: `${VERSION}.clockOffset`,
  token: `${VERSION}.token`,
  signIn: `${VERSION}.signIn`,
  installation: `${VERSION}.installation`,
} as const;

export const ownerPrefix = (server: string, ownerId: string): string =>
  `${VERSION}|${server}|${ownerId}|`;
