import { assessmentRoutes, MAX_QUESTION_FILE_BYTES } from '@learning/core/contract/assessments';
import { eq } from 'drizzle-orm';
import { sendCsv } from '../../platform/csv';
import { handle } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { attempts } from '../attempts/tables';
import { courses } from '../catalog/tables';
import { readUpload } from '../files/uploads';
import { savePreview } from '../imports/previews';
import { findAssessment } from './authoring';
import { type QuestionPreview, readQuestionFile } from './import/preview';
import { TEMPLATE } from './import/sheet';
import { assessments } from './tables';

export const assessmentsModule: ServerModule = {
  endpoints: [
    handle(assessmentRoutes.get, async ({ scope, params }) =>
      found(await findAssessment(scope, params.id)),
    ),
    handle(assessmentRoutes.editor, async ({ scope: { db }, params }) => {
      const [editor] = await db
        .select({
          courseTitle: courses.title,
          passMark: courses.passMark,
          attemptCount: db.$count(attempts, eq(attempts.assessmentId, assessments.id)),
          assessment: assessments,
        })
        .from(courses)
        .leftJoin(assessments, eq(assessments.courseId, courses.id))
        .where(eq(courses.id, params.id));
      return found(editor);
    }),
    handle(assessmentRoutes.previewImport, async ({ scope, user, query, request }) => {
      const { name, bytes } = await readUpload(request, MAX_QUESTION_FILE_BYTES);
      const file = await readQuestionFile(name, bytes);
      const preview: QuestionPreview = { courseId: query.courseId, questions: file.items };
      return { id: await savePreview(scope, user, 'questions', preview), ...file };
    }),
    handle(assessmentRoutes.importTemplate, ({ reply }) =>
      sendCsv(reply, 'questions-template.csv', TEMPLATE.header, TEMPLATE.rows),
    ),
  ],
};
