import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/scope';
import { files, type StoredFile } from './tables';

export type FileFacts = Omit<StoredFile, 'id' | 'createdAt'>;

/** Stores `content`, then records it as `describe` finds it. If either fails, nothing is left. */
export async function storeFile(
  scope: Scope,
  content: Readable,
  describe: (id: string) => Promise<FileFacts>,
): Promise<StoredFile> {
  const id = randomUUID();
  try {
    await scope.files.write(id, content);
    const file = { ...(await describe(id)), id, createdAt: scope.now };
    await scope.db.insert(files).values(file);
    return file;
  } catch (error) {
    await scope.files.remove(id);
    throw error;
  }
}

export const storeBytes = (
  scope: Scope,
  bytes: Buffer,
  facts: Omit<FileFacts, 'sizeBytes'>,
): Promise<StoredFile> =>
  storeFile(scope, Readable.from(bytes), async () => ({ ...facts, sizeBytes: bytes.length }));

/** Call it after the transaction that stops using the file: a rollback would not bring the bytes back. */
export async function removeFile(scope: Scope, id: string): Promise<void> {
  await scope.db.delete(files).where(eq(files.id, id));
  await scope.files.remove(id);
}
