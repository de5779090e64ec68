import { randomUUID } from 'node:crypto';
import { DAY, shift } from '@learning/core/rules/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';
import { balanceOf } from '../support/points';
import { noticesOf, readInPairs } from './support';

const company = await startCompany({ env: { TIME_ZONE: 'America/New_York' } });
const { admin, anonymous, clock, hire } = company;

describe('the forum', () => {
  const ask = (person, more = {}) =>
    person.post('/posts', { title: 'Refunds?', body: 'Who signs them off?', ...more });
  const answer = (person, { id }, body = 'Your lead') =>
    person.post('/posts', { parentId: id, body });

  test('the asker hears of replies from others, and replies page newest first', async () => {
    const [asker, helper] = [await hire(), await hire({ name: 'Priya' })];
    const question = await ask(asker);
    await answer(helper, question, 'One');
    await answer(asker, question, 'Two');
    const last = await answer(helper, question, 'Three');

    const replies = await readInPairs(asker, `/posts/${question.id}/replies`);
    expect(replies.map(reply => reply.body)).toEqual(['Three', 'Two', 'One']);
    expect((await asker.get('/posts')).items[0]).toMatchObject({ id: question.id, replyCount: 3 });
    const notice = {
      title: 'Priya replied to your question',
      body: 'Refunds?',
      link: `app://post/${question.id}`,
    };
    expect(await noticesOf(company, asker, 'forum_reply')).toEqual([notice, notice]);
    expect((await asker.tries.post('/posts', { parentId: last.id, body: 'Nested' })).status).toBe(
      404,
    );
  });

  test("replies earn 20 points in one of the company's days, even if deleted", async () => {
    const helper = await hire();
    const question = await ask(helper);
    clock.set('2027-01-07T18:00:00-05:00');
    for (let count = 0; count < 10; count++) {
      await helper.delete(`/posts/${(await answer(helper, question)).id}`);
    }
    clock.set('2027-01-07T23:59:59-05:00');
    await answer(helper, question);
    expect(await balanceOf(helper)).toBe(20);

    clock.advance(1000);
    await answer(helper, question);
    expect(await balanceOf(helper)).toBe(22);
  });

  test('only its author edits a post; its author or an admin hides it', async () => {
    const [asker, other] = [await hire(), await hire({ role: 'manager' })];
    const question = await ask(asker);
    const [kept, dropped] = [await answer(other, question), await answer(other, question)];
    const path = `/posts/${question.id}`;

    expect((await other.tries.patch(path, { body: 'Mine' })).status).toBe(403);
    expect((await admin.tries.patch(path, { body: 'Mine' })).status).toBe(403);
    expect((await other.tries.delete(path)).status).toBe(403);
    expect((await asker.tries.delete(`/posts/${kept.id}`)).status).toBe(403);
    await other.delete(`/posts/${dropped.id}`);
    await admin.delete(`/posts/${dropped.id}`);
    expect(await asker.patch(path, { body: 'Edited' })).toMatchObject({
      title: 'Refunds?',
      body: 'Edited',
      editedAt: clock.now(),
      replyCount: 1,
    });

    await admin.delete(path);
    for (const gone of [path, `${path}/replies`, `/posts/${kept.id}`]) {
      expect((await asker.tries.get(gone)).body.message).toBe('Content not found');
    }
    expect((await readInPairs(asker, '/posts')).map(post => post.id)).not.toContain(question.id);
    await expect(answer(other, question)).rejects.toThrow('404');
  });

  test("a photo loses its location, and must be the poster's own picture", async () => {
    const [asker, other] = [await hire(), await hire()];
    const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const { id: photoId } = await asker.post('/images', fileForm('desk.jpg', photo));

    const { id, photoUrl } = await ask(asker, { photoId });
    const served = await sharp(await anonymous.get(photoUrl)).metadata();
    expect([served.width, served.exif]).toEqual([8, undefined]);
    await expect(ask(other, { photoId })).rejects.toThrow('Upload the picture again.');
    expect((await asker.tries.post('/images', fileForm('desk.jpg', 'Not one'))).status).toBe(400);
    expect((await asker.patch(`/posts/${id}`, { photoId: null })).photoUrl).toBeNull();
  });

  test('says which field is missing or too long', async () => {
    const refused = async body => (await admin.tries.post('/posts', body)).body.fields;
    expect(await refused({ body: 'Hello' })).toEqual({ title: 'Give your question a title.' });
    expect(await refused({ title: 'Hello', body: 'x'.repeat(5001) })).toEqual({
      body: 'Use at most 5,000 characters.',
    });
  });
});

