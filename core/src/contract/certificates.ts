import * as z from 'zod';
import { pageQuery, requiredText } from './fields';
import { route } from './route';
import { idView, instantView, pageView } from './views';

export const CERTIFICATE_TEMPLATES = ['classic', 'modern', 'plain'] as const;
export type CertificateTemplate = (typeof CERTIFICATE_TEMPLATES)[number];

export const certificateView = z.object({
  id: idView,
  userId: idView,
  courseId: idView,
  serial: z.string(),
  issuedAt: instantView,
  /** Needs the bearer header. */
  pdfUrl: z.string(),
  /** The words on the certificate, which later edits don't change. */
  holderName: z.string(),
  courseTitle: z.string(),
  companyName: z.string(),
  /** The day of issue in the company's zone, as printed. */
  issuedOn: z.string(),
});
export type Certificate = z.output<typeof certificateView>;

export const certificateRoutes = {
  list: route({
    method: 'GET',
    path: '/certificates',
    summary: "The caller's certificates, newest first",
    access: 'member',
    query: pageQuery,
    response: pageView(certificateView),
  }),
  lookUp: route({
    method: 'GET',
    path: '/certificates/lookup',
    summary: 'The certificate with this serial, in any letter case and with or without its dashes',
    access: 'admin',
    query: z.object({ serial: requiredText(40, 'Enter a serial.') }),
    response: certificateView,
  }),
  get: route({
    method: 'GET',
    path: '/certificates/:id',
    summary: 'A certificate, for its holder, the managers above them and admins',
    access: 'member',
    response: certificateView,
  }),
  pdf: route({
    method: 'GET',
    path: '/certificates/:id/pdf',
    summary: "A certificate's PDF, for the same people",
    access: 'member',
    produces: 'application/pdf',
  }),
};
