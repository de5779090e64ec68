import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import type { Identity } from '../../platform/identity';

export const signIns = pgTable(
  'sign_ins',
  {
    tokenHash: text().primaryKey(),
    issuer: text().notNull(),
    subject: text().notNull(),
    email: text().notNull(),
    emailVerified: boolean().notNull(),
    name: text().notNull(),
    deviceId: text(),
    pushToken: text(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.issuer, table.subject)],
);

/** A browser on its way to the provider and back. */
export const signInTrips = pgTable('sign_in_trips', {
  state: text().primaryKey(),
  verifier: text().notNull(),
  client: text({ enum: ['phone', 'web'] }).notNull(),
  appState: text().notNull(),
  codeChallenge: text().notNull(),
  /** These two are set once the provider has answered. */
  identity: jsonb().$type<Identity>(),
  codeHash: text().unique(),
  expiresAt: instant().notNull(),
});
