import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { handle } from '../../platform/http/endpoint';
import { forbidden, invalid, notFound } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { enrollmentDetail } from '../approvals/enrollmentDetail';
import { planSteps } from '../approvals/plannedSteps';
import { assertMaySee, isAbove } from '../people/members';
import { listMyCourses } from './myCourses';
import { nominate } from './nominate';
import { isVisible, obstacleFor, readStandings } from './standings';

export const enrollmentsModule: ServerModule = {
  endpoints: [
    handle(enrollmentRoutes.create, async ({ scope, user, body }) => {
      const userId = body.userId ?? user.id;
      if (userId === user.id && body.dueAt) {
        throw invalid('dueAt', 'Only a manager or an admin sets a due date.');
      }
      if (userId !== user.id && !(await isAbove(scope, user.id, userId))) {
        throw forbidden('You can nominate only yourself and people in your team.');
      }
      return nominate(scope, user, { ...body, userId });
    }),
    handle(enrollmentRoutes.list, async ({ scope, user, query }) => {
      const { userId = user.id } = query;
      await assertMaySee(scope, user, userId);
      return listMyCourses(scope, userId, query);
    }),
    handle(enrollmentRoutes.get, ({ scope, user, params }) =>
      enrollmentDetail(scope, user, params.id),
    ),
    handle(enrollmentRoutes.nomination, async ({ scope, user, params }) => {
      const [standing] = await readStandings(scope, params.id, [user.id]);
      if (!standing || !isVisible(standing, user)) {
        throw notFound();
      }
      return {
        ...standing,
        enrollment: standing.latest && (await enrollmentDetail(scope, user, standing.latest.id)),
        obstacle: obstacleFor(scope, standing, user),
        steps: await planSteps(scope, user.id, standing.steps),
        mayNominateOthers: standing.published && user.role !== 'learner',
      };
    }),
  ],
};
