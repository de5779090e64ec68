import { randomInt } from 'node:crypto';

// No I, L, O or U, which people misread when they copy a serial from paper.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A serial as it is printed, from however someone typed it. */
export const tidySerial = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/(.{4})(?!$)/g, '$1-');

export const newSerial = (): string =>
  tidySerial(Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));
