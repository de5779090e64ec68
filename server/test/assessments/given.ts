import { eq } from 'drizzle-orm';
import { notifications } from '../../src/modules/notifications/tables';
import { enroll, finishModules, givenCourse, someQuestions } from '../support/given';

export const SHORT = { type: 'short', text: 'Why?', explanation: 'Because.' };

/** A new learner who has finished the modules of `course`. */
export async function readyFor(company, course, profile = {}) {
  const learner = await company.hire(profile);
  const enrollment = await enroll(learner, course);
  await finishModules(learner, course);
  return {
    learner,
    enrollment,
    start: () => learner.post('/attempts', { assessmentId: course.assessment.id }),
    status: async () => (await learner.get(`/enrollments/${enrollment.id}`)).status,
    notices: async () =>
      (
        await company.services.database.db
          .select()
          .from(notifications)
          .where(eq(notifications.userId, learner.id))
      ).map(notice => notice.title),
  };
}

/** A course with five questions and a pass mark of 60, and a learner ready to take them. */
export async function givenAssessment(company, { passMark = 60, ...assessment } = {}) {
  const course = await givenCourse(company, {
    passMark,
    assessment: { questions: someQuestions(5), ...assessment },
  });
  const ids = course.assessment.questions.map(question => question.id);
  return {
    course,
    ids,
    /** Answers to every choice question, of which the first `count` are right. */
    right: count =>
      Object.fromEntries(
        course.assessment.questions
          .filter(question => question.type !== 'short')
          .map((question, index) => [question.id, [index < count ? 0 : 1]]),
      ),
    ...(await readyFor(company, course)),
  };
}

export async function take({ learner, start }, answers) {
  const { id } = await start();
  return learner.post(`/attempts/${id}/submit`, { answers });
}
