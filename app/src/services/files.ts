import { deviceError } from './apiError';
import type { UploadFile } from './endpoints';

export interface PickedFile extends UploadFile {
  /** In bytes. Zero where the phone's file provider does not say. */
  size: number;
}

export interface PickOptions {
  /** Endings to offer, such as `['pdf', 'docx']`. The server still checks the content. */
  extensions?: readonly string[];
  maxBytes?: number;
}

/** A file that the server gives to the signed-in person. */
export interface ServerFile {
  /** A path from the server, such as a `pdfUrl`, or an address from `routeUrl`. */
  url: string;
  name: string;
  type: string;
}

export const UNKNOWN_TYPE = 'application/octet-stream';

/** "740 KB", "1.4 MB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}

/** Refuses a file that is too large before any of it is sent. */
export function withinLimit(file: PickedFile, { maxBytes = Infinity }: PickOptions): PickedFile {
  if (file.size > maxBytes) throw deviceError(`Choose a file of at most ${formatBytes(maxBytes)}.`);
  return file;
}
