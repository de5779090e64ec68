import { forumRoutes as routes, type Post, type postInput } from '@learning/core/contract/forum';
import { appLink } from '@learning/core/rules/links';
import { and, desc, eq, getTableColumns, isNull, lt, not, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { newestFirst } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { handle, type Member } from '../../platform/http/endpoint';
import { forbidden, found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { recordActivity } from '../activity/recordActivity';
import { assertOwnImage, imageLink } from '../files/images';
import { notify } from '../notifications/notify';
import { lockLearner, personColumns } from '../people/members';
import { users } from '../people/tables';
import { payForReply } from '../recognition/forumPoints';
import { forumPosts as posts } from './tables';

type StoredPost = typeof posts.$inferSelect;
type PostInput = z.output<typeof postInput>;

const withPhoto = <Row extends StoredPost>(scope: Scope, post: Row) => ({
  ...post,
  photoUrl: imageLink(scope, post.photoId),
});

const shownPosts = (...conditions: SQL[]) => {
  const find = prepared(db =>
    db
      .select({ ...getTableColumns(posts), author: personColumns })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(and(not(posts.hidden), ...conditions))
      .orderBy(desc(posts.seq))
      .limit(sql.placeholder('limit')),
  );
  return async (scope: Scope, values: { limit: number; before?: number; id?: string }) =>
    (await find(scope, values)).map(post => withPhoto(scope, post));
};

const older = lt(posts.seq, sql.placeholder('before'));
const findQuestions = shownPosts(isNull(posts.parentId), older);
const findReplies = shownPosts(eq(posts.parentId, sql.placeholder('id')), older);
const findPost = shownPosts(eq(posts.id, sql.placeholder('id')));

/** Hiding a question hides its replies too. */
async function readPost(scope: Scope, id: string): Promise<Post> {
  const post = found((await findPost(scope, { id, limit: 1 }))[0]);
  if (post.parentId) {
    await readPost(scope, post.parentId);
  }
  return post;
}

const countReplies = prepared(db =>
  db
    .update(posts)
    .set({ replyCount: sql`${posts.replyCount} + ${sql.placeholder('change')}` })
    .where(and(eq(posts.id, sql.placeholder('id')), isNull(posts.parentId), not(posts.hidden)))
    .returning({ id: posts.id, authorId: posts.authorId, title: sql<string>`${posts.title}` }),
);

async function insertPost(tx: Scope, author: Member, input: PostInput): Promise<StoredPost> {
  const [post] = await tx.db
    .insert(posts)
    .values({ ...input, authorId: author.id, createdAt: tx.now })
    .returning();
  return found(post);
}

async function ask(tx: Scope, author: Member, input: PostInput): Promise<StoredPost> {
  const post = await insertPost(tx, author, input);
  await recordActivity(tx, [
    { userId: author.id, type: 'forum_asked', refId: post.id, title: found(post.title) },
  ]);
  return post;
}

async function reply(tx: Scope, author: Member, input: PostInput): Promise<StoredPost> {
  await lockLearner(tx, author.id);
  const question = found((await countReplies(tx, { id: input.parentId, change: 1 }))[0]);
  const post = await insertPost(tx, author, { ...input, title: undefined });
  await payForReply(tx, author.id, post.id, question.title);
  await recordActivity(tx, [
    { userId: author.id, type: 'forum_replied', refId: question.id, title: question.title },
  ]);
  if (question.authorId !== author.id) {
    await notify(tx, [
      {
        userId: question.authorId,
        kind: 'forum_reply',
        title: `${author.name} replied to your question`,
        body: question.title,
        link: appLink('post', question.id),
      },
    ]);
  }
  return post;
}

export const forumModule: ServerModule = {
  endpoints: [
    handle(routes.questions, ({ scope, query }) =>
      newestFirst(query, range => findQuestions(scope, range)),
    ),
    handle(routes.get, ({ scope, params }) => readPost(scope, params.id)),
    handle(routes.replies, async ({ scope, params: { id }, query }) => {
      await readPost(scope, id);
      return newestFirst(query, range => findReplies(scope, { ...range, id }));
    }),

    handle(routes.create, async ({ scope, user, body }) => {
      await assertOwnImage(scope, user.id, 'photoId', body.photoId);
      const post = await scope.transact(tx => (body.parentId ? reply : ask)(tx, user, body));
      return withPhoto(scope, { ...post, author: user });
    }),

    handle(routes.update, async ({ scope, user, params: { id }, body }) => {
      const { authorId, parentId } = await readPost(scope, id);
      if (authorId !== user.id) {
        throw forbidden('Only its author can edit a post.');
      }
      await assertOwnImage(scope, user.id, 'photoId', body.photoId);
      await scope.db
        .update(posts)
        .set({ ...body, title: parentId ? null : body.title, editedAt: scope.now })
        .where(eq(posts.id, id));
      return readPost(scope, id);
    }),

    handle(routes.hide, ({ scope, user, params: { id } }) =>
      scope.transact(async tx => {
        const post = found(
          (await tx.db.select().from(posts).where(eq(posts.id, id)).for('no key update'))[0],
        );
        if (post.authorId !== user.id && user.role !== 'admin') {
          throw forbidden('Only its author or an admin can remove a post.');
        }
        await tx.db.update(posts).set({ hidden: true }).where(eq(posts.id, id));
        if (post.parentId && !post.hidden) {
          await countReplies(tx, { id: post.parentId, change: -1 });
        }
        return { ok: true as const };
      }),
    ),
  ],
};
