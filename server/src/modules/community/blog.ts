import { type BlogPost, blogRoutes as routes } from '@learning/core/contract/blog';
import { desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { handle } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { personColumns } from '../people/members';
import { users } from '../people/tables';
import { blogPosts as posts } from './tables';

const postsWhere = (condition: SQL, body: SQL<string>) =>
  prepared(db =>
    db
      .select({ ...getTableColumns(posts), body, author: personColumns })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(condition)
      .orderBy(desc(posts.seq))
      .limit(sql.placeholder('limit')),
  );

const findOpenings = postsWhere(
  lt(posts.seq, sql.placeholder('before')),
  sql`substr(${posts.body}, 1, 300)`,
);
const findPost = postsWhere(eq(posts.id, sql.placeholder('id')), sql`${posts.body}`);

const readPost = async (scope: Scope, id: string): Promise<BlogPost> =>
  found((await findPost(scope, { id, limit: 1 }))[0]);

export const blogModule: ServerModule = {
  endpoints: [
    handle(routes.list, ({ scope, query }) =>
      newestFirst(query, range => findOpenings(scope, range)),
    ),
    handle(routes.get, ({ scope, params }) => readPost(scope, params.id)),
    handle(routes.create, async ({ scope, user, body }) => {
      const [post] = await scope.db
        .insert(posts)
        .values({ ...body, authorId: user.id, publishedAt: scope.now })
        .returning();
      return { ...found(post), author: user };
    }),
    handle(routes.update, async ({ scope, params: { id }, body }) => {
      await scope.db
        .update(posts)
        .set({ ...body, id })
        .where(eq(posts.id, id));
      return readPost(scope, id);
    }),
  ],
};
