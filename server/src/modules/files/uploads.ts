import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { tooLarge } from '@learning/core/contract/files';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromStream } from 'file-type';
import { invalid, Refusal } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { storeBytes, storeFile } from './storedFiles';
import type { StoredFile } from './tables';

export const UNKNOWN_TYPE = 'application/octet-stream';
const MULTIPART_OVERHEAD = 64 * 1024;
const MAX_PIXELS = 110_000_000;

interface UploadOptions {
  maxBytes: number;
  ownerId: string;
}

interface Accept {
  /** Media types as found from the content. Plain text is `UNKNOWN_TYPE`. */
  types: readonly string[];
  /** What to tell someone who sends anything else. */
  message: string;
}

/** The request's file. Its chunks end in a refusal if it is empty, too large or broken off. */
async function openUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ name: string; chunks: AsyncIterable<Buffer> }> {
  const oversize = new Refusal(413, 'too_large', tooLarge(maxBytes), { file: tooLarge(maxBytes) });
  const brokenOff = invalid('file', 'The upload broke off. Send the file again.');
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD) {
    throw oversize;
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: MULTIPART_OVERHEAD };
  const part =
    request.isMultipart() &&
    (await request.file({ limits }).catch(() => Promise.reject(brokenOff)));
  if (!part) {
    throw invalid('file', 'Choose a file.');
  }
  const { file, filename = '' } = part;
  file.on('limit', () => file.destroy(oversize));

  async function* chunks(): AsyncIterable<Buffer> {
    try {
      yield* file;
    } catch {
      throw file.truncated ? oversize : brokenOff;
    }
    if (file.truncated) {
      throw oversize;
    }
    if (file.bytesRead === 0) {
      throw invalid('file', 'This file is empty.');
    }
  }
  return { name: filename.replace(/[\p{Cc}\p{Cf}]/gu, '').slice(-200) || 'file', chunks: chunks() };
}

/** The whole upload in memory, for an importer to read. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ name: string; bytes: Buffer }> {
  const { name, chunks } = await openUpload(request, maxBytes);
  return { name, bytes: await buffer(chunks) };
}

/** Streams the upload into the file store. Call it outside a transaction: it lasts as long as the sender does. */
export async function receiveUpload(
  scope: Scope,
  request: FastifyRequest,
  { maxBytes, ownerId, accept }: UploadOptions & { accept?: Accept },
): Promise<StoredFile> {
  const { name, chunks } = await openUpload(request, maxBytes);
  let sizeBytes = 0;
  const counted = Readable.from(chunks).map((chunk: Buffer) => {
    sizeBytes += chunk.length;
    return chunk;
  });
  return storeFile(scope, counted, async id => {
    const stored = await scope.files.read(id);
    const type = await fileTypeFromStream(stored).finally(() => stored.destroy());
    const mediaType = type?.mime ?? UNKNOWN_TYPE;
    if (accept && !accept.types.includes(mediaType)) {
      throw invalid('file', accept.message);
    }
    return { ownerId, name, mediaType, sizeBytes };
  });
}

/** Stores a picture re-encoded within `maxSide` pixels, which drops its location and other metadata. */
export async function receiveImage(
  scope: Scope,
  request: FastifyRequest,
  { maxBytes, ownerId, maxSide = 1600 }: UploadOptions & { maxSide?: number },
): Promise<StoredFile> {
  const { bytes } = await readUpload(request, maxBytes);
  const { default: sharp } = await import('sharp');
  // A drawing can name other files and take any time to render.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  const picture = await sharp(bytes, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(() => Promise.reject(invalid('file', 'Choose a JPEG, PNG or WebP picture.')));
  return storeBytes(scope, picture, { ownerId, name: 'picture.webp', mediaType: 'image/webp' });
}
