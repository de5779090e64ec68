import type { SurveyQuestion } from '@learning/core/contract/surveys';
import type { SurveyAnswers, Tallies } from '@learning/core/rules/surveys';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../../platform/database/columns';
import { users } from '../people/tables';

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const forumPosts = pgTable(
  'forum_posts',
  {
    id: primaryId(),
    seq: sequence(),
    authorId: person(),
    /** The question that this replies to. A question has none. */
    parentId: uuid().references((): AnyPgColumn => forumPosts.id),
    title: text(),
    body: text().notNull(),
    photoId: uuid(),
    /** Replies that are not hidden. */
    replyCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  table => [
    index('forum_questions')
      .on(table.seq)
      .where(sql`${table.parentId} is null and not ${table.hidden}`),
    index().on(table.parentId, table.seq),
  ],
);

export const surveys = pgTable(
  'surveys',
  {
    id: primaryId(),
    seq: sequence(),
    title: text().notNull(),
    questions: jsonb().$type<SurveyQuestion[]>().notNull(),
    closesAt: instant().notNull(),
    responseCount: integer().notNull().default(0),
    /** Kept up as responses arrive, so that the results cost the same for any number of them. */
    tallies: jsonb().$type<Tallies>().notNull().default({}),
  },
  table => [index().on(table.closesAt, table.seq)],
);

export const surveyResponses = pgTable(
  'survey_responses',
  {
    seq: sequence(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id),
    userId: person(),
    answers: jsonb().$type<SurveyAnswers>().notNull(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.surveyId] }),
    index().on(table.surveyId, table.seq),
  ],
);

export const sharedDocs = pgTable(
  'shared_docs',
  {
    id: primaryId(),
    seq: sequence(),
    ownerId: person(),
    fileId: uuid().notNull(),
    name: text().notNull(),
    mediaType: text().notNull(),
    sizeBytes: integer().notNull(),
    forEveryone: boolean().notNull().default(false),
    peerIds: uuid().array().notNull().default([]),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index('shared_docs_for_everyone')
      .on(table.seq)
      .where(sql`${table.forEveryone} and not ${table.hidden}`),
    index().on(table.ownerId, table.seq),
    index().using('gin', table.peerIds).with({ fastupdate: 'off' }),
  ],
);

export const blogPosts = pgTable(
  'blog_posts',
  {
    id: primaryId(),
    seq: sequence(),
    authorId: person(),
    title: text().notNull(),
    body: text().notNull(),
    publishedAt: instant().notNull(),
  },
  table => [index().on(table.seq)],
);
