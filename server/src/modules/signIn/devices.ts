import { and, eq, type SQL, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { signIns } from './tables';

interface Account {
  issuer: string | null;
  subject: string | null;
}

const copyDevices = preparedSql(sql`
  update users set (device_ids, push_tokens) = (
    select coalesce(array_agg(distinct device_id) filter (where device_id is not null), '{}'),
      coalesce(array_agg(distinct push_token) filter (where push_token is not null), '{}')
    from sign_ins where (sign_ins.issuer, sign_ins.subject) = (users.issuer, users.subject))
  where (issuer, subject) in (
    select issuer, subject
    from json_to_recordset(${sql.placeholder('accounts')}::json) as account(issuer text, subject text))`);

/** A person's devices are those signed in as them, so a shared tablet never keeps the last user's. */
export async function syncDevices(scope: Scope, accounts: Account[]): Promise<void> {
  if (accounts.length > 0) {
    const keys = accounts.map(({ issuer, subject }) => ({ issuer, subject }));
    await copyDevices(scope, { accounts: JSON.stringify(keys) });
  }
}

export async function endSignIns(scope: Scope, which: SQL): Promise<void> {
  const ended = await scope.db
    .delete(signIns)
    .where(which)
    .returning({ issuer: signIns.issuer, subject: signIns.subject });
  await syncDevices(scope, ended);
}

export async function signOutEverywhere(scope: Scope, { issuer, subject }: Account): Promise<void> {
  if (issuer && subject) {
    await endSignIns(scope, sql`${and(eq(signIns.issuer, issuer), eq(signIns.subject, subject))}`);
  }
}
