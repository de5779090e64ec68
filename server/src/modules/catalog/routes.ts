import { courseRoutes } from '@learning/core/contract/courses';
import { moduleRoutes } from '@learning/core/contract/modules';
import { reviewRoutes } from '@learning/core/contract/reviews';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { readCourseDetail } from './courseDetail';
import { createCourse, updateCourse } from './editCourse';
import { changeModule } from './editModules';
import { receiveLessonFile, removeUnusedLessonFiles } from './lessonFiles';
import { readModule } from './lessons';
import { editableText } from './lessonText';
import { hideReview, listReviews, saveReview } from './reviews';
import { searchCatalog } from './search';

export const catalogModule: ServerModule = {
  endpoints: [
    handle(courseRoutes.list, ({ scope, user, query }) => searchCatalog(scope, user, query)),
    handle(courseRoutes.get, ({ scope, user, params }) => readCourseDetail(scope, user, params.id)),
    handle(courseRoutes.create, ({ scope, body }) => scope.transact(tx => createCourse(tx, body))),
    handle(courseRoutes.update, ({ scope, params, body }) =>
      scope.transact(tx => updateCourse(tx, params.id, body)),
    ),

    handle(moduleRoutes.get, ({ scope, user, params }) => readModule(scope, user, params.id)),
    handle(moduleRoutes.source, async ({ scope, user, params }) => {
      const module = await readModule(scope, user, params.id);
      return { ...module, markdown: editableText(module) };
    }),
    handle(moduleRoutes.update, ({ scope, user, params, body }) =>
      scope.transact(async tx => {
        await changeModule(tx, params.id, body);
        return readModule(tx, user, params.id);
      }),
    ),
    handle(moduleRoutes.upload, ({ scope, user, query, request }) =>
      receiveLessonFile(scope, request, user.id, query.type),
    ),

    handle(reviewRoutes.list, ({ scope, user, params, query }) =>
      listReviews(scope, user, params.id, query),
    ),
    handle(reviewRoutes.save, ({ scope, user, params, body }) =>
      scope.transact(tx => saveReview(tx, user, params.id, body)),
    ),
    handle(reviewRoutes.hide, async ({ scope, user, params }) => {
      await scope.transact(tx => hideReview(tx, user, params.id));
      return { ok: true as const };
    }),
  ],
  timedWork: [
    { name: 'remove-unused-lesson-files', schedule: '20 * * * *', run: removeUnusedLessonFiles },
  ],
};
