import { DAY, HOUR } from '@learning/core/rules/time';
import { describe, expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';
import {
  ADMIN,
  approve,
  dayFrom,
  DIRECTOR,
  givenTeam,
  inboxOf,
  MANAGER,
  named,
  noticesOf,
  reject,
} from './given';

const company = await startCompany();
const { admin } = company;
const holderOf = async (person, { id }) => (await person.get(`/enrollments/${id}`)).ahead[0].holder;
const delegate = (from, to, first, last, more = {}) =>
  from.tries.post('/delegations', {
    delegateId: to.id,
    startsOn: dayFrom(company, first),
    endsOn: dayFrom(company, last),
    ...more,
  });

describe('deciding', () => {
  test('the four kinds of step pass in order, each telling its approver and the learner', async () => {
    const coach = await company.hire({ name: 'Noor Coach' });
    const { learner, manager, director, course } = await givenTeam(company, [
      MANAGER,
      DIRECTOR,
      named(coach),
      ADMIN,
    ]);
    const request = await enroll(learner, course);
    const approvers = [manager, director, coach, admin];
    for (const [index, approver] of approvers.entries()) {
      for (const person of approvers) {
        expect((await inboxOf(person)).includes(request.id)).toBe(person === approver);
      }
      expect((await noticesOf(company, approver)).at(-1)).toMatchObject({
        link: `app://approval/${request.id}`,
        mail: true,
      });
      const { body } = await approve(approver, request, index + 1, `Fine ${index}`);
      expect(body.status).toBe(index === 3 ? 'active' : 'pending_approval');
    }
    const done = await learner.get(`/enrollments/${request.id}`);
    expect(done.decidedBy).toBe(admin.id);
    expect(done.log.map(entry => [entry.by.id, entry.comment])).toEqual(
      approvers.map((a, i) => [a.id, `Fine ${i}`]),
    );
    expect(await noticesOf(company, learner)).toHaveLength(4);
  });

  test('bad decisions are refused with a clear message and change nothing', async () => {
    const { learner, manager, director, course } = await givenTeam(company, [MANAGER, MANAGER]);
    const stranger = await company.hire({ role: 'manager' });
    const request = await enroll(learner, course);
    const before = await learner.get(`/enrollments/${request.id}`);
    for (const reason of [undefined, null, '', ' \n', '\u200b', 'x'.repeat(1001)]) {
      expect(await reject(manager, request, reason)).toMatchObject({
        status: 400,
        body: { fields: { reason: expect.any(String) } },
      });
    }
    expect((await approve(manager, request, 2)).body.code).toBe('wrong_step');
    expect((await approve(learner, request)).body.code).toBe('own_nomination');
    for (const person of [stranger, director, admin]) {
      expect(await approve(person, request)).toMatchObject({
        status: 403,
        body: { code: 'not_approver' },
      });
    }
    expect((await approve(manager, course)).status).toBe(404);
    expect((await stranger.tries.get(`/approvals/${request.id}`)).status).toBe(404);
    expect(await learner.get(`/enrollments/${request.id}`)).toEqual(before);

    await approve(manager, request);
    expect((await approve(manager, request)).body.message).toBe(
      'Maya Okafor already approved this.',
    );
    expect((await learner.get(`/enrollments/${request.id}`)).step).toBe(2);
  });

  test('many are decided at once, with a result for each and one notice for the next approver', async () => {
    const { learner, manager, director, course } = await givenTeam(company, [MANAGER, DIRECTOR]);
    const requests = [await enroll(learner, course)];
    for (const name of ['Zoë Ax', 'Bo', 'Cy', 'Di']) {
      requests.push(await enroll(await company.hire({ manager, name }), course));
    }
    expect(await inboxOf(manager)).toEqual(requests.map(({ id }) => id));
    expect(await inboxOf(manager, 'q=ZOE')).toEqual([requests[1].id]);
    expect(await inboxOf(manager, 'q=difficult')).toHaveLength(5);
    expect(await inboxOf(manager, 'q=%25')).toEqual([]);
    expect(await inboxOf(manager, `courseId=${learner.id}`)).toEqual([]);
    const first = await manager.get('/approvals?limit=3');
    expect(await inboxOf(manager, `cursor=${first.nextCursor}`)).toEqual(
      requests.slice(3).map(({ id }) => id),
    );

    await learner.post(`/enrollments/${requests[0].id}/withdraw`);
    const { items } = await manager.post('/approvals/decisions', {
      decision: 'approve',
      items: requests.map(({ id }) => ({ id, step: 1 })),
    });
    expect(items.map(item => item.message)).toEqual([
      'This nomination was withdrawn.',
      ...Array(4).fill('Approved'),
    ]);
    expect(await noticesOf(company, director, 'approval_requested')).toMatchObject([
      { title: '4 nominations need your decision' },
    ]);
    expect(await manager.get('/approvals/summary')).toEqual({
      pending: 0,
      approved: 4,
      rejected: 0,
    });
    expect(
      (await manager.get('/approvals/decided?newestFirst=true')).items.map(
        item => item.learner.name,
      ),
    ).toEqual(['Di', 'Cy', 'Bo', 'Zoë Ax']);
    expect((await manager.get('/approvals/courses?among=decided')).items).toMatchObject([
      { id: course.id },
    ]);
  });

  test('the approver sees load, earlier tries and teammates; the learner sees no teammates', async () => {
    const { learner, manager, course } = await givenTeam(company);
    const mate = await company.hire({ manager });
    await approve(manager, await enroll(mate, course));
    await enroll(learner, await givenCourse(company, { title: 'Other' }));
    await reject(manager, await enroll(learner, course), 'Later');
    company.clock.advance(7 * DAY);
    const { id } = await learner.post('/enrollments', { courseId: course.id, note: 'Now?' });
    expect(await manager.get(`/approvals/${id}`)).toMatchObject({
      note: 'Now?',
      load: [{ title: 'Other' }],
      earlierTries: [{ rejectReason: 'Later' }],
      teammates: [{ id: mate.id }],
    });
    expect((await learner.get(`/approvals/${id}`)).teammates).toEqual([]);
  });
});

describe('who holds a step', () => {
  test('it follows a change of manager, a demotion, a deactivation and "Not my report"', async () => {
    const { learner, manager, director, course } = await givenTeam(company);
    const request = await enroll(learner, course);
    await admin.patch(`/users/${learner.id}`, { managerId: director.id });
    expect(await inboxOf(director)).toEqual([request.id]);
    expect(await noticesOf(company, director, 'approval_requested')).toHaveLength(1);
    expect((await approve(manager, request)).status).toBe(403);

    for (const [away, back] of [
      [{ role: 'learner' }, { role: 'manager' }],
      [{ active: false }, { active: true }],
    ]) {
      await admin.patch(`/users/${director.id}`, away);
      expect(await holderOf(learner, request)).toMatchObject({
        approver: null,
        note: expect.stringContaining('admins'),
      });
      expect(await inboxOf(admin)).toContain(request.id);
      await admin.patch(`/users/${director.id}`, back);
      expect((await holderOf(learner, request)).approver.id).toBe(director.id);
    }
    await admin.patch(`/users/${learner.id}`, { managerId: manager.id });
    await manager.post(`/team/${learner.id}/not-my-report`);
    expect(await inboxOf(admin)).toContain(request.id);
    await admin.patch(`/users/${learner.id}`, { active: false });
    expect((await admin.get(`/enrollments/${request.id}`)).status).toBe('withdrawn');
  });

  test("the only admin's own request waits and says why, until there is a second admin", async () => {
    const request = await enroll(admin, await givenCourse(company, { steps: [ADMIN] }));
    const helper = await company.hire();
    const { body: delegation } = await delegate(admin, helper, 0, 1);
    expect(await holderOf(admin, request)).toMatchObject({
      canBeDecided: false,
      note: expect.stringContaining('no other admin'),
    });
    expect((await approve(admin, request)).status).toBe(403);
    expect((await approve(helper, request)).status).toBe(403);
    await admin.delete(`/delegations/${delegation.id}`);

    const second = await company.hire();
    await admin.patch(`/users/${second.id}`, { role: 'admin' });
    await company.runTimedWork();
    expect(
      (await noticesOf(company, second, 'approval_requested')).map(notice => notice.link),
    ).toEqual([`app://approval/${request.id}`]);
    expect((await approve(second, request)).body.status).toBe('active');
  });

  test('a delegation begins and ends with its days, with no job having run', async () => {
    const { learner, manager, course } = await givenTeam(company);
    const [cover, further] = [await company.hire(), await company.hire()];
    const request = await enroll(learner, course);
    await delegate(manager, cover, 1, 2);
    await delegate(admin, further, 2, 2, { approverId: cover.id });
    const holding = () =>
      Promise.all([manager, cover, further].map(async p => (await inboxOf(p)).length));
    expect(await holding()).toEqual([1, 0, 0]);
    company.clock.set(`${dayFrom(company, 1)}T00:00:00Z`);
    expect(await holding()).toEqual([1, 1, 0]);
    await company.runTimedWork();
    await company.runTimedWork();
    expect(
      (await noticesOf(company, cover)).filter(n => n.title === 'You now decide for Maya Okafor'),
    ).toHaveLength(1);
    company.clock.advance(2 * DAY - 1);
    expect(await holding()).toEqual([1, 1, 1]);
    expect((await holderOf(learner, request)).delegate.id).toBe(further.id);
    company.clock.advance(1);
    expect(await holding()).toEqual([1, 0, 0]);
  });

  test('a delegate decides for the approver, but never their own request', async () => {
    const { learner, manager, course } = await givenTeam(company);
    const [own, other] = [
      await enroll(learner, course),
      await enroll(await company.hire({ manager }), course),
    ];
    await delegate(manager, learner, 0, 3);
    expect(await inboxOf(learner)).toEqual([other.id]);
    expect((await approve(learner, own)).status).toBe(403);
    expect((await approve(learner, other)).body.log).toMatchObject([
      { by: { id: learner.id }, onBehalfOf: { id: manager.id } },
    ]);
    expect((await reject(manager, other, 'No')).body.message).toBe(
      'Jonas Berg already approved this.',
    );
  });

  test('a delegation to oneself, in a circle, overlapping, past or for someone else is refused', async () => {
    const [a, b, c] = [await company.hire(), await company.hire(), await company.hire()];
    const { body: first } = await delegate(a, b, 1, 5);
    await delegate(b, c, 4, 8);
    expect((await delegate(c, c, 1, 2)).body.fields.delegateId).toMatch(/themselves/);
    expect((await delegate(c, a, 5, 9)).body.fields.delegateId).toMatch(/circle/);
    expect((await delegate(a, c, 5, 6)).body.fields.startsOn).toMatch(/overlap/);
    expect((await delegate(c, a, -3, -1)).body.fields.endsOn).toMatch(/passed/);
    expect((await delegate(c, a, 3, 2)).body.fields.endsOn).toMatch(/before/);
    expect((await delegate(c, a, 20, 21, { approverId: b.id })).status).toBe(403);
    expect((await c.tries.delete(`/delegations/${first.id}`)).status).toBe(404);
    expect((await delegate(c, a, 6, 9)).status).toBe(200);
    expect((await c.get('/delegations')).items).toHaveLength(2);
  });
});

describe('keeping it moving', () => {
  test('the approver is reminded once after 3 days; after 7 the admins are told and may decide', async () => {
    const { learner, manager, course } = await givenTeam(company);
    const request = await enroll(learner, course);
    const countAfter = async (ms, person, kind) => {
      company.clock.advance(ms);
      await company.runTimedWork();
      return (await noticesOf(company, person, kind)).filter(n => n.link.endsWith(request.id))
        .length;
    };
    expect(await countAfter(3 * DAY - 1, manager, 'approval_reminder')).toBe(0);
    expect(await countAfter(1, manager, 'approval_reminder')).toBe(1);
    expect(await countAfter(4 * DAY - 1, manager, 'approval_reminder')).toBe(1);
    expect((await approve(admin, request)).status).toBe(403);
    expect(await countAfter(1, admin, 'approval_escalated')).toBe(1);
    expect(await countAfter(30 * DAY, admin, 'approval_escalated')).toBe(1);
    expect((await learner.get(`/enrollments/${request.id}`)).status).toBe('pending_approval');
    expect((await approve(admin, request)).body.status).toBe('active');
  });

  test('admins set the periods, see holders, reassign and export the log', async () => {
    const { learner, manager, director, course } = await givenTeam(company);
    const request = await enroll(learner, course);
    expect(
      (await admin.tries.put('/approvals/periods', { remindAfterDays: 3, escalateAfterDays: 2 }))
        .status,
    ).toBe(400);
    await admin.put('/approvals/periods', { remindAfterDays: 1, escalateAfterDays: 2 });
    company.clock.advance(2 * DAY);
    expect((await admin.get(`/approvals/open?holder=${manager.id}`)).items).toMatchObject([
      { id: request.id, escalated: true },
    ]);
    expect((await admin.get('/approvals/overview')).holders).toContainEqual(
      expect.objectContaining({ approver: { id: manager.id, name: manager.name }, count: 1 }),
    );

    const reassign = (by, to) =>
      by.tries.post(`/enrollments/${request.id}/reassign`, {
        step: 1,
        approverId: to.id,
        reason: '=Away',
      });
    expect((await reassign(manager, director)).status).toBe(403);
    expect((await reassign(admin, learner)).status).toBe(400);
    const from = company.clock.now();
    expect((await reassign(admin, director)).body.escalated).toBe(false);
    await company.runTimedWork();
    expect([await inboxOf(manager), await inboxOf(director)]).toEqual([[], [request.id]]);
    company.clock.advance(HOUR);
    await reject(director, request, 'No budget');

    const lines = String(await admin.get(`/approvals/log.csv?from=${from}`))
      .split('\r\n')
      .filter(line => line.includes(request.id));
    expect(lines).toHaveLength(2);
    expect(lines[0]).toContain(`Amira Haddad,Maya Okafor,Ruth Lindqvist,"'=Away"`);
    expect(lines[1]).toContain('Ruth Lindqvist,,,No budget,60');
  });
});

describe('editing a workflow', () => {
  test('open requests keep their steps until restarted', async () => {
    const { learner, manager, director, course } = await givenTeam(company, [MANAGER, ADMIN]);
    const path = `/courses/${course.id}/workflow`;
    const request = await enroll(learner, course);
    await approve(manager, request);
    const saved = await admin.put(path, {
      steps: [
        { ...MANAGER, order: 7 },
        { ...DIRECTOR, order: 2 },
      ],
    });
    expect(saved).toMatchObject({
      openRequests: 1,
      steps: [
        { ...DIRECTOR, order: 1 },
        { ...MANAGER, order: 2 },
      ],
    });
    expect(await inboxOf(admin)).toContain(request.id);
    expect((await admin.tries.put(path, { steps: [], version: saved.version - 1 })).status).toBe(
      409,
    );
    await admin.put(path, { steps: saved.steps, restartOpen: true });
    expect(await inboxOf(director)).toEqual([request.id]);

    await admin.patch(`/courses/${course.id}`, { requiresApproval: false });
    expect((await learner.get(`/enrollments/${request.id}`)).status).toBe('pending_approval');
    await admin.put(path, { steps: [], restartOpen: true });
    expect((await learner.get(`/enrollments/${request.id}`)).status).toBe('active');
  });

  test('bad steps are refused, and a preview names the approvers', async () => {
    const { learner, manager, director, course } = await givenTeam(company);
    for (const steps of [
      Array(11).fill(ADMIN),
      [{ approverType: 'person' }],
      [named(course)],
      [{ approverType: 'boss' }],
      [
        { ...ADMIN, order: 1 },
        { ...ADMIN, order: 1 },
      ],
    ]) {
      expect((await admin.tries.put(`/courses/${course.id}/workflow`, { steps })).status).toBe(400);
    }
    const { steps } = await admin.post('/workflows/preview', {
      userId: learner.id,
      steps: [MANAGER, DIRECTOR, named(learner)],
    });
    expect(steps.map(step => step.holder.approver?.id)).toEqual([
      manager.id,
      director.id,
      undefined,
    ]);
  });
});
