import { fileRoutes } from '@learning/core/contract/files';
import { SECOND } from '@learning/core/rules/time';
import { handle } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { isLiveLink, LINK_PERIOD } from './links';
import { sendFile } from './sendFile';

export const filesModule: ServerModule = {
  endpoints: [
    handle(fileRoutes.openLink, ({ scope, params: { id }, query, reply }) => {
      if (!isLiveLink(scope, id, query.expires, query.signature)) {
        throw notFound();
      }
      return sendFile(
        scope,
        reply.header('cache-control', `private, max-age=${LINK_PERIOD / SECOND}`),
        id,
      );
    }),
  ],
};
