import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** Marks the answer as a file to save, so that a browser never shows it as one of our pages. */
export const attachment = (
  reply: FastifyReply,
  fileName: string,
  mediaType: string,
): FastifyReply =>
  reply.type(mediaType).header('content-disposition', contentDisposition(fileName));
