import { randomUUID } from 'node:crypto';
import type { Enrollment } from '@learning/core/contract/enrollmentView';
import { keptWork } from '@learning/core/rules/nomination';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { Latest } from './standings';
import { enrollments } from './tables';

export type Terms = Pick<Enrollment, 'courseId' | 'source' | 'dueAt'> & {
  status: 'active' | 'pending_approval';
  nominatedBy: string | null;
  note: string | null;
};

const retire = preparedSql(sql`
  update enrollments set latest = false where id = any(${sql.placeholder('ids')}::uuid[])`);

const value = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

const insertEnrollments = preparedSql(sql`
  insert into enrollments (id, user_id, progress_pct, completed_module_ids, attempt_round,
    extra_attempts, extra_minutes, course_id, status, source, nominated_by, note, due_at,
    nominated_at, activated_at)
  select place.*, ${value('courseId', 'uuid')}, ${value('status', 'text')}, ${value('source', 'text')},
    ${value('nominatedBy', 'uuid')}, ${value('note', 'text')}, ${value('dueAt', 'timestamptz')},
    ${value('now', 'timestamptz')}, ${value('activatedAt', 'timestamptz')}
  from json_to_recordset(${value('places', 'json')}) as place(id uuid, "userId" uuid,
    "progressPct" integer, "completedModuleIds" uuid[], "attemptRound" integer,
    "extraAttempts" integer, "extraMinutes" integer)`);

/** Gives each person a new latest enrollment that keeps their work. The caller holds their locks. */
export async function createEnrollments(
  tx: Scope,
  learners: { userId: string; latest: Latest | null }[],
  terms: Terms,
): Promise<Enrollment[]> {
  const earlierIds = learners.flatMap(({ latest }) => latest?.id ?? []);
  if (earlierIds.length > 0) {
    await retire(tx, { ids: earlierIds });
  }
  const places = learners.map(({ userId, latest }) => ({
    id: randomUUID(),
    userId,
    ...keptWork(latest),
  }));
  await insertEnrollments(tx, {
    ...terms,
    places: JSON.stringify(places),
    now: tx.now,
    activatedAt: terms.status === 'active' ? tx.now : null,
  });
  return places.map(place => ({
    ...place,
    ...terms,
    nominatedAt: tx.now,
    decidedBy: null,
    rejectReason: null,
    completedAt: null,
    endedAt: null,
  }));
}

const selectLatest = prepared(db =>
  db
    .select(getTableColumns(enrollments))
    .from(enrollments)
    .where(
      and(
        eq(enrollments.userId, sql.placeholder('userId')),
        eq(enrollments.courseId, sql.placeholder('courseId')),
        enrollments.latest,
      ),
    ),
);

export const reloadEnrollment = async (
  tx: Scope,
  key: { userId: string; courseId: string },
): Promise<Enrollment> => found((await selectLatest(tx, key))[0]);
