import { DAY, HOUR, shift } from '@learning/core/rules/time';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { notifications } from '../../src/modules/notifications/tables';
import { fileForm } from '../support/client';
import { START, startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';

const company = await startCompany();
const { admin, hire } = company;
const FORM = { name: 'New Person', department: 'Customer Care', jobRole: 'Support agent' };

const names = async (client, path) => (await client.get(path)).items.map(item => item.name);
const change = (person, body, by = admin) => by.tries.patch(`/users/${person.id}`, body);
const noticesOf = async ({ id }) =>
  (
    await company.services.database.db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, id))
  ).map(notice => notice.title);
const decide = async (approver, { id }) =>
  (await approver.tries.post(`/enrollments/${id}/decision`, { step: 1, decision: 'approve' }))
    .status;

describe('registration', () => {
  test('makes one learner with no points, and tells the manager once', async () => {
    const manager = await hire({ role: 'manager' });
    const person = await company.signIn('new@example.com');
    expect((await person.tries.get('/people')).status).toBe(403);
    const user = await person.post('/users', {
      ...FORM,
      department: ' customer  CARE',
      managerId: manager.id,
      role: 'admin',
    });
    expect(user).toMatchObject({
      role: 'learner',
      points: 0,
      department: 'Customer Care',
      managerId: manager.id,
    });
    expect(await person.post('/users', { ...FORM, name: 'Other', managerId: null })).toEqual(user);
    expect(await noticesOf(manager)).toEqual(['New Person joined your team']);
  });

  test('refuses blanks and managers who cannot manage, and keeps nothing of the attempt', async () => {
    const [learner, gone] = [await hire(), await hire({ role: 'manager' })];
    await change(gone, { active: false });
    const person = await company.signIn('picky@example.com');
    expect((await person.tries.post('/users', { ...FORM, name: ' ' })).body.fields).toEqual({
      name: 'Enter your full name.',
    });
    for (const { id } of [learner, gone]) {
      const { body } = await person.tries.post('/users', {
        ...FORM,
        department: 'Nowhere',
        managerId: id,
      });
      expect(body.fields).toEqual({ managerId: 'Choose an active manager or admin.' });
    }
    expect((await person.get('/lists')).departments.values).not.toContain('Nowhere');
    expect((await person.get('/managers')).items.map(item => item.id)).not.toContain(gone.id);
  });

  test('the picker finds managers in any case, accent and script, and by department', async () => {
    for (const name of ["Séan O'Brien-Łukas", '王小明', 'Ольга Ёлкина']) {
      await hire({ role: 'manager', name, department: 'Légal' });
    }
    await hire({ name: 'Sean Learner' });
    const person = await company.signIn('seeker@example.com');
    const find = q => names(person, `/managers?q=${encodeURIComponent(q)}`);
    for (const q of ['SEAN', 'lukas se', 'obrien', 'brien', 'o’bri', 'sean legal']) {
      expect(await find(q)).toEqual(["Séan O'Brien-Łukas"]);
    }
    expect(await find('小明')).toEqual(['王小明']);
    expect(await find('елкина')).toEqual(['Ольга Ёлкина']);
    expect(await find("%' & !\\")).toEqual([]);

    const first = await person.get('/managers?q=legal&limit=2');
    expect(Object.keys(first.items[0])).toEqual(['id', 'name', 'department', 'jobRole']);
    const rest = await names(person, `/managers?q=legal&limit=2&cursor=${first.nextCursor}`);
    expect([...first.items.map(item => item.name), ...rest]).toEqual(await find('legal'));
  });
});

