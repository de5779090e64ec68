import { found } from '../refusals';
import { newSecret } from '../secrets';
import type { Db } from './Database';
import { serverKeys } from './tables';

/** The key of this name, made by whichever server asks first. */
export async function sharedKey(db: Db, name: string): Promise<string> {
  const [key] = await db
    .insert(serverKeys)
    .values({ name, value: newSecret() })
    .onConflictDoUpdate({ target: serverKeys.name, set: { name } })
    .returning();
  return found(key).value;
}