describe('surveys', () => {
  async function openSurvey() {
    const survey = await admin.post('/surveys', {
      title: 'Winter training',
      closesAt: shift(clock.now(), DAY),
      questions: [
        { type: 'single', text: 'Pace?', options: ['Slow', 'Right'] },
        { type: 'multi', text: 'Days?', options: ['Mon', 'Tue', 'Wed'] },
        { type: 'short', text: 'Anything else?' },
      ],
    });
    const [pace, days, note] = survey.questions.map(question => question.id);
    const path = `/surveys/${survey.id}`;
    const respond = (person, answers = {}) =>
      person.tries.post(`${path}/responses`, {
        answers: { [pace]: [1], [days]: [0, 2], ...answers },
      });
    return { survey, path, pace, days, note, respond };
  }

  test('each person answers once, for 5 points, and admins see named results', async () => {
    const { path, pace, days, note, respond } = await openSurvey();
    const [ana, ben] = [await hire({ name: 'Ana' }), await hire({ name: 'Ben', role: 'manager' })];
    await respond(ana, { [note]: 'More practice' });
    expect((await respond(ana, { [pace]: [0] })).body.code).toBe('already_answered');
    expect(await balanceOf(ana)).toBe(5);
    expect([(await ana.get(path)).answered, (await ben.get(path)).answered]).toEqual([true, false]);
    await respond(ben, { [days]: [2] });

    expect(await admin.get(`${path}/results`)).toMatchObject({
      responseCount: 2,
      tallies: { [pace]: [0, 2], [days]: [1, 0, 2] },
    });
    expect(await readInPairs(admin, `${path}/responses`)).toMatchObject([
      { person: { name: 'Ben' } },
      { person: { name: 'Ana' }, answers: { [note]: 'More practice' } },
    ]);
    expect(await ben.get(path)).not.toHaveProperty('tallies');
    expect((await ben.tries.get(`${path}/results`)).status).toBe(403);
    expect((await ben.tries.get(`${path}/responses`)).status).toBe(403);
  });

  test('refuses answers that do not fit, and any from the moment that it closes', async () => {
    const { survey, pace, days, respond } = await openSurvey();
    const learner = await hire();
    for (const wrong of [[], [0, 1], [2], 'Slow']) {
      expect((await respond(learner, { [pace]: wrong })).body.fields).toEqual({
        [`answers.${pace}`]: 'Choose one answer.',
      });
    }
    expect((await respond(learner, { [days]: [1, 1] })).status).toBe(400);
    clock.set(survey.closesAt);
    expect((await respond(learner)).body.message).toBe('This survey has closed.');
    expect(await balanceOf(learner)).toBe(0);
  });

  test('questions can change until someone answers; the title and deadline always can', async () => {
    const { survey, path, respond } = await openSurvey();
    const learner = await hire();
    const [pace, ...rest] = survey.questions;
    const questions = [{ ...pace, options: ['Right', 'Slow'] }, ...rest];
    const edited = await admin.patch(path, { questions });
    expect((await respond(learner)).body.code).toBe('survey_changed');

    const answers = Object.fromEntries(edited.questions.slice(0, 2).map(({ id }) => [id, [0]]));
    await learner.post(`${path}/responses`, { answers });
    expect((await admin.tries.patch(path, { questions: rest })).status).toBe(400);
    expect(await admin.patch(path, { title: 'Spring training', questions })).toMatchObject({
      title: 'Spring training',
      questions: edited.questions,
    });
    expect((await readInPairs(learner, '/surveys')).map(each => each.answered)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('documents', () => {
  test('only the people that it is shared with can list or fetch one', async () => {
    const [owner, peer, stranger] = [await hire({ name: 'Ola' }), await hire(), await hire()];
    const doc = await owner.post('/documents', fileForm('notes.txt', 'Call notes'));
    expect(doc).toMatchObject({ name: 'notes.txt', sizeBytes: 10, sharedWith: [] });
    const path = `/documents/${doc.id}`;
    async function expectReaders(...readers) {
      for (const person of [owner, peer, stranger, admin]) {
        const listed = (await person.get('/documents')).items.some(({ id }) => id === doc.id);
        const { status } = await person.tries.get(doc.fileUrl);
        expect([listed, status]).toEqual(readers.includes(person) ? [true, 200] : [false, 404]);
      }
    }

    await expectReaders(owner);
    await owner.patch(path, { sharedWith: 'all' });
    await expectReaders(owner, peer, stranger, admin);
    expect((await anonymous.tries.get(doc.fileUrl)).status).toBe(401);
    await owner.patch(path, { sharedWith: [peer.id, peer.id] });
    await owner.patch(path, { name: 'Renamed.txt' });
    await expectReaders(owner, peer);
    expect(await noticesOf(company, peer, 'document_shared')).toMatchObject([
      { title: 'Ola shared a document with you' },
    ]);

    expect((await peer.tries.patch(path, { sharedWith: 'all' })).status).toBe(403);
    expect((await peer.tries.delete(path)).status).toBe(403);
    expect(
      (await owner.tries.patch(path, { name: 'Lost', sharedWith: [randomUUID()] })).status,
    ).toBe(400);
    expect((await owner.tries.patch(path, { name: '../up' })).status).toBe(400);
    expect(await owner.get(path)).toMatchObject({ name: 'Renamed.txt', peers: [{ id: peer.id }] });
    await owner.delete(path);
    await expectReaders();
  });

  test('mine, those for me and those for everyone page as one list', async () => {
    const [me, colleague] = [await hire(), await hire()];
    const uploads = [
      [me, []],
      [colleague, 'all'],
      [colleague, []],
      [colleague, [me.id]],
      [me, 'all'],
      [me, []],
    ];
    for (const [index, [owner, sharedWith]] of uploads.entries()) {
      const { id } = await owner.post('/documents', fileForm(`${index}`, 'Text'));
      await owner.patch(`/documents/${id}`, { sharedWith });
    }
    expect((await readInPairs(me, '/documents')).map(doc => doc.name)).toEqual([
      '5',
      '4',
      '3',
      '1',
      '0',
    ]);
  });

  test('an uploaded page is a download, never one of our pages', async () => {
    const page = '<!doctype html><h1>Hello</h1>';
    const { fileUrl } = await admin.post('/documents', fileForm('page.html', page, 'text/html'));
    const { headers, body } = await admin.tries.get(fileUrl);
    expect(body.toString()).toBe(page);
    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename="page.html"',
      'x-content-type-options': 'nosniff',
    });
  });

  test('takes 20 MB and not a byte more', async () => {
    const upload = size => admin.tries.post('/documents', fileForm('big.bin', Buffer.alloc(size)));
    expect((await upload(20 * 1024 * 1024)).status).toBe(200);
    expect(await upload(20 * 1024 * 1024 + 1)).toMatchObject({
      status: 413,
      body: { message: 'Choose a file of at most 20 MB.' },
    });
  });
});

test('admins write the blog and learners only read it', async () => {
  const learner = await hire();
  const input = { title: 'New courses', body: 'word '.repeat(100).trim() };
  const post = await admin.post('/blog-posts', input);
  const path = `/blog-posts/${post.id}`;
  expect((await learner.tries.post('/blog-posts', input)).status).toBe(403);
  expect((await learner.tries.patch(path, { title: 'Mine' })).status).toBe(403);

  await admin.patch(path, { title: 'Spring courses' });
  expect(await learner.get(path)).toMatchObject({
    title: 'Spring courses',
    body: input.body,
    authorId: admin.id,
    publishedAt: clock.now(),
  });
  expect((await learner.get('/blog-posts')).items[0].body).toBe(input.body.slice(0, 300));
});
