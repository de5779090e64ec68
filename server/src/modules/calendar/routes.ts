import { calendarRoutes } from '@learning/core/contract/calendar';
import { wholePage } from '../../platform/database/paging';
import { attachment } from '../../platform/http/attachment';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { listCalendar } from './calendarItems';
import { createFeed, eventFile, feedState, readFeed, revokeFeed } from './feed';
import { remindOfDueDates, remindOfSessions } from './reminders';
import { requestClashes } from './requestClashes';

const ICALENDAR = 'text/calendar; charset=utf-8';

export const calendarModule: ServerModule = {
  endpoints: [
    handle(calendarRoutes.list, ({ scope, user, query }) => listCalendar(scope, user, query)),
    handle(calendarRoutes.download, async ({ scope, user, params, reply }) => {
      const file = await eventFile(scope, user.id, params.id);
      return attachment(reply, 'event.ics', ICALENDAR).send(file);
    }),
    handle(calendarRoutes.requestClashes, async ({ scope, user, params }) =>
      wholePage(await requestClashes(scope, user, params.id)),
    ),
    handle(calendarRoutes.feed, ({ scope, user }) => feedState(scope, user.id)),
    handle(calendarRoutes.createFeed, ({ scope, user }) => createFeed(scope, user.id)),
    handle(calendarRoutes.revokeFeed, async ({ scope, user }) => {
      await revokeFeed(scope, user.id);
      return { ok: true as const };
    }),
    handle(calendarRoutes.readFeed, async ({ scope, params, reply }) => {
      const feed = await readFeed(scope, params.token);
      return reply.type(ICALENDAR).send(feed);
    }),
  ],
  timedWork: [
    { name: 'session-reminders', run: remindOfSessions },
    { name: 'due-reminders', run: remindOfDueDates },
  ],
};
