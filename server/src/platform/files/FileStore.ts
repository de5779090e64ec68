import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds the bytes of uploads. A key is an id that the server made. */
export interface FileStore {
  /** Stores all of `content` or, if it breaks off, nothing. */
  write(key: string, content: Readable): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
}
