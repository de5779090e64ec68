import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  button,
  expectAccessible,
  field,
  fill,
  foreground,
  gone,
  onScreen,
  openApp,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const { admin, hire } = company;

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const choose = (page, role, name) => page.getByRole(role, { name }).click();

async function attach(page, label, name, content) {
  const path = join(company.services.settings.DATA_DIR, name);
  await writeFile(path, content);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles(path);
}

test('a question with a photo is asked, answered from its link, edited and hidden', async () => {
  const asker = await hire({ name: 'Jonas Berg' });
  const page = await openApp(company, {
    as: asker,
    path: '/community',
    allowErrors: /DISCONNECTED/,
  });
  await tap(page, 'Ask a question');
  await fill(page, 'Details', 'The <b>red</b> light stays on.');
  await tap(page, 'Post question');
  await see(page, 'Give your question a title.');
  await fill(page, 'Title', 'Is my headset broken?');
  const photo = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
  await attach(page, 'Add photo', 'headset.jpg', await photo.jpeg().toBuffer());
  await see(page, 'Remove photo');
  await screenshot(page, 'forum-ask');

  await setOnline(page, false);
  await tap(page, 'Post question');
  await see(page, "You're offline");
  await expect(field(page, 'Title')).toHaveValue('Is my headset broken?');
  await setOnline(page, true);
  await tap(page, 'Post question');
  await see(page, 'No replies yet', 'The <b>red</b> light stays on.');
  const shown = page.getByRole('img', { name: 'Photo from Jonas Berg' });
  await expect.poll(() => shown.evaluate(image => image.naturalWidth)).toBe(400);

  // app://post/{id} and this address are one link.
  const [{ id }] = (await asker.get('/posts')).items;
  const desk = await openApp(company, { as: admin, path: `/post/${id}`, desk: true });
  await tap(desk, 'Reply');
  await fill(desk, 'Your reply', 'It is muted.');
  await tap(desk, 'Post reply');
  await tap(desk, 'Edit reply');
  await fill(desk, 'Your reply', 'It is muted. Press the dial.');
  await tap(desk, 'Save');
  await see(desk, '1 reply', 'Edited');
  await screenshot(desk, 'forum-thread-desk');

  await foreground(page);
  await see(page, 'It is muted. Press the dial.');
  await expect(button(page, /(Edit|Hide|Delete) reply/)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'forum-thread');

  await tap(desk, 'Hide question');
  await tap(desk, 'Hide');
  await see(desk, 'No questions yet');
  await foreground(page);
  await see(page, 'Content not found');
});

test('an admin opens a survey and writes a post; a learner answers once and reads', async () => {
  const desk = await openApp(company, { as: admin, path: '/admin/surveys', desk: true });
  await tap(desk, 'New survey');
  await fill(desk, 'Title', 'Winter training');
  await fill(desk, 'Closes date', '2027-01-12');
  await fill(desk, 'Closes time', '18:00');
  await fill(desk, 'Question 1', 'How was the pace?');
  await fill(desk, 'Option 1', 'Too slow');
  await tap(desk, 'Save');
  await see(desk, 'Enter this option.');
  await fill(desk, 'Option 2', 'Just right');
  await tap(desk, 'Add question');
  await fill(desk, 'Question 2', 'What next?');
  await desk.getByRole('radio', { name: 'Written' }).last().click();
  await screenshot(desk, 'survey-editor-desk');
  await tap(desk, 'Save');
  await see(desk, '0 responses');

  const page = await openApp(company, {
    as: await hire({ name: 'Priya Nair' }),
    path: '/community',
  });
  await openTab(page, 'Surveys');
  await tap(page, /Winter training/);
  await see(page, 'Your answers are named');
  await tap(page, 'Send answers');
  await see(page, 'Choose one answer.');
  await choose(page, 'radio', 'Just right');
  await fill(page, 'Your answer (optional)', 'Spreadsheets');
  await expectAccessible(page);
  await screenshot(page, 'survey');
  await tap(page, 'Send answers');
  await see(page, 'Thank you for answering', '+5 points');
  await tap(page, 'Back');
  await see(page, /^Answered$/);

  await tap(desk, /Winter training/);
  await see(desk, '1 · 100%', 'Priya Nair', 'Spreadsheets');
  await screenshot(desk, 'survey-results-desk');

  await desk.goto(`${await company.listen()}/admin/blog`);
  await tap(desk, 'New blog post');
  await fill(desk, 'Title', 'Spring courses');
  await fill(desk, 'Text', 'Three new ones.');
  await tap(desk, 'Publish');
  await tap(desk, /Spring courses/);
  await fill(desk, 'Text', 'Four new ones.');
  await tap(desk, 'Save');
  await onScreen(desk, 'Blog posts');

  await openTab(page, 'Blog');
  await tap(page, /Spring courses/);
  await onScreen(page, 'Blog');
  await see(page, 'Four new ones.', 'Amira Haddad');
});

test('a document is uploaded, shared with one peer, downloaded and deleted', async () => {
  const [owner, peer] = [await hire(), await hire({ name: 'Tomás Ferreira' })];
  const page = await openApp(company, { as: owner, path: '/community?tab=documents' });
  await attach(page, 'Upload a file', 'huge.bin', Buffer.alloc(20 * 1024 * 1024 + 1));
  await see(page, 'Choose a file of at most 20 MB.');
  await attach(page, 'Upload a file', 'notes.txt', Buffer.from('Call notes'));
  await fill(page, 'Name', 'Checklist');
  await tap(page, 'People');
  await choose(page, 'checkbox', 'Tomás Ferreira');
  await tap(page, 'Done');
  await screenshot(page, 'document-share');
  await tap(page, 'Save');
  await see(page, 'Shared with 1 person');
  await expectAccessible(page);
  await screenshot(page, 'documents');

  const theirs = await openApp(company, { as: peer, path: '/documents' });
  const download = theirs.waitForEvent('download');
  await tap(theirs, /Checklist\.txt/);
  expect(await readFile(await (await download).path(), 'utf8')).toBe('Call notes');

  await tap(page, 'Edit Checklist.txt');
  await tap(page, 'Delete document');
  await tap(page, 'Delete');
  await see(page, 'No documents yet');
  await foreground(theirs);
  await gone(theirs, 'Checklist.txt');
});
