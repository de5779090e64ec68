import { eq, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { prepared } from '../../platform/database/statements';
import { attachment } from '../../platform/http/attachment';
import { found, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { files } from './tables';

const SHOWN_IN_PLACE = /^(video\/|image\/(webp|png|jpeg)$|application\/pdf$)/;

const findFile = prepared(db =>
  db
    .select()
    .from(files)
    .where(eq(files.id, sql.placeholder('id'))),
);

/** Streams a file, or the range asked for. With `saveAs` it is always a download. */
export async function sendFile(
  scope: Scope,
  reply: FastifyReply,
  id: string,
  saveAs?: string,
): Promise<FastifyReply> {
  const { name, mediaType, sizeBytes } = found((await findFile(scope, { id }))[0]);
  const ranges = parseRange(sizeBytes, reply.request.headers.range ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new Refusal(416, 'bad_range', 'That range is outside the file.');
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await scope.files.read(id, range);

  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  if (saveAs || !SHOWN_IN_PLACE.test(mediaType)) {
    attachment(reply, saveAs ?? name, mediaType);
  }
  return (
    reply
      .type(mediaType)
      .header('accept-ranges', 'bytes')
      .header('content-length', range ? range.end - range.start + 1 : sizeBytes)
      // Whatever an upload holds, it never runs as one of our pages.
      .header('content-security-policy', "default-src 'none'; media-src 'self'; sandbox")
      .send(content)
  );
}
