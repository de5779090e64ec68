import { instant, type PageQuery } from '@learning/core/contract/fields';
import type { PointsEntry } from '@learning/core/contract/recognition';
import type { Page } from '@learning/core/contract/views';
import { toInstant } from '@learning/core/rules/time';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { preparedSql } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';

const person = sql`user_id = ${sql.placeholder('userId')}`;
const until = sql`${sql.placeholder('at')}::timestamptz`;
const limit = sql.placeholder('limit');

// Within one instant, `kind` puts earning before spending and spending before its refund.
const earlier = sql`(at, kind, seq) < (${until}, ${sql.placeholder('kind')}::bigint, ${sql.placeholder('seq')}::bigint)`;

const findEntries = preparedSql<PointsEntry & { kind: number; seq: number }>(sql`
  select * from (
    (select * from (
        select id, reason, title, amount, at, null as status, 0 as kind, seq
        from point_events where ${person} and at <= ${until}
      ) as earned where ${earlier} order by at desc, seq desc limit ${limit})
    union all
    select id, 'redeemed', reward_name, -cost_points, requested_at, status, 1, seq
    from redemptions where ${person}
    union all
    select id, 'refunded', reward_name, cost_points, closed_at, null, 2, seq
    from redemptions where ${person} and status = 'cancelled'
  ) as entries
  where ${earlier}
  order by at desc, kind desc, seq desc limit ${limit}`);

const lastShown = z.tuple([instant, z.int(), z.int()]);

export async function readPointsHistory(
  scope: Scope,
  userId: string,
  query: PageQuery,
): Promise<Page<PointsEntry>> {
  const [at, kind, seq] = readCursor(query.cursor, lastShown) ?? ['infinity', 0, 0];
  const rows = await findEntries(scope, { userId, at, kind, seq, limit: query.limit + 1 });
  return toPage(
    rows.map(row => ({ ...row, at: toInstant(row.at) })),
    query.limit,
    row => [row.at, row.kind, row.seq],
  );
}
