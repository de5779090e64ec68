import {
  type documentInput,
  documentRoutes as routes,
  type SharedDoc,
} from '@learning/core/contract/documents';
import { fillPath } from '@learning/core/contract/route';
import type { Person } from '@learning/core/contract/views';
import { appLink } from '@learning/core/rules/links';
import { desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { newestFirst } from '../../platform/database/paging';
import { prepared } from '../../platform/database/statements';
import { handle, type Member } from '../../platform/http/endpoint';
import { forbidden, found, invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { recordActivity } from '../activity/recordActivity';
import { sendFile } from '../files/sendFile';
import { receiveUpload } from '../files/uploads';
import { notify } from '../notifications/notify';
import { personColumns } from '../people/members';
import { users } from '../people/tables';
import { sharedDocs as docs } from './tables';

type StoredDoc = typeof docs.$inferSelect & { owner: Person };
type Changes = Partial<z.output<typeof documentInput>>;

const reader = sql`${sql.placeholder('userId')}::uuid`;
const WAYS_TO_READ = [
  sql`for_everyone`,
  sql`owner_id = ${reader}`,
  sql`peer_ids @> array[${reader}]`,
];

const docsWhere = (condition: SQL) =>
  prepared(db =>
    db
      .select({ ...getTableColumns(docs), owner: personColumns })
      .from(docs)
      .innerJoin(users, eq(users.id, docs.ownerId))
      .where(condition)
      .orderBy(desc(docs.seq))
      .limit(sql.placeholder('limit')),
  );

const findReadable = docsWhere(
  sql`${docs.id} = ${sql.placeholder('id')} and not hidden and (${sql.join(WAYS_TO_READ, sql` or `)})`,
);

// One branch for each way, so that each uses its own index and nobody's private files are scanned.
const findReadablePage = docsWhere(
  sql`${docs.id} = any(array(${sql.join(
    WAYS_TO_READ.map(
      way => sql`(
        select id from shared_docs where ${way} and not hidden and seq < ${sql.placeholder('before')}
        order by seq desc limit ${sql.placeholder('limit')})`,
    ),
    sql` union all `,
  )}))`,
);

const readDoc = async (scope: Scope, user: Member, id: string): Promise<StoredDoc> =>
  found((await findReadable(scope, { userId: user.id, id, limit: 1 }))[0]);

async function readOwnDoc(scope: Scope, user: Member, id: string): Promise<StoredDoc> {
  const doc = await readDoc(scope, user, id);
  if (doc.ownerId !== user.id) {
    throw forbidden('Only its owner can change a document.');
  }
  return doc;
}

const visiblePeerIds = (doc: StoredDoc, viewer: Member): string[] =>
  doc.peerIds.filter(id => doc.ownerId === viewer.id || id === viewer.id);

const toView = (doc: StoredDoc, viewer: Member): SharedDoc => ({
  ...doc,
  fileUrl: `/api${fillPath(routes.download.path, { id: doc.id })}`,
  sharedWith: doc.forEveryone ? 'all' : visiblePeerIds(doc, viewer),
});

const findPeople = (scope: Scope, ids: string[]): Promise<Person[]> =>
  scope.db.select(personColumns).from(users).where(inArray(users.id, ids)).orderBy(users.name);

async function share(tx: Scope, doc: StoredDoc, audience: 'all' | string[]): Promise<void> {
  const { id, ownerId, name, owner } = doc;
  const forEveryone = audience === 'all';
  const peerIds = forEveryone ? [] : [...new Set(audience)].filter(peer => peer !== ownerId);
  if ((await findPeople(tx, peerIds)).length < peerIds.length) {
    throw invalid('sharedWith', 'Choose people from the list.');
  }
  await tx.db.update(docs).set({ forEveryone, peerIds }).where(eq(docs.id, id));

  const added = peerIds.filter(peer => !doc.peerIds.includes(peer));
  if (!doc.forEveryone && (forEveryone || added.length > 0)) {
    await recordActivity(tx, [
      { userId: ownerId, type: 'document_shared', refId: id, title: name },
    ]);
  }
  await notify(
    tx,
    added.map(userId => ({
      userId,
      kind: 'document_shared',
      title: `${owner.name} shared a document with you`,
      body: name,
      link: appLink('documents'),
      onceKey: `document:${id}`,
    })),
  );
}

async function editDoc(tx: Scope, user: Member, id: string, changes: Changes): Promise<StoredDoc> {
  const doc = await readOwnDoc(tx, user, id);
  const { name = doc.name, sharedWith } = changes;
  await tx.db.update(docs).set({ name }).where(eq(docs.id, id));
  if (sharedWith) {
    await share(tx, { ...doc, name }, sharedWith);
  }
  return readDoc(tx, user, id);
}

export const documentsModule: ServerModule = {
  endpoints: [
    handle(routes.list, async ({ scope, user, query }) => {
      const page = await newestFirst(query, range =>
        findReadablePage(scope, { ...range, userId: user.id }),
      );
      return { ...page, items: page.items.map(doc => toView(doc, user)) };
    }),
    handle(routes.get, async ({ scope, user, params }) => {
      const doc = await readDoc(scope, user, params.id);
      return { ...toView(doc, user), peers: await findPeople(scope, visiblePeerIds(doc, user)) };
    }),
    handle(routes.download, async ({ scope, user, params, reply }) => {
      const { fileId, name } = await readDoc(scope, user, params.id);
      return sendFile(scope, reply, fileId, name);
    }),

    handle(routes.upload, async ({ scope, user, request }) => {
      const { id: fileId, ...file } = await receiveUpload(scope, request, {
        ...routes.upload.upload,
        ownerId: user.id,
      });
      const [doc] = await scope.db
        .insert(docs)
        .values({ ...file, fileId })
        .returning();
      return toView({ ...found(doc), owner: user }, user);
    }),
    handle(routes.update, async ({ scope, user, params, body }) =>
      toView(await scope.transact(tx => editDoc(tx, user, params.id, body)), user),
    ),
    handle(routes.hide, async ({ scope, user, params: { id } }) => {
      await readOwnDoc(scope, user, id);
      await scope.db.update(docs).set({ hidden: true }).where(eq(docs.id, id));
      return { ok: true as const };
    }),
  ],
};
