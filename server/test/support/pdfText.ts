import { execFileSync } from 'node:child_process';

/** What a reader would copy out of a PDF. Needs poppler's `pdftotext`. */
export const pdfText = bytes =>
  execFileSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' });