describe('a person', () => {
  test('changes their own preferences and nothing else', async () => {
    const [person, other] = [await hire(), await hire({ role: 'manager' })];
    const own = { name: 'Renamed Self', timeZone: 'Asia/Kolkata', wantsMail: false };
    expect((await change(person, own, person)).body).toMatchObject(own);
    expect(await names(other, '/people?q=renamed')).toEqual(['Renamed Self']);
    expect((await change(person, { timeZone: 'Mars/Olympus' }, person)).status).toBe(400);
    for (const body of [
      { role: 'admin' },
      { managerId: other.id },
      { active: false },
      { department: 'X' },
    ]) {
      expect((await change(person, body, person)).status).toBe(403);
    }
    expect((await change(person, { name: 'X' }, other)).status).toBe(403);
    expect((await other.tries.get(`/users/${person.id}`)).status).toBe(404);
    expect((await person.tries.delete(`/users/${person.id}`)).status).toBe(404);
  });

  test('sets, replaces and removes a photo', async () => {
    const person = await hire();
    const png = await sharp({ create: { width: 900, height: 900, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const first = await person.put('/me/photo', fileForm('me.png', png));
    expect((await sharp(await company.anonymous.get(first.avatarUrl)).metadata()).width).toBe(512);
    expect((await person.tries.put('/me/photo', fileForm('me.png', 'not a picture'))).status).toBe(
      400,
    );
    expect((await person.get('/me')).avatarUrl).toBe(first.avatarUrl);
    await person.put('/me/photo', fileForm('me.png', png));
    expect((await company.anonymous.tries.get(first.avatarUrl)).status).toBe(404);
    expect((await person.delete('/me/photo')).avatarUrl).toBeNull();
  });
});

describe('reporting lines', () => {
  test('a manager sees their team, and "Not my report" hands a person and their request to the admins', async () => {
    const head = await hire({ role: 'manager' });
    const lead = await hire({ role: 'manager', manager: head, name: 'Lead' });
    const report = await hire({ manager: lead, name: 'Stray' });
    const request = await enroll(report, await givenCourse(company, { requiresApproval: true }));
    expect(await names(head, '/team')).toEqual(['Lead']);
    expect(await names(head, '/team?indirect=true')).toEqual(['Lead', 'Stray']);
    expect((await head.tries.post(`/team/${report.id}/not-my-report`)).status).toBe(404);

    await lead.post(`/team/${report.id}/not-my-report`);
    expect(await names(lead, '/team')).toEqual([]);
    expect(await names(admin, '/users?withoutManager=true&q=stray')).toEqual(['Stray']);
    expect(await noticesOf(admin)).toContain('Stray needs a manager');
    expect(await decide(lead, request)).toBeGreaterThanOrEqual(400);
    expect(await decide(admin, request)).toBe(200);
  });

  test('a new manager is told and gets the open request; self and loops are refused', async () => {
    const top = await hire({ role: 'manager' });
    const middle = await hire({ role: 'manager', manager: top });
    const low = await hire({ role: 'manager', manager: middle, name: 'Mover' });
    expect((await change(top, { managerId: top.id })).body.message).toMatch(/own manager/);
    expect((await change(top, { managerId: low.id })).body.message).toMatch(/loop/);

    const request = await enroll(low, await givenCourse(company, { requiresApproval: true }));
    await change(low, { managerId: top.id });
    expect(await noticesOf(top)).toContain('Mover joined your team');
    expect(await decide(middle, request)).toBeGreaterThanOrEqual(400);
    expect(await decide(top, request)).toBe(200);
  });

  test('deactivating ends access, frees seats, moves approvals and keeps history', async () => {
    const leaver = await hire({ role: 'manager' });
    const report = await hire({ manager: leaver, name: 'Orphan' });
    const request = await enroll(report, await givenCourse(company, { requiresApproval: true }));
    const history = await enroll(leaver, await givenCourse(company));
    const startAt = shift(START, DAY);
    const session = await admin.post('/sessions', {
      title: 'Lab',
      type: 'in_person',
      startAt,
      endAt: shift(startAt, HOUR),
      capacity: 1,
      bookingRequired: true,
    });
    await leaver.post(`/sessions/${session.id}/booking`);
    expect((await report.post(`/sessions/${session.id}/booking`)).status).toBe('waitlisted');
    const feed = new URL((await leaver.post('/calendar/feed')).url).pathname;
    expect((await company.anonymous.tries.get(feed)).status).toBe(200);

    await change(leaver, { active: false });
    expect(
      (await company.anonymous.tries.post('/demo/session', { email: leaver.email })).body.code,
    ).toBe('deactivated');
    expect((await report.get(`/sessions/${session.id}/booking`)).status).toBe('booked');
    expect(await names(admin, '/users?withoutManager=true&q=orphan')).toEqual(['Orphan']);
    expect(await decide(admin, request)).toBe(200);

    await change(leaver, { active: true });
    expect((await leaver.tries.get('/me')).status).toBe(401);
    expect((await company.anonymous.tries.get(feed)).status).toBe(404);
    const back = await company.signIn(leaver.email);
    expect((await back.get(`/enrollments/${history.id}`)).status).toBe('active');
    expect(await names(back, '/team')).toEqual(['Orphan']);
  });

  test("a demoted manager's reports need a manager until the role comes back", async () => {
    const manager = await hire({ role: 'manager' });
    await hire({ manager, name: 'Adrift' });
    await change(manager, { role: 'learner' });
    expect((await admin.get('/users?withoutManager=true&q=adrift')).items).toMatchObject([
      { managerName: null },
    ]);
    await change(manager, { role: 'manager' });
    expect(await names(admin, '/users?withoutManager=true&q=adrift')).toEqual([]);
  });

  test('the last active admin stays one', async () => {
    const second = await hire({ role: 'admin' });
    expect((await change(second, { active: false })).status).toBe(200);
    for (const body of [{ role: 'manager' }, { active: false }]) {
      expect((await change(admin, body)).body.code).toBe('last_admin');
    }
    expect((await change(admin, { role: 'admin', active: true })).status).toBe(200);
  });

  test('an admin filters people, and the counts agree with the lists', async () => {
    await hire({ name: 'Filter Me', department: 'Audit', jobRole: 'Auditor', role: 'manager' });
    expect(
      await names(admin, '/users?department=Audit&jobRole=Auditor&role=manager&status=active'),
    ).toEqual(['Filter Me']);
    expect(await names(admin, '/users?department=Audit&status=deactivated')).toEqual([]);
    const size = async query => (await names(admin, `/users?limit=200&${query}`)).length;
    expect(await admin.get('/user-counts')).toEqual({
      active: await size('status=active'),
      unregistered: 0,
      withoutManager: await size('withoutManager=true'),
    });
  });
});

describe('lists', () => {
  test('a rename or merge reaches people, courses and both searches', async () => {
    const person = await hire({ name: 'Listed', department: 'Shiping', jobRole: 'Packer' });
    const course = await givenCourse(company, {
      title: 'Boxes',
      targetRoles: ['packer', 'Loader'],
      kpiTags: ['Sped'],
    });
    await admin.post('/lists/departments/rename', { from: 'Shiping', to: 'Dispatch' });
    await admin.post('/lists/kpiTags/rename', { from: 'Sped', to: 'Velocity' });
    const merge = { from: 'Packer', to: 'loader' };
    expect((await admin.tries.post('/lists/jobRoles/rename', merge)).status).toBe(409);
    const { items } = await admin.post('/lists/jobRoles/rename', { ...merge, merge: true });

    expect(items.filter(item => /Packer|Loader/.test(item.name))).toEqual([
      { name: 'Loader', people: 1, courses: 1 },
    ]);
    expect(await person.get('/me')).toMatchObject({ department: 'Dispatch', jobRole: 'Loader' });
    expect(await admin.get(`/courses/${course.id}`)).toMatchObject({
      targetRoles: ['Loader'],
      kpiTags: ['Velocity'],
    });
    expect(await names(person, '/people?q=dispatch')).toEqual(['Listed']);
    expect((await person.get('/courses?q=velocity')).items).toHaveLength(1);
    expect((await admin.tries.delete('/lists/jobRoles/values?name=Loader')).body.code).toBe(
      'in_use',
    );
  });

  test('a closed list takes new values from its own route only', async () => {
    await admin.patch('/lists/departments', { closed: true });
    const person = await company.signIn('closed@example.com');
    const form = { ...FORM, department: 'skunkworks' };
    expect((await person.tries.post('/users', form)).body.fields.department).toMatch(/closed/);
    await admin.post('/lists/departments/values', { name: 'Skunkworks' });
    expect(
      (await admin.tries.post('/lists/departments/values', { name: 'SKUNKWORKS' })).status,
    ).toBe(409);
    expect((await person.post('/users', form)).department).toBe('Skunkworks');
    expect((await admin.tries.get('/lists/constructor')).status).toBe(404);
  });
});
