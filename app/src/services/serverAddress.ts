type Parsed = { server: string; problem?: undefined } | { server?: undefined; problem: string };

const MALFORMED = { problem: 'Enter an address, such as learning.example.com.' };

/** Reduces what was typed or pasted to an origin. Plain HTTP is for development only. */
export function parseServerAddress(typed: string, allowHttp: boolean): Parsed {
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return MALFORMED;
  }
  // An email address parses as a user name and a host.
  if (url.username) {
    return MALFORMED;
  }
  if (url.protocol === 'https:' || (allowHttp && url.protocol === 'http:')) {
    return { server: url.origin };
  }
  return { problem: 'The address must start with https://, so that your data is encrypted.' };
}
