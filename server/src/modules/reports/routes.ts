import { reportRoutes as routes } from '@learning/core/contract/reports';
import type { Person } from '@learning/core/contract/views';
import { eq } from 'drizzle-orm';
import { handle, type Member } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { assertMaySee, personColumns } from '../people/members';
import { users } from '../people/tables';
import { readActivityReport } from './activityReport';
import { listCourseSummaries, readCourseReport } from './courseReports';

async function subjectOf(scope: Scope, viewer: Member, userId = viewer.id): Promise<Person> {
  if (userId === viewer.id) {
    return viewer;
  }
  await assertMaySee(scope, viewer, userId);
  return found((await scope.db.select(personColumns).from(users).where(eq(users.id, userId)))[0]);
}

export const reportsModule: ServerModule = {
  endpoints: [
    handle(routes.activity, async ({ scope, user, query }) =>
      readActivityReport(scope, await subjectOf(scope, user, query.userId), query),
    ),
    handle(routes.courses, async ({ scope, user, query }) => {
      const person = await subjectOf(scope, user, query.userId);
      return { ...(await listCourseSummaries(scope, person, query)), person };
    }),
    handle(routes.course, async ({ scope, user, params, query }) =>
      readCourseReport(scope, await subjectOf(scope, user, query.userId), params.courseId),
    ),
  ],
};
