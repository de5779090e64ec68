import type { LessonFile } from '@learning/core/contract/modules';

/** A lesson's file, on the device or behind a link to the server. */
export interface LessonSource {
  uri: string;
  onDevice: boolean;
}

export interface ViewerProps {
  file: LessonFile;
  source: LessonSource;
  onError: () => void;
}

export interface Transfer {
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Files that stay on the device until they are removed. Names are flat, and unique across people. */
export interface LessonStore {
  /** Stores all of the file, or none of it. */
  download(name: string, url: string, transfer: Transfer): Promise<void>;
  /** An address for players, until it is released. Null if the file is not there. */
  open(name: string): Promise<{ uri: string; release(): void } | null>;
  writeText(name: string, text: string): Promise<void>;
  readText(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}

export const NOT_STORED =
  'The download stopped. Check your connection and free space, then try again.';
