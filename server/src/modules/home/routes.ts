import { homeRoutes } from '@learning/core/contract/home';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { nextCalendarItems } from '../calendar/calendarItems';
import { coursesUnderWay } from '../progress/visits';
import { homeCounts, menuCounts } from './counts';

const UP_NEXT = 3;

export const homeModule: ServerModule = {
  endpoints: [
    handle(homeRoutes.home, async ({ scope, user }) => {
      const [counts, [underWay = null], upNext] = await Promise.all([
        homeCounts(scope, user.id),
        coursesUnderWay(scope, user.id, 1),
        nextCalendarItems(scope, user, UP_NEXT),
      ]);
      return { ...counts, points: user.points, underWay, upNext };
    }),
    handle(homeRoutes.menuCounts, ({ scope, user }) => menuCounts(scope, user.id)),
  ],
};
