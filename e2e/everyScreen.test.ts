import { expect, test } from 'vitest';
import { expectAccessible, openApp, screenshot, startCompany } from './support';

const company = await startCompany({ demo: true });
const learner = await company.signIn('learner@example.com');

const screens = Object.values(
  import.meta.glob('../app/src/navigation/routes/*.ts', { eager: true }),
)
  .flatMap(file => Object.values(file))
  .flatMap(area => Object.entries(area))
  .filter(([, screen]) => screen?.load);

async function idOf(from) {
  const { rows } = await company.services.database.executeSql(`select id from ${from} limit 1`);
  expect(rows, from).toHaveLength(1);
  return rows[0].id;
}

const own = `where user_id = '${learner.id}'`;
const courseId = await idOf(
  `courses where id in (select course_id from enrollments join assessments using (course_id) ${own} and status = 'active')`,
);
const sessionId = await idOf(`sessions where type = 'in_person' order by course_id nulls first`);

/** What `:id` names, by the word before it in a screen's path. */
const ids = {
  course: courseId,
  module: await idOf(`modules where course_id = '${courseId}'`),
  session: sessionId,
  person: learner.id,
  approval: await idOf(`enrollments ${own} and status = 'pending_approval'`),
  enrollment: await idOf(`enrollments ${own} and status = 'pending_approval'`),
  attempt: await idOf('attempts'),
  certificate: await idOf(`certificates ${own}`),
  post: await idOf('forum_posts where parent_id is null'),
  survey: await idOf('surveys'),
  surveys: await idOf('surveys'),
  blog: await idOf('blog_posts'),
  documents: await idOf('shared_docs'),
};

const addressOf = ({ path }) =>
  `/${path}`
    .replace(/(\w+)\/:id\??/, (_, kind) => `${kind}/${ids[kind]}`)
    .replace(':courseId', courseId)
    .replace(':sessionId', sessionId);

const forAdmins = ([name, { access }]) =>
  Boolean(access) || ['ApprovalDetail', 'Attempt'].includes(name);

test.each([
  ['a learner', learner, screens.filter(screen => !forAdmins(screen))],
  ['an admin', company.admin, screens.filter(forAdmins)],
])(
  'every screen of %s opens from its address on a small phone, and is accessible',
  async (_, as, theirs) => {
    const page = await openApp(company, { as, viewport: { width: 320, height: 640 } });
    for (const [name, screen] of theirs) {
      await page.goto(addressOf(screen));
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await screenshot(page, `small-${name}`);
      expect
        .soft(await page.getByText('Content not found').filter({ visible: true }).count(), name)
        .toBe(0);
      await expectAccessible(page).catch(error => expect.soft(error.actual, name).toEqual([]));
    }
  },
);
