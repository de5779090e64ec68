import { randomUUID } from 'node:crypto';
import { courseRoutes } from '@learning/core/contract/courses';
import { moduleRoutes } from '@learning/core/contract/modules';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { workflows } from '../approvals/tables';
import { assessments } from '../assessments/tables';
import { copyCourse } from '../catalog/editCourse';
import { addModule, removeModule } from '../catalog/editModules';
import { readModule } from '../catalog/lessons';
import { recomputeCourse, settleListed } from '../progress/recomputeCourse';

export const courseAdministrationModule: ServerModule = {
  endpoints: [
    handle(moduleRoutes.create, ({ scope, user, params, body }) =>
      scope.transact(async tx => {
        const id = await addModule(tx, params.id, body);
        await recomputeCourse(tx, params.id);
        return readModule(tx, user, id);
      }),
    ),
    handle(moduleRoutes.remove, async ({ scope, params }) => {
      const courseId = await scope.transact(async tx => {
        const changed = await removeModule(tx, params.id);
        await recomputeCourse(tx, changed);
        return changed;
      });
      await settleListed(scope, courseId);
      return { ok: true as const };
    }),
    handle(courseRoutes.duplicate, ({ scope, params }) =>
      scope.transact(async tx => {
        const copy = await copyCourse(tx, params.id);
        const [assessment] = await tx.db
          .select()
          .from(assessments)
          .where(eq(assessments.courseId, params.id));
        if (assessment) {
          await tx.db
            .insert(assessments)
            .values({ ...assessment, id: randomUUID(), courseId: copy.id, version: 1 });
        }
        const [workflow] = await tx.db
          .select()
          .from(workflows)
          .where(eq(workflows.courseId, params.id));
        if (workflow) {
          await tx.db.insert(workflows).values({ ...workflow, courseId: copy.id, version: 1 });
        }
        return copy;
      }),
    ),
  ],
};
