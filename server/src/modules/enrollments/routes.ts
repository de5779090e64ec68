import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { wholePage } from '../../platform/database/paging';
import { handle } from '../../platform/http/endpoint';
import { forbidden, invalid } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { enrollmentDetail } from '../approvals/enrollmentDetail';
import { planSteps } from '../approvals/plannedSteps';
import { assertMaySee } from '../people/members';
import { assignCourse } from './assign';
import { audienceOf, previewAssignment } from './assignees';
import { listMyCourses } from './myCourses';
import { nominate } from './nominate';
import { obstacleFor, visibleStanding } from './standings';
import { listCandidates, nominateTeam, NOT_IN_TEAM, teamAmong } from './team';

export const enrollmentsModule: ServerModule = {
  endpoints: [
    handle(enrollmentRoutes.create, async ({ scope, user, body }) => {
      const userId = body.userId ?? user.id;
      if (userId === user.id && body.dueAt) {
        throw invalid('dueAt', 'Only a manager or an admin sets a due date.');
      }
      if (userId !== user.id && (await teamAmong(scope, user, [userId])).length === 0) {
        throw forbidden(NOT_IN_TEAM);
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
      const standing = await visibleStanding(scope, params.id, user);
      return {
        ...standing,
        enrollment: standing.latest && (await enrollmentDetail(scope, user, standing.latest.id)),
        obstacle: obstacleFor(scope, standing, user),
        steps: await planSteps(scope, user.id, standing.steps),
        mayNominateOthers: standing.published && user.role !== 'learner',
      };
    }),
    handle(enrollmentRoutes.candidates, ({ scope, user, params, query }) =>
      listCandidates(scope, user, params.id, query),
    ),
    handle(enrollmentRoutes.nominateTeam, async ({ scope, user, params, body }) =>
      wholePage(await nominateTeam(scope, user, params.id, body)),
    ),
    handle(enrollmentRoutes.previewAssignment, async ({ scope, user, params, query, body }) =>
      previewAssignment(scope, await audienceOf(scope, user, params.id, body), query),
    ),
    handle(enrollmentRoutes.assign, ({ scope, user, params, body }) =>
      assignCourse(scope, user, params.id, body),
    ),
  ],
};
