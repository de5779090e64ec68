import {
  type CommitInput,
  type ImportCounts,
  type ImportKind,
  importRoutes,
} from '@learning/core/contract/imports';
import { DAY, shift } from '@learning/core/rules/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import { handle, type Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { imports } from './tables';

const PREVIEW_LIFETIME = DAY;

/** Applies what `savePreview` was given for this kind. */
export type Committer<Payload> = (
  tx: Scope,
  payload: Payload,
  by: Member,
  options: CommitInput,
) => Promise<ImportCounts>;

/** Keeps what a preview showed until it is committed, and answers its id. */
export async function savePreview(
  scope: Scope,
  by: Member,
  kind: ImportKind,
  payload: unknown,
): Promise<string> {
  const [saved] = await scope.db
    .insert(imports)
    .values({ kind, payload, createdBy: by.id, createdAt: scope.now })
    .returning({ id: imports.id });
  return found(saved).id;
}

export const importsModule = (
  committers: Partial<Record<ImportKind, Committer<never>>>,
): ServerModule => ({
  endpoints: [
    handle(importRoutes.commit, ({ scope, user, params: { id }, body }) =>
      scope.transact(async tx => {
        const [preview] = await tx.db
          .select()
          .from(imports)
          .where(and(eq(imports.id, id), gt(imports.createdAt, shift(tx.now, -PREVIEW_LIFETIME))))
          .for('update');
        const { kind, payload, result } = found(preview);
        const counts = result ?? (await found(committers[kind])(tx, payload as never, user, body));
        await tx.db.update(imports).set({ payload: null, result: counts }).where(eq(imports.id, id));
        return { id, kind, ...counts };
      }),
    ),
  ],
  timedWork: [
    {
      name: 'forget-old-imports',
      schedule: '0 * * * *',
      async run({ db, now }) {
        await db.delete(imports).where(lte(imports.createdAt, shift(now, -PREVIEW_LIFETIME)));
      },
    },
  ],
});
