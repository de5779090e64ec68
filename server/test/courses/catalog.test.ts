import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@learning/core/rules/time';
import { describe, expect, test } from 'vitest';
import { ASSETS_DIR } from '../../src/paths';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { enroll, finishModules, givenCourse, someQuestions } from '../support/given';

const company = await startCompany();
const { admin } = company;
const learner = await company.hire();
const PDF = await readFile(join(ASSETS_DIR, 'demo/identity-checklist.pdf'));

const titles = async (query, person = learner) =>
  (await person.get(`/courses?${new URLSearchParams(query)}`)).items.map(({ title }) => title);

describe('search', () => {
  test('ignores case and accents in any script, and reads descriptions and tags', async () => {
    await givenCourse(company, {
      title: 'Sécurité à l’Étage',
      description: 'ΑΣΦΆΛΕΙΑ 客户服务 مُحَمَّد',
      kpiTags: ['Größe'],
    });
    for (const q of ["SECURITE l'etage", 'ασφαλεια', '客户', 'محمد', 'grosse']) {
      expect(await titles({ q }), q).toEqual(['Sécurité à l’Étage']);
    }
    expect(await titles({ q: '%' })).toEqual([]);
  });

  test('puts my role first, filters, and pages without gaps', async () => {
    for (const [title, role] of [
      ['A', 'Driver'],
      ['b', 'Driver'],
      ['C', 'support AGENT'],
      ['D', 'Support agent'],
    ]) {
      await givenCourse(company, { title, kpiTags: ['Paging'], targetRoles: [role] });
    }
    const first = await learner.get('/courses?kpi=Paging&limit=3');
    expect(first.items.map(({ title }) => title)).toEqual(['C', 'D', 'A']);
    expect(first.total).toBe(4);
    expect(await titles({ kpi: 'Paging', cursor: first.nextCursor })).toEqual(['b']);
    expect(await titles({ role: 'Driver' })).toEqual(['A', 'b']);
    expect((await learner.tries.get('/courses?cursor=x')).status).toBe(400);
  });
});

describe('who sees what', () => {
  test('a draft is not found, and unpublishing keeps the course for its learners', async () => {
    const course = await givenCourse(company, { title: 'Retired', moduleCount: 2 });
    const member = await company.hire();
    await enroll(member, course);
    await admin.patch(`/courses/${course.id}`, { published: false });

    const { id: moduleId } = course.modules[0];
    for (const path of [
      `/courses/${course.id}`,
      `/courses/${course.id}/reviews`,
      `/modules/${moduleId}`,
    ]) {
      expect(await learner.tries.get(path)).toMatchObject({
        status: 404,
        body: { message: 'Content not found' },
      });
    }
    expect(await titles({ q: 'retired', published: 'false' })).toEqual([]);
    expect(await titles({ q: 'retired' }, admin)).toEqual(['Retired']);
    expect(await member.post(`/modules/${moduleId}/complete`)).toMatchObject({ progressPct: 50 });
  });

  test('lessons and their files are for those enrolled, through links that expire', async () => {
    const course = await givenCourse(company);
    const file = await admin.post('/lesson-files?type=pdf', fileForm('guide.pdf', PDF));
    const { id } = await admin.post(`/courses/${course.id}/modules`, {
      type: 'pdf',
      title: 'Guide',
      fileId: file.id,
    });
    const outline = (await learner.get(`/courses/${course.id}`)).modules;
    expect(outline).toMatchObject([
      { title: 'Module 1', body: null },
      { title: 'Guide', contentUrl: null, file: null },
    ]);
    expect((await learner.tries.get(`/modules/${id}`)).status).toBe(403);

    await enroll(learner, course);
    const { contentUrl } = await learner.get(`/modules/${id}`);
    const part = await company.anonymous.tries.get(contentUrl, undefined, { range: 'bytes=0-4' });
    expect([part.status, part.body.toString()]).toEqual([206, '%PDF-']);
    company.clock.advance(HOUR);
    expect((await company.anonymous.tries.get(contentUrl)).status).toBe(404);
  });
});

