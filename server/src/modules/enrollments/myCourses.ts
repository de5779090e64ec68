import type { MyCourse } from '@learning/core/contract/enrollments';
import { id, instant, type PageQuery } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import { type Bucket, BUCKET_STATUSES } from '@learning/core/rules/enrollment';
import { retryAt } from '@learning/core/rules/nomination';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { likePatterns } from '../../platform/database/search';
import { prepared } from '../../platform/database/statements';
import type { Scope } from '../../platform/scope';
import { approvalRequests } from '../approvals/tables';
import { courses } from '../catalog/tables';
import { users } from '../people/tables';
import { enrollments } from './tables';

const CHARTED = Object.values(BUCKET_STATUSES).flat();
const BEFORE_ALL = ['infinity', '00000000-0000-0000-0000-000000000000'];

const selectCourses = prepared(db =>
  db
    .select({
      ...getTableColumns(enrollments),
      course: {
        id: courses.id,
        title: courses.title,
        icon: courses.icon,
        durationMin: courses.durationMin,
        kpiTags: courses.kpiTags,
      },
      approverName: users.name,
    })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .leftJoin(approvalRequests, and(eq(approvalRequests.id, enrollments.id), approvalRequests.open))
    .leftJoin(users, eq(users.id, approvalRequests.approverId))
    .where(
      and(
        eq(enrollments.userId, sql.placeholder('userId')),
        enrollments.latest,
        sql`${enrollments.status} = any(${sql.placeholder('statuses')}::text[])`,
        sql`${courses.searchText} like all(${sql.placeholder('patterns')}::text[])`,
        sql`(${enrollments.nominatedAt}, ${enrollments.id})
          < (${sql.placeholder('at')}::timestamptz, ${sql.placeholder('id')}::uuid)`,
      ),
    )
    .orderBy(desc(enrollments.nominatedAt), desc(enrollments.id))
    .limit(sql.placeholder('limit')),
);

export async function listMyCourses(
  scope: Scope,
  userId: string,
  { bucket, q, cursor, limit }: PageQuery & { bucket?: Bucket; q?: string },
): Promise<Page<MyCourse>> {
  const [at, lastId] = readCursor(cursor, z.tuple([instant, id])) ?? BEFORE_ALL;
  const rows = await selectCourses(scope, {
    userId,
    statuses: bucket ? BUCKET_STATUSES[bucket] : CHARTED,
    patterns: likePatterns(q),
    at,
    id: lastId,
    limit: limit + 1,
  });
  const items = rows.map(row => ({ ...row, retryAt: retryAt(row) }));
  return toPage(items, limit, row => [row.nominatedAt, row.id]);
}
