import type { User } from '@learning/core/contract/people';
import { eq } from 'drizzle-orm';
import type { Member } from '../../platform/http/endpoint';
import type { Scope } from '../../platform/scope';
import { removeFile } from '../files/storedFiles';
import { toUser } from './members';
import { users } from './tables';

export async function replacePhoto(
  scope: Scope,
  user: Member,
  avatarFileId: string | null,
): Promise<User> {
  const replaced = await scope.transact(async tx => {
    const [held] = await tx.db
      .select({ fileId: users.avatarFileId })
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    await tx.db.update(users).set({ avatarFileId }).where(eq(users.id, user.id));
    return held?.fileId;
  });
  if (replaced) {
    await removeFile(scope, replaced);
  }
  return toUser(scope, { ...user, avatarFileId });
}
