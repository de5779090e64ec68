import { imageRoutes } from '@learning/core/contract/images';
import { and, eq } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import { invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { fileLink } from './links';
import { files } from './tables';
import { receiveImage } from './uploads';

/** Refuses the id, in `field`, of anything but a picture that `ownerId` uploaded. */
export async function assertOwnImage(
  scope: Scope,
  ownerId: string,
  field: string,
  id: string | null | undefined,
): Promise<void> {
  const isOwn = (fileId: string) =>
    and(eq(files.id, fileId), eq(files.ownerId, ownerId), eq(files.mediaType, 'image/webp'));
  if (id && (await scope.db.$count(files, isOwn(id))) === 0) {
    throw invalid(field, 'Upload the picture again.');
  }
}

export const imageLink = (scope: Scope, id: string | null): string | null =>
  id && fileLink(scope, id);

export const imagesModule: ServerModule = {
  endpoints: [
    handle(imageRoutes.upload, async ({ scope, user, request }) => {
      const { id } = await receiveImage(scope, request, {
        ...imageRoutes.upload.upload,
        ownerId: user.id,
      });
      return { id, url: fileLink(scope, id) };
    }),
  ],
};
