import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { courses } from '../catalog/tables';
import { files } from '../files/tables';
import { users } from '../people/tables';

export const certificates = pgTable(
  'certificates',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    serial: text().notNull().unique(),
    issuedAt: instant().notNull(),
    /** Copied at issue, so that later edits leave the certificate as it was. */
    holderName: text().notNull(),
    courseTitle: text().notNull(),
    companyName: text().notNull(),
    issuedOn: text().notNull(),
    template: text().notNull(),
    /** The PDF, rendered when it is first asked for. */
    fileId: uuid().references(() => files.id),
  },
  table => [uniqueIndex().on(table.userId, table.courseId)],
);

export type CertificateRow = typeof certificates.$inferSelect;
