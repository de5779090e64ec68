import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { HOUR } from '@learning/core/rules/time';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { fileLink } from '../../src/modules/files/links';
import { receiveImage, receiveUpload } from '../../src/modules/files/uploads';
import { createHttpServer } from '../../src/platform/http/createHttpServer';
import { openScope } from '../../src/platform/scope';
import { apiClient, fileForm } from '../support/client';
import { startCompany } from '../support/company';

const company = await startCompany();
const { services, anonymous } = company;
const limits = { maxBytes: 1024 * 1024, ownerId: company.admin.id };
const accept = { types: ['application/pdf'], message: 'Choose a PDF.' };

const app = await createHttpServer(services.settings);
app.post('/api/pdf', call => receiveUpload(openScope(services), call, { ...limits, accept }));
app.post('/api/picture', call => receiveImage(openScope(services), call, limits));
const address = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());

const uploader = apiClient(app);
const linkTo = file => fileLink(openScope(services), file.id);
const stored = () => readdir(join(services.settings.DATA_DIR, 'files'));
const pdfOf = size => '%PDF-1.4\n'.padEnd(size, 'x');

test.each([
  ['too large', pdfOf(limits.maxBytes + 1), 'Choose a file of at most 1 MB.'],
  ['mislabelled', '<script>alert(1)</script>', 'Choose a PDF.'],
  ['empty', '', 'This file is empty.'],
])('an upload that is %s is refused and leaves nothing', async (_, content, message) => {
  const { body } = await uploader.tries.post('/pdf', fileForm('a.pdf', content, 'application/pdf'));
  expect(body.fields).toEqual({ file: message });
  expect(await stored()).toEqual([]);
});

test('an upload that breaks off leaves nothing', async () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  const upload = request(`${address}/api/pdf`, { method: 'POST', headers }).on('error', () => {});
  upload.write(
    `--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${pdfOf(100_000)}`,
  );
  await vi.waitFor(async () => expect(await stored()).toHaveLength(1), 10_000);
  upload.destroy();
  await vi.waitFor(async () => expect(await stored()).toEqual([]), 10_000);
});

test('a link serves ranges, for its own file only, until it expires', async () => {
  const file = await uploader.post('/pdf', fileForm('Résumé.pdf', pdfOf(limits.maxBytes)));
  const other = await uploader.post('/pdf', fileForm('b.pdf', pdfOf(100)));
  expect(file).toMatchObject({ name: 'Résumé.pdf', sizeBytes: limits.maxBytes });
  const link = linkTo(file);

  const part = await anonymous.tries.get(link, undefined, { range: 'bytes=1-3' });
  expect([part.status, String(part.body)]).toEqual([206, 'PDF']);
  expect((await anonymous.tries.get(link.replace(file.id, other.id))).status).toBe(404);
  company.clock.advance(HOUR);
  expect((await anonymous.tries.get(link)).status).toBe(404);
});

test('a photo loses its location', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const served = await anonymous.get(
    linkTo(await uploader.post('/picture', fileForm('me.jpg', photo))),
  );
  const { width, exif } = await sharp(served).metadata();
  expect([width, exif]).toEqual([8, undefined]);
});
