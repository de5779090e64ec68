import { type Certificate, certificateRoutes } from '@learning/core/contract/certificates';
import { id as idField, instant } from '@learning/core/contract/fields';
import { and, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { handle, type Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { sendFile } from '../files/sendFile';
import { removeFile, storeBytes } from '../files/storedFiles';
import { assertMaySee } from '../people/members';
import { renderCertificate } from './renderCertificate';
import { tidySerial } from './serials';
import { type CertificateRow, certificates } from './tables';

const listKey = z.tuple([instant, idField]);

const toCertificate = (row: CertificateRow): Certificate => ({
  ...row,
  pdfUrl: `/api/certificates/${row.id}/pdf`,
});

const pdfName = ({ serial }: CertificateRow): string => `Certificate ${serial}.pdf`;

async function visibleCertificate(
  scope: Scope,
  viewer: Member,
  id: string,
): Promise<CertificateRow> {
  const certificate = found(
    (await scope.db.select().from(certificates).where(eq(certificates.id, id)))[0],
  );
  await assertMaySee(scope, viewer, certificate.userId);
  return certificate;
}

/** Renders the PDF and keeps it. If another request got there first, theirs is the one kept. */
async function keepPdf(scope: Scope, certificate: CertificateRow): Promise<string> {
  const file = await storeBytes(scope, await renderCertificate(certificate), {
    ownerId: certificate.userId,
    name: pdfName(certificate),
    mediaType: 'application/pdf',
  });
  const [kept] = await scope.db
    .update(certificates)
    .set({ fileId: sql`coalesce(${certificates.fileId}, ${file.id})` })
    .where(eq(certificates.id, certificate.id))
    .returning({ fileId: certificates.fileId });
  if (kept?.fileId !== file.id) {
    await removeFile(scope, file.id);
  }
  return found(kept?.fileId);
}

export const certificatesModule: ServerModule = {
  endpoints: [
    handle(certificateRoutes.list, async ({ scope, user, query: { cursor, limit } }) => {
      const after = readCursor(cursor, listKey);
      const { userId, issuedAt, id } = certificates;
      const rows = await scope.db
        .select()
        .from(certificates)
        .where(
          and(eq(userId, user.id), after && sql`(${issuedAt}, ${id}) < (${after[0]}, ${after[1]})`),
        )
        .orderBy(desc(issuedAt), desc(id))
        .limit(limit + 1);
      return toPage(rows.map(toCertificate), limit, last => [last.issuedAt, last.id]);
    }),
    handle(certificateRoutes.lookUp, async ({ scope, query }) => {
      const [row] = await scope.db
        .select()
        .from(certificates)
        .where(eq(certificates.serial, tidySerial(query.serial)));
      return toCertificate(found(row));
    }),
    handle(certificateRoutes.get, async ({ scope, user, params }) =>
      toCertificate(await visibleCertificate(scope, user, params.id)),
    ),
    handle(certificateRoutes.pdf, async ({ scope, user, params, reply }) => {
      const certificate = await visibleCertificate(scope, user, params.id);
      return sendFile(
        scope,
        reply,
        certificate.fileId ?? (await keepPdf(scope, certificate)),
        pdfName(certificate),
      );
    }),
  ],
};
