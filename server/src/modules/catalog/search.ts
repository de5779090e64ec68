import type { CatalogItem, CatalogQuery } from '@learning/core/contract/courses';
import { id, text } from '@learning/core/contract/fields';
import type { Page } from '@learning/core/contract/views';
import { fold } from '@learning/core/rules/search';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { likePatterns } from '../../platform/database/search';
import { prepared } from '../../platform/database/statements';
import type { Member } from '../../platform/http/endpoint';
import type { Scope } from '../../platform/scope';
import { enrollments } from '../enrollments/tables';
import { myLatestEnrollment } from './access';
import { type CourseRow, courses } from './tables';

const value = sql.placeholder;
const { searchText: _searchText, createdAt: _createdAt, ...shown } = getTableColumns(courses);

/** The columns of `courseView`. */
export const courseColumns = shown;

/** Whatever changes a course's title, description or tags must store these with it. */
export const searchColumns = ({
  title,
  description = '',
  kpiTags = [],
}: Pick<CourseRow, 'title'> & Partial<CourseRow>): Pick<CourseRow, 'searchText' | 'sortTitle'> => ({
  searchText: fold([title, description, ...kpiTags].join('\n')),
  sortTitle: fold(title)
    .slice(0, 200)
    .replace(/\p{Surrogate}/u, '')
    .trim(),
});

const position = z.tuple([z.int32(), text(200), id]);
const BEFORE_FIRST = [-1, '', '00000000-0000-0000-0000-000000000000'] as const;

// Rank puts the caller's job role first and, within that, a match in the title.
const page = sql`(
  select * from (
    select id as hit_id, sort_title collate "C" as hit_title, count(*) over () as total,
      2 * (not ${value('jobRole')}::text = any(target_roles))::int
        + (not sort_title like all(${value('patterns')}::text[]))::int as rank
    from courses
    where search_text like all(${value('patterns')}::text[])
      and published = any(${value('published')}::boolean[])
      and target_roles @> ${value('roles')}::text[] and kpi_tags @> ${value('tags')}::text[]
  ) hits
  where (rank, hit_title, hit_id) > (${value('afterRank')}::int, ${value('afterTitle')}::text, ${value('afterId')}::uuid)
  order by rank, hit_title, hit_id
  limit ${value('limit')}
) page`;

const findPage = prepared(db =>
  db
    .select({
      ...courseColumns,
      myStatus: enrollments.status,
      rank: sql<number>`rank`,
      total: sql<number>`total`,
    })
    .from(courses)
    .innerJoin(page, eq(courses.id, sql`hit_id`))
    .leftJoin(enrollments, myLatestEnrollment)
    .orderBy(sql`rank, hit_title, hit_id`),
);

export async function searchCatalog(
  scope: Scope,
  user: Member,
  { q, role, kpi, published, cursor, limit }: CatalogQuery,
): Promise<Page<CatalogItem> & { total: number }> {
  const [afterRank, afterTitle, afterId] = readCursor(cursor, position) ?? BEFORE_FIRST;
  const allowed = user.role === 'admin' ? [true, false] : [true];
  const rows = await findPage(scope, {
    userId: user.id,
    jobRole: user.jobRole,
    patterns: likePatterns(q),
    published: allowed.filter(state => state === (published ?? state)),
    roles: role ? [role] : [],
    tags: kpi ? [kpi] : [],
    afterRank,
    afterTitle,
    afterId,
    limit: limit + 1,
  });
  return {
    ...toPage(rows, limit, last => [last.rank, last.sortTitle, last.id]),
    total: rows[0]?.total ?? 0,
  };
}
