import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ASSETS_DIR } from '../server/src/paths';
import { fileForm } from '../server/test/support/client';
import { enroll, givenCourse } from '../server/test/support/given';
import {
  blockApi,
  button,
  expectAccessible,
  field,
  fill,
  gone,
  onScreen,
  openApp,
  pick,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
  text,
} from './support';

const VIDEO = join(ASSETS_DIR, 'demo/pace-your-breathing.mp4');
const PDF = join(ASSETS_DIR, 'demo/identity-checklist.pdf');

const company = await startCompany();
const { admin } = company;

async function enrolled(fields) {
  const course = await givenCourse(company, fields);
  const learner = await company.hire();
  const { id } = await enroll(learner, course);
  return {
    course,
    learner,
    progress: async () => (await learner.get(`/enrollments/${id}`)).progressPct,
  };
}

async function addMedia(course, type, path, name) {
  const file = await admin.post(`/lesson-files?type=${type}`, fileForm(name, await readFile(path)));
  return admin.post(`/courses/${course.id}/modules`, { type, title: name, fileId: file.id });
}

async function choose(page, label, path) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles(path);
}

const video = (page, property) =>
  page.locator('video').evaluate((element, name) => element[name], property);

/** pdf.js has put ink on the first page, and its words are there to select. */
async function expectPdfDrawn(page) {
  const viewer = page.frameLocator('iframe');
  await viewer.getByText('Caller identity checklist').waitFor();
  await viewer.getByText('Page 1 of 2').waitFor();
  const darkPixels = await viewer
    .locator('canvas')
    .first()
    .evaluate(canvas => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value, index) => index % 4 === 0 && value < 128).length;
    });
  expect(darkPixels).toBeGreaterThan(500);
}

test('check 4: two of four modules show 50%, and the course counts as in progress', async () => {
  const { course, learner, progress } = await enrolled({
    moduleCount: 4,
    assessment: {
      questions: [{ type: 'single', text: 'Ready?', options: ['Yes', 'No'], correct: [0] }],
    },
  });
  const page = await openApp(company, { as: learner, path: `/course/${course.id}` });
  await tap(page, 'Start course');
  await see(page, 'Lesson 1');
  await button(page, 'Mark complete').dblclick();
  await see(page, 'Lesson 2', '1 of 4 modules done');
  await tap(page, 'Mark complete');
  await see(page, 'Lesson 3', '50%');
  await expect.poll(progress).toBe(50);
  await expectAccessible(page);

  await tap(page, 'All modules');
  await see(page, 'Finish 2 more modules to unlock it');
  await screenshot(page, 'player-modules');
  expect((await learner.get('/enrollments?bucket=inProgress')).items).toMatchObject([
    { courseId: course.id },
  ]);

  await page.goto('/');
  await expect(
    page.getByRole('img', { name: '1 course: 0 completed, 1 in progress, 0 not completed' }),
  ).toBeVisible();
  await tap(page, 'In progress 1');
  await onScreen(page, 'My courses');
  await see(page, course.title, '50%');
});

test('check 10: a course link opens its page from a cold start, and a wrong id is not found', async () => {
  const course = await givenCourse(company, { title: 'Linked course' });
  const draft = await givenCourse(company, { published: false });
  const page = await openApp(company, { as: await company.hire(), path: `/course/${course.id}` });
  await see(page, 'Linked course', '1. Module 1');
  for (const id of ['nonsense', crypto.randomUUID(), draft.id]) {
    await page.goto(`/course/${id}`);
    await see(page, 'Content not found');
  }
});

test('check 12: a module completed offline survives a restart and syncs on reconnecting', async () => {
  const { course, learner, progress } = await enrolled({
    moduleCount: 2,
    title: 'Écrire dans le train',
  });
  const page = await openApp(company, { as: learner, path: '/', serviceWorkers: 'allow' });
  // Nothing is opened first: the app saves its files, the catalog and enrolled courses while idle.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForFunction(
    id => Object.keys(localStorage).some(key => key.includes(id)),
    course.id,
  );

  await setOnline(page, false);
  await page.goto(`/course/${course.id}`);
  await tap(page, 'Start course');
  await see(page, 'Lesson 1');
  await tap(page, 'Mark complete');
  await see(page, 'Lesson 2', '50%', '1 change waiting to sync');
  await screenshot(page, 'player-offline');
  await page.goto('/catalog');
  await fill(page, 'Search courses', 'ECRIRE');
  await see(page, /^1 course$/);
  await tap(page, /^Écrire dans le train/);
  await tap(page, 'Continue');
  await see(page, 'Lesson 2', '50%', '1 change waiting to sync');
  expect(await progress()).toBe(0);

  await setOnline(page, true);
  await gone(page, 'waiting to sync');
  expect(await progress()).toBe(50);
  await see(page, '50%');

  await tap(page, 'Mark complete');
  await see(page, 'You completed this course');
  await tap(page, 'Rate course');
  await tap(page, 'Post review');
  await see(page, 'Choose 1 to 5 stars.');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await fill(page, 'Your review (optional)', 'Good on a train');
  await screenshot(page, 'review');
  await tap(page, 'Post review');
  await see(page, 'Thanks for your review');
  await page.goto(`/course/${course.id}`);
  await see(page, 'Good on a train', '4.0');
  await tap(page, 'Edit your review');
  await tap(page, 'Delete review');
  await tap(page, 'Delete');
  await see(page, 'No reviews yet');
});