describe('authoring', () => {
  test('publishing needs a module, and a published course keeps one', async () => {
    const { id } = await admin.post('/courses', { title: 'Empty' });
    const refusal = await admin.tries.patch(`/courses/${id}`, { published: true });
    expect(refusal).toMatchObject({
      status: 400,
      body: { fields: { modules: 'Add at least one module.' } },
    });
    const course = await givenCourse(company);
    expect((await admin.tries.delete(`/modules/${course.modules[0].id}`)).body.code).toBe(
      'last_module',
    );
  });

  test('a save over someone else’s is refused, and a partial change leaves the rest', async () => {
    const course = await givenCourse(company, { passMark: 80, kpiTags: ['Kept'] });
    const [module] = course.modules;
    for (const [path, version] of [
      [`/courses/${course.id}`, course.version],
      [`/modules/${module.id}`, module.version],
    ]) {
      await admin.patch(path, { title: 'First', version });
      expect(await admin.tries.patch(path, { title: 'Second', version })).toMatchObject({
        status: 409,
        body: { code: 'edited_elsewhere' },
      });
    }
    expect(await admin.get(`/courses/${course.id}`)).toMatchObject({
      title: 'First',
      passMark: 80,
      kpiTags: ['Kept'],
      published: true,
      modules: [{ title: 'First', body: '<p>Lesson 1</p>' }],
    });
  });

  test('refuses a backward window, and prerequisites that loop or do not exist', async () => {
    const first = await givenCourse(company, { nominationOpensAt: '2027-03-01T00:00:00Z' });
    const second = await givenCourse(company, { prerequisiteIds: [first.id] });
    const faults = async body =>
      Object.keys((await admin.tries.patch(`/courses/${first.id}`, body)).body.fields);
    expect(await faults({ nominationClosesAt: '2027-02-01T00:00:00Z' })).toEqual([
      'nominationClosesAt',
    ]);
    for (const id of [first.id, second.id, crypto.randomUUID()]) {
      expect(await faults({ prerequisiteIds: [id] })).toEqual(['prerequisiteIds']);
    }
  });

  test('modules stay numbered from 1 as they are moved, inserted and deleted', async () => {
    const { id, modules } = await givenCourse(company, { moduleCount: 3 });
    await admin.patch(`/modules/${modules[2].id}`, { order: 1 });
    await admin.post(`/courses/${id}/modules`, { title: 'New', order: 2 });
    await admin.delete(`/modules/${modules[0].id}`);
    expect(
      (await admin.get(`/courses/${id}`)).modules.map(({ order, title }) => `${order} ${title}`),
    ).toEqual(['1 Module 3', '2 New', '3 Module 2']);
  });

  test('script never reaches a lesson, and HTML is edited as Markdown', async () => {
    const { id } = await givenCourse(company);
    const add = fields =>
      admin.tries.post(`/courses/${id}/modules`, { title: 'Lesson', ...fields });
    const { body: html } = await add({
      body: '<h2 onclick="x()">Hi</h2><script>x()</script><img src=x onerror=x()><p><a href="javascript:x()">go</a> <b>on</b></p>',
    });
    expect(html.body).toBe('<h2>Hi</h2><p><a>go</a> <b>on</b></p>');
    expect((await admin.get(`/modules/${html.id}/source`)).markdown).toBe('## Hi\n\ngo **on**');
    expect((await add({ markdown: 'Dear <name>, **hi**' })).body.body).toBe(
      '<p>Dear &lt;name&gt;, <strong>hi</strong></p>\n',
    );
    expect(
      (await add({ type: 'video', contentUrl: 'data:text/html,x' })).body.fields,
    ).toHaveProperty('contentUrl');
    expect(
      (await add({ type: 'video', contentUrl: 'https://example.com/a.mp4' })).body.contentUrl,
    ).toBe('https://example.com/a.mp4');
    expect((await add({ type: 'video' })).body.fields).toHaveProperty('fileId');
  });

  test('a mislabelled, oversized or unused upload leaves nothing behind', async () => {
    const stored = () => readdir(join(company.services.settings.DATA_DIR, 'files'));
    const before = await stored();
    const upload = (type, bytes) =>
      admin.tries.post(`/lesson-files?type=${type}`, fileForm('film.mp4', bytes, 'video/mp4'));
    expect((await upload('video', PDF)).body.message).toBe(
      'This is not an MP4, MOV or WebM video.',
    );
    expect((await upload('pdf', Buffer.concat([PDF, Buffer.alloc(20 * 1024 * 1024)]))).status).toBe(
      413,
    );
    expect(await stored()).toEqual(before);

    const { body: unused } = await upload('pdf', PDF);
    const { id } = await givenCourse(company);
    expect(
      (
        await admin.tries.post(`/courses/${id}/modules`, {
          type: 'video',
          title: 'Film',
          fileId: unused.id,
        })
      ).status,
    ).toBe(400);
    await company.runTimedWork();
    expect(await stored()).toContain(unused.id);
    company.clock.advance(DAY + HOUR);
    await company.runTimedWork();
    expect(await stored()).toEqual(before);
  });

  test('a duplicate is a separate draft with the modules, assessment and workflow', async () => {
    const course = await givenCourse(company, {
      moduleCount: 2,
      assessment: { questions: someQuestions(3) },
      steps: [{ approverType: 'admin' }],
    });
    const { id } = await admin.post(`/courses/${course.id}/duplicate`);
    const copy = await admin.get(`/courses/${id}`);
    expect(copy).toMatchObject({
      title: `${course.title} (copy)`,
      published: false,
      assessment: { questionCount: 3 },
    });
    expect((await admin.get(`/courses/${id}/workflow`)).steps).toMatchObject([
      { approverType: 'admin' },
    ]);
    await admin.delete(`/modules/${copy.modules[0].id}`);
    expect((await admin.get(`/courses/${course.id}`)).modules).toHaveLength(2);
  });
});

test('reviews: one each after completing, with an average that hidden ones leave', async () => {
  const course = await givenCourse(company);
  const path = `/courses/${course.id}/reviews`;
  const rating = async () => {
    const { ratingAvg, ratingCount } = await learner.get(`/courses/${course.id}`);
    return [ratingAvg, ratingCount];
  };
  const [ana, ben] = [await company.hire(), await company.hire()];
  for (const person of [ana, ben]) {
    await enroll(person, course);
    expect((await person.tries.post(path, { stars: 5 })).status).toBe(403);
    await finishModules(person, course);
  }
  for (const wrong of [
    { stars: 0 },
    { stars: 6 },
    { stars: 2.5 },
    { stars: 3, text: 'x'.repeat(1001) },
  ]) {
    expect((await ana.tries.post(path, wrong)).status).toBe(400);
  }
  await ana.post(path, { stars: 1 });
  const hers = await ana.post(path, { stars: 5, text: 'x'.repeat(1000) });
  const his = await ben.post(path, { stars: 2 });
  expect(await rating()).toEqual([3.5, 2]);
  expect((await ben.tries.delete(`/reviews/${hers.id}`)).status).toBe(403);

  await ana.delete(`/reviews/${hers.id}`);
  expect(await ana.get(path)).toMatchObject({ items: [{ id: his.id }], mine: null });
  await ana.post(path, { stars: 4 });
  await admin.delete(`/reviews/${his.id}`);
  expect((await ben.tries.post(path, { stars: 1 })).body.code).toBe('hidden');
  expect(await rating()).toEqual([4, 1]);
});
