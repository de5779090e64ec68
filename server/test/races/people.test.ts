import { expect, test } from 'vitest';
import { fileForm } from '../support/client';
import { startCompany } from '../support/company';

const company = await startCompany();
const { admin, hire } = company;
const ROUNDS = 10;

const succeeded = async (...requests) =>
  (await Promise.all(requests)).filter(({ status }) => status === 200).length;

test('simultaneous registrations make one user, and one new department', async () => {
  const tabs = [
    await company.signIn('eager@example.com'),
    await company.signIn('eager@example.com'),
  ];
  const users = await Promise.all(
    Array.from({ length: 20 }, (_, n) =>
      tabs[n % 2].post('/users', { name: 'Eager', department: `Desk ${n}`, jobRole: 'Agent' }),
    ),
  );
  expect(new Set(users.map(user => user.id)).size).toBe(1);
  expect((await admin.get('/users?q=eager')).items).toHaveLength(1);
  expect(
    (await admin.get('/lists')).departments.values.filter(name => /Desk/.test(name)),
  ).toHaveLength(1);
});

test('two changes that would only loop together: one is refused', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [a, b] = [await hire({ role: 'manager' }), await hire({ role: 'manager' })];
    const report = (person, manager) =>
      admin.tries.patch(`/users/${person.id}`, { managerId: manager.id });
    expect(await succeeded(report(a, b), report(b, a))).toBe(1);
  }
});

test('a registration during an import of the same person leaves one user', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const person = await company.signIn(`both${round}@example.com`);
    const { id } = await admin.post(
      '/imports/people',
      fileForm('p.csv', `name,email\nFrom File,${person.email}`),
    );
    await Promise.all([
      admin.post(`/imports/${id}/commit`),
      admin.post(`/imports/${id}/commit`),
      person.post('/users', { name: 'Typed', department: 'Sales', jobRole: 'Agent' }),
    ]);
    expect((await admin.get(`/users?q=both${round}`)).items).toMatchObject([
      { name: 'From File', registered: true },
    ]);
  }
});

test('a sign-in during a deactivation does not come back with the person', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { id, email } = await hire();
    const [{ body }] = await Promise.all([
      company.anonymous.tries.post('/demo/session', { email }),
      admin.patch(`/users/${id}`, { active: false }),
    ]);
    await admin.patch(`/users/${id}`, { active: true });
    const headers = { authorization: `Bearer ${body.token}` };
    expect((await company.anonymous.tries.get('/me', undefined, headers)).status).toBe(401);
  }
});

test('the last two admins cannot both step down', async () => {
  let remaining = admin;
  for (let round = 0; round < ROUNDS; round++) {
    const pair = [remaining, await hire({ role: 'admin' })];
    const answers = await Promise.all(
      pair.map((one, n) =>
        one.tries.patch(`/users/${one.id}`, n ? { role: 'learner' } : { active: false }),
      ),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
    remaining = pair[answers.findIndex(answer => answer.status === 409)];
  }
});
