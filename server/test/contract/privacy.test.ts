import { expect, test } from 'vitest';
import { givenAssessment } from '../assessments/given';
import { book, givenSession } from '../sessions/support';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { enroll, givenCourse, someQuestions } from '../support/given';
import { nameOf, ROUTES } from './routes';

const EXPLANATION = 'Only shown with the key';

const company = await startCompany();
const questions = someQuestions(5).map(question => ({ ...question, explanation: EXPLANATION }));
const { learner, course, enrollment, start, right } = await givenAssessment(company, { questions });
const session = await givenSession(company, { courseId: course.id });
await book(learner, session);
const attempt = await start();

test('nothing that a learner can read during an attempt holds its key or a QR secret', async () => {
  const { rows } = await company.services.database.executeSql('select qr_secret from sessions');
  const secrets = new RegExp(`"correct"|"isCorrect"|${EXPLANATION}|qrSecret|${rows[0].qr_secret}`);
  const records = [course, course.assessment, ...course.modules, enrollment, attempt, session];
  const paths = ROUTES.filter(({ method }) => method === 'GET').flatMap(({ path }) =>
    records.map(({ id }) => path.replace(/:\w+/g, id)),
  );
  const read = [];
  for (const path of new Set(paths.filter(each => each !== '/openapi.json'))) {
    const { status, body } = await learner.tries.get(path);
    expect
      .soft(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), path)
      .not.toMatch(secrets);
    read.push(`${status} ${path}`);
  }
  expect(read).toContain(`200 /attempts/${attempt.id}`);
  expect(read).toContain(`200 /sessions/${session.id}`);
  expect(JSON.stringify(attempt)).not.toMatch(secrets);
  expect(JSON.stringify(await company.admin.get(`/courses/${course.id}/assessment`))).toMatch(
    secrets,
  );
});

// Valid input, so that a refusal is about who is asking.
const BODIES = {
  'POST /enrollments/:id/decision': { step: 1, decision: 'approve' },
  'PATCH /users/:id': { name: 'Someone Else' },
  'PATCH /documents/:id': { sharedWith: 'all' },
};

test.each(['learner', 'manager'])(
  "a %s can neither read nor change an unrelated colleague's records",
  async role => {
    const peer = await company.hire({ role });
    const { standing } = await learner.post(`/attempts/${attempt.id}/submit`, {
      answers: right(5),
    });
    const guarded = await givenCourse(company, { steps: [{ approverType: 'admin' }] });
    const request = await enroll(learner, guarded);
    const document = await learner.post('/documents', fileForm('notes.pdf', '%PDF-1.7\n%%EOF\n'));
    const owned = {
      enrollments: request.id,
      approvals: request.id,
      attempts: attempt.id,
      certificates: standing.certificateId,
      documents: document.id,
      users: learner.id,
    };
    const isRefused = async (method, path, body?) => {
      const { status } = await peer.tries[method.toLowerCase()](path, body);
      expect.soft([403, 404], `${method} ${path} answered ${status}`).toContain(status);
    };

    for (const [collection, id] of Object.entries(owned)) {
      for (const route of ROUTES.filter(({ path }) => path.startsWith(`/${collection}/:id`))) {
        await isRefused(route.method, route.path.replace(':id', id), BODIES[nameOf(route)]);
      }
      await (collection === 'approvals' ? company.admin : learner).get(`/${collection}/${id}`);
    }
    for (const list of [
      '/enrollments?',
      '/reports/activity?',
      '/reports/courses?',
      `/reports/courses/${course.id}?`,
    ]) {
      await isRefused('GET', `${list}userId=${learner.id}`);
      await learner.get(`${list}userId=${learner.id}`);
    }
  },
);
