import { systemRoutes } from '@learning/core/contract/system';
import { sql } from 'drizzle-orm';
import { version } from '../../../../package.json';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';

export const systemModule: ServerModule = {
  endpoints: [
    handle(systemRoutes.health, () => ({ status: 'ok' as const })),
    handle(systemRoutes.ready, async ({ scope }) => {
      await scope.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    }),
    handle(systemRoutes.openApi, ({ request }) => request.server.swagger()),
    handle(systemRoutes.company, ({ scope: { settings } }) => ({
      name: settings.COMPANY_NAME,
      timeZone: settings.TIME_ZONE,
      demo: settings.demo,
      version,
    })),
  ],
};