test('a real video and a real PDF play, resume, and open offline once downloaded', async () => {
  const { course, learner } = await enrolled({ title: 'With media' });
  const film = await addMedia(course, 'video', VIDEO, 'breathing.mp4');
  await addMedia(course, 'pdf', PDF, 'checklist.pdf');
  const page = await openApp(company, { as: learner, path: `/course/${course.id}` });

  await tap(page, /breathing\.mp4/);
  await expect.poll(() => video(page, 'readyState'), { timeout: 20_000 }).toBe(4);
  await tap(page, 'Speed 1×');
  await tap(page, 'Forward 10 seconds');
  await tap(page, 'Play');
  await page.waitForFunction(() => document.querySelector('video').currentTime > 10.5);
  await tap(page, 'Pause');
  expect(await video(page, 'playbackRate')).toBe(1.25);
  await screenshot(page, 'player-video');
  await tap(page, 'Back');
  await expect
    .poll(async () => (await learner.get(`/courses/${course.id}`)).lastModuleId, {
      timeout: 20_000,
    })
    .toBe(film.id);

  await tap(page, /checklist\.pdf/);
  await expectPdfDrawn(page);
  await screenshot(page, 'player-pdf');

  await tap(page, 'Back');
  await tap(page, 'Download');
  await see(page, 'Available offline');

  await blockApi(page);
  await page.reload();
  await tap(page, /breathing\.mp4/);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime >= 10);
  expect(await video(page, 'src')).toMatch(/^blob:/);
  await tap(page, 'Skip to the next module');
  await expectPdfDrawn(page);

  await page.goto('/downloads');
  await tap(page, 'Remove the download of With media');
  await tap(page, 'Remove');
  await see(page, 'Nothing downloaded');
  await page.goto(`/learn/${course.id}?moduleId=${film.id}`);
  await see(page, 'Download the course while you are connected');
});

test('an admin writes, previews and publishes a course, and a learner finds it', async () => {
  const page = await openApp(company, { as: admin, path: '/admin/courses', desk: true });
  await tap(page, 'New course');
  await tap(page, 'Create course');
  await see(page, 'Give the course a title.');
  await fill(page, 'Title', 'Café Safety');
  await tap(page, 'KPI tags');
  await fill(page, 'Search or add', 'Incidents');
  await page.getByRole('dialog').getByText('Add “Incidents”').click();
  await tap(page, 'Done');
  await expectAccessible(page);
  await tap(page, 'Create course');
  await see(page, 'Add at least one module.');
  await expect(button(page, 'Publish')).toBeDisabled();

  await tap(page, 'Add module');
  await fill(page, 'Title', 'Hot drinks');
  await fill(page, 'Lesson text', 'Mind the steam <script>alert(1)</script>');
  await field(page, 'Lesson text').evaluate(input => input.setSelectionRange(9, 14));
  await tap(page, 'Bold');
  await expect(field(page, 'Lesson text')).toHaveValue(/^Mind the \*\*steam\*\* /);
  await see(page, 'Mind the steam <script>alert(1)</script>');
  await screenshot(page, 'module-editor');
  await expectAccessible(page);
  await tap(page, 'Save module');

  await tap(page, 'Add module');
  await fill(page, 'Title', 'Checklist');
  await page.getByRole('radio', { name: 'PDF' }).click();
  await choose(page, 'Choose a file', {
    name: 'fake.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Not one'),
  });
  await see(page, 'This is not a PDF.');
  await choose(page, 'Choose a file', PDF);
  await expect(button(page, 'Replace')).toBeVisible();
  await tap(page, 'Save module');
  await tap(page, 'Move Checklist up');
  await see(page, '1. Checklist', '2. Hot drinks');
  await screenshot(page, 'course-editor');

  await tap(page, /^Details/);
  await fill(page, 'Description', 'Mine');
  const [{ id }] = (await admin.get('/courses?q=cafe')).items;
  await admin.patch(`/courses/${id}`, { description: 'Theirs', durationMin: 75 });
  await tap(page, 'Save');
  await tap(page, 'Keep mine');
  await tap(page, 'Save');
  await onScreen(page, 'Course editor');
  expect(await admin.get(`/courses/${id}`)).toMatchObject({ description: 'Mine', durationMin: 75 });

  await tap(page, 'Preview as a learner');
  await tap(page, /2\. Hot drinks/);
  await see(page, 'Preview · Module 2 of 2', 'Mind the steam');
  await tap(page, 'Finish');
  await see(page, 'This is what learners see');
  await tap(page, 'Back');
  await tap(page, 'Publish');
  await see(page, 'Course published');

  const phone = await openApp(company, { as: await company.hire(), path: '/catalog' });
  await pick(phone, 'KPI', 'Incidents');
  await see(phone, /^1 course$/, 'Café Safety');
  await expectAccessible(phone);
  await fill(phone, 'Search courses', 'nothing like it');
  await expect(text(phone, 'No courses match')).toBeVisible();
});
