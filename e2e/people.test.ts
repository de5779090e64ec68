import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../server/test/support/client';
import {
  button,
  expectAccessible,
  field,
  fill,
  gone,
  onScreen,
  openApp,
  openFromMenu,
  pick,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const { admin, hire } = company;
const maya = await hire({
  role: 'manager',
  name: 'Maya Okafor',
  jobRole: 'Team lead',
  manager: admin,
});
const ines = await hire({
  role: 'manager',
  name: 'Inês Araújo',
  department: 'Sales',
  manager: admin,
});

const dialog = page => page.getByRole('dialog').last();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const find = async q => (await admin.get(`/users?q=${q}`)).items[0];

async function signInAs(email) {
  const page = await openApp(company);
  await tap(page, 'Sign in with company account');
  await fill(page, 'Or a new work email', email);
  await tap(page, 'Continue');
  await see(page, 'Signed in with your work account', email);
  return page;
}

async function upload(page, label, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('check 1: a new account signs in and registers, and Home shows "No courses yet" and 0 points', async () => {
  const page = await signInAs('jonas.berg@example.com');
  await tap(page, 'Finish registration');
  await see(page, 'Enter your full name.', 'Choose your department.', 'Choose your manager');

  await fill(page, 'Full name', 'Jonas Berg');
  await pick(page, 'Department', 'Customer Care');
  await tap(page, 'Manager');
  await dialog(page).getByRole('searchbox').fill('ARAUJO');
  await gone(page, 'Maya Okafor');
  await see(page, 'Inês Araújo');
  await dialog(page).getByRole('searchbox').fill('maya');
  await dialog(page).getByRole('radio', { name: 'Maya Okafor' }).click();

  await page.reload();
  await expect(field(page, 'Full name')).toHaveValue('Jonas Berg');
  await expect(button(page, 'Manager: Maya Okafor')).toBeVisible();
  await pick(page, 'Job role', 'Support agent');
  await expectAccessible(page);
  await screenshot(page, 'registration');

  await setOnline(page, false);
  await tap(page, 'Finish registration');
  await see(page, "You're offline");
  await setOnline(page, true);
  await tap(page, 'Finish registration');
  await onScreen(page, 'Home');
  await see(page, 'No courses yet');
  await expect(button(page, '0 Points')).toBeVisible();
  expect(await find('jonas')).toMatchObject({ role: 'learner', managerId: maya.id, points: 0 });
});

test('an imported person completes the locked form without a manager, then keeps their profile', async () => {
  const { id } = await admin.post(
    '/imports/people',
    fileForm('p.csv', 'name,email,department\nNoor Aziz,noor@example.com,Sales'),
  );
  await admin.post(`/imports/${id}/commit`);
  const page = await signInAs('noor@example.com');
  await expect(field(page, 'Full name')).toHaveValue('Noor Aziz');
  await expect(button(page, 'Department: Sales')).toBeDisabled();
  await tap(page, 'Job role');
  await dialog(page).getByRole('searchbox').fill('Buyer');
  await tap(page, 'Add “Buyer”');
  await pick(page, 'Manager', "My manager isn't listed");
  await screenshot(page, 'registration-imported');
  await tap(page, 'Finish registration');
  await gone(page, 'Set up your profile');

  await openFromMenu(page, 'Noor Aziz, profile');
  await see(page, 'No manager yet', 'Buyer', "can't be deleted");
  const photo = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  await upload(page, 'Add a photo', 'me.png', await photo.png().toBuffer());
  await expect(page.getByRole('main').locator('img[src*="/api/files/"]').last()).toBeVisible();
  await screenshot(page, 'profile');
  await tap(page, /^Time zone/);
  await dialog(page).getByRole('searchbox').fill('kolkata');
  await dialog(page).getByRole('radio', { name: 'Asia/Kolkata' }).click();
  await page.getByRole('switch', { name: 'Email me too' }).click();
  await tap(page, 'Save changes');
  await see(page, /^Saved$/);
  await expectAccessible(page);
  await screenshot(page, 'profile-saved');
  expect(await admin.get(`/users/${(await find('noor')).id}`)).toMatchObject({
    timeZone: 'Asia/Kolkata',
    wantsMail: false,
    deviceCount: 1,
  });
});

test('a manager answers "Not my report"; an admin places, promotes and deactivates the person', async () => {
  await hire({ name: 'Priya Nair', manager: maya });
  const stray = await hire({ name: 'Tomás Ferreira', manager: maya });
  const team = await openApp(company, { as: maya, path: '/team' });
  await see(team, 'Priya Nair');
  await expectAccessible(team);
  await screenshot(team, 'team');
  await tap(team, 'Not my report: Tomás Ferreira');
  await tap(dialog(team), 'Remove');
  await see(team, 'is no longer in your team');
  await expect(button(team, 'Not my report: Tomás Ferreira')).toBeHidden();

  const page = await openApp(company, { as: admin, path: '/admin/people', desk: true });
  await see(page, 'Priya Nair');
  await expectAccessible(page);
  await screenshot(page, 'people-desk');
  await openTab(page, 'Without a manager');
  await tap(page, 'Set manager of Tomás Ferreira');
  await dialog(page).getByRole('radio', { name: 'Inês Araújo' }).click();
  await expect(button(page, 'Set manager of Tomás Ferreira')).toBeHidden();
  await see(page, 'now reports to Inês Araújo');

  await openTab(page, 'Everyone');
  await page.getByRole('searchbox').fill('tomas');
  await gone(page, 'Priya Nair');
  await tap(page, /^Tomás Ferreira,/);
  await expect(button(page, 'Manager: Inês Araújo')).toBeVisible();
  await pick(page, 'Department', 'Sales');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await tap(page, 'Save changes');
  await see(page, /^Saved$/);
  await expectAccessible(page);
  await screenshot(page, 'person-desk');
  await tap(page, 'Deactivate');
  await tap(dialog(page), 'Deactivate');
  await expect(button(page, 'Reactivate')).toBeVisible();
  await tap(page, 'Back');
  await onScreen(page, 'People');
  await see(page, 'Deactivated');
  expect(await admin.get(`/users/${stray.id}`)).toMatchObject({
    role: 'manager',
    department: 'Sales',
    managerId: ines.id,
    active: false,
  });
});

test('an admin imports a file after correcting a column, exports, and merges a department', async () => {
  const page = await openApp(company, { as: admin, path: '/admin/people' });
  await see(page, 'Maya Okafor');
  await screenshot(page, 'people');
  await tap(page, 'Import');
  await see(page, 'Choose your staff list');
  await screenshot(page, 'import-file');
  const rows = [
    'Name;Email;Unit;Job title;Manager',
    'Elif Kaya;elif@example.com;Sails;Buyer;omar@example.com',
    'Omar Said;omar@example.com;Sails;Team lead;',
    `;${ines.email};;Head of sales;`,
    'Outsider;out@example.org;Sales;;',
  ];
  await upload(page, 'Choose file', 'staff.csv', rows.join('\n'));
  await pick(page, 'Department', 'Unit');
  await screenshot(page, 'import-columns');
  await tap(page, 'Preview');
  await see(page, 'Row 5', 'is not in a company domain');
  await tap(page, 'To change: 1');
  await see(page, 'Job role: from Support agent to Head of sales');
  await tap(page, 'To add: 2');
  await see(page, 'Becomes a manager');
  await expectAccessible(page);
  await screenshot(page, 'import-preview');
  expect(await find('elif')).toBeUndefined();
  await tap(page, 'Import 3 people');
  await see(page, 'Import finished');
  await screenshot(page, 'import-done');

  await tap(page, 'See people');
  await pick(page, 'Department', 'Sails');
  await gone(page, 'Maya Okafor');
  const download = page.waitForEvent('download');
  await tap(page, 'Export');
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported.split('\r\n').slice(1)).toEqual([
    'Elif Kaya,elif@example.com,Sails,Buyer,omar@example.com,learner,unregistered',
    'Omar Said,omar@example.com,Sails,Team lead,,manager,unregistered',
  ]);

  await page.goto(new URL('/admin/lists', page.url()).href);
  await tap(page, 'Edit Sails');
  await pick(page, 'Or merge into', 'Sales');
  await see(page, 'Sales takes its 2 people');
  await screenshot(page, 'lists-merge');
  await tap(page, 'Merge');
  await see(page, 'Merged into Sales');
  await page.getByRole('switch', { name: 'Close this list' }).click();
  await expect(page.getByRole('switch', { name: 'Close this list' })).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'lists');
  expect((await find('elif')).department).toBe('Sales');
});
