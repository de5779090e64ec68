import { createWriteStream, mkdirSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './FileStore';

export function diskStore(folder: string): FileStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    async write(key, content) {
      const partial = join(folder, `${key}.partial`);
      try {
        await pipeline(content, createWriteStream(partial, { flush: true }));
        await rename(partial, join(folder, key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key, range) => (await open(join(folder, key))).createReadStream(range),
    remove: key => rm(join(folder, key), { force: true }),
  };
}
