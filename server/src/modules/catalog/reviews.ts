import { id as idField, instant, type PageQuery } from '@learning/core/contract/fields';
import type { Review, ReviewInput } from '@learning/core/contract/reviews';
import type { Page } from '@learning/core/contract/views';
import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Member } from '../../platform/http/endpoint';
import { forbidden, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { recordActivity } from '../activity/recordActivity';
import { users } from '../people/tables';
import { visibleCourse } from './access';
import { lockCourse } from './editCourse';
import { reviews } from './tables';

const position = z.tuple([instant, idField]);

export async function listReviews(
  scope: Scope,
  user: Member,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review> & { mine: Review | null }> {
  await visibleCourse(scope, user, courseId);
  const newest = (condition: SQL | undefined, count: number): Promise<Review[]> =>
    scope.db
      .select({ ...getTableColumns(reviews), userName: users.name })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.userId))
      .where(and(eq(reviews.courseId, courseId), isNull(reviews.hiddenBy), condition))
      .orderBy(desc(reviews.updatedAt), desc(reviews.id))
      .limit(count);
  const after = readCursor(cursor, position);
  const rows = await newest(
    after && sql`(${reviews.updatedAt}, ${reviews.id}) < (${after[0]}, ${after[1]})`,
    limit + 1,
  );
  const [mine = null] = await newest(eq(reviews.userId, user.id), 1);
  return { ...toPage(rows, limit, last => [last.updatedAt, last.id]), mine };
}

async function recount(tx: Scope, courseId: string): Promise<void> {
  await tx.db.execute(sql`
    update courses set (rating_avg, rating_count) = (
      select coalesce(avg(stars), 0), count(*) from reviews where course_id = courses.id and hidden_by is null)
    where id = ${courseId}`);
}

export async function saveReview(
  tx: Scope,
  user: Member,
  courseId: string,
  input: ReviewInput,
): Promise<Review> {
  const { status, title } = await visibleCourse(tx, user, courseId);
  if (status !== 'completed') {
    throw forbidden('Complete this course to review it.', 'not_completed');
  }
  await lockCourse(tx, courseId);
  const key = { courseId, userId: user.id };
  const [earlier] = await tx.db
    .select()
    .from(reviews)
    .where(and(eq(reviews.courseId, courseId), eq(reviews.userId, user.id)));
  if (earlier?.hiddenBy && earlier.hiddenBy !== user.id) {
    throw forbidden('An admin has hidden your review of this course.', 'hidden');
  }
  const fields = { ...input, updatedAt: tx.now, hiddenBy: null };
  const [review] = await tx.db
    .insert(reviews)
    .values({ ...key, ...fields })
    .onConflictDoUpdate({ target: [reviews.courseId, reviews.userId], set: fields })
    .returning();
  await recount(tx, courseId);
  if (!earlier) {
    await recordActivity(tx, [
      { userId: user.id, type: 'course_reviewed', refId: courseId, title },
    ]);
  }
  return { ...found(review), userName: user.name };
}

export async function hideReview(tx: Scope, user: Member, id: string): Promise<void> {
  const review = found((await tx.db.select().from(reviews).where(eq(reviews.id, id)))[0]);
  if (review.userId !== user.id && user.role !== 'admin') {
    throw forbidden('Only its author or an admin can delete a review.');
  }
  await lockCourse(tx, review.courseId);
  await tx.db
    .update(reviews)
    .set({ hiddenBy: user.id })
    .where(and(eq(reviews.id, id), isNull(reviews.hiddenBy)));
  await recount(tx, review.courseId);
}
