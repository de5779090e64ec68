import { DAY } from '@learning/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { givenCourse } from '../support/given';
import { dayFrom, inboxOf, MANAGER } from './given';

const ROLES = ['admin', 'manager', 'manager', 'learner', 'learner'];
const someone = fc.nat(ROLES.length - 1);
const step = fc.record({
  approverType: fc.constantFrom('manager', 'managers_manager', 'admin', 'person'),
  who: someone,
});
const act = (kind, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: someone, ...fields }),
});
const action = fc.oneof(
  act('nominate', {}, 5),
  act('decide', { by: someone, step: fc.integer({ min: 1, max: 2 }) }),
  act(
    'decideAsHolder',
    { pick: fc.nat(), decision: fc.constantFrom('approve', 'approve', 'approve', 'reject') },
    4,
  ),
  act('withdraw', {}),
  act('delegate', { to: someone, first: fc.nat(1), days: fc.nat(20) }, 4),
  act('reassign', { to: someone }),
  act('setManager', { to: fc.option(someone) }, 2),
  act('setRole', { role: fc.constantFrom(...ROLES) }),
  act('toggleActive', {}, 2),
  act('editWorkflow', { steps: fc.array(step, { maxLength: 3 }), restartOpen: fc.boolean() }, 2),
  act('wait', { days: fc.integer({ min: 1, max: 8 }), sweep: fc.boolean() }, 2),
);

const company = await startCompany({ env: { TIME_ZONE: 'UTC' } });
const { admin, clock } = company;
const seen = { approved: 0, delegated: 0, moved: 0, escalated: 0 };

/** The rules again, kept apart from the server's: it knows only which calls were accepted. */
class Model {
  people = [];
  delegations = [];
  open = new Map();
  steps = [MANAGER];

  approverOf({ learner, steps, step: at, reassignedTo }) {
    const { approverType, person } = steps[at - 1];
    const usual = { manager: learner.manager, managers_manager: learner.manager?.manager, person }[
      approverType
    ];
    const usable =
      usual?.active && usual !== learner && (approverType === 'person' || usual.role !== 'learner');
    return reassignedTo?.active ? reassignedTo : usable ? usual : undefined;
  }

  holdersOf(request) {
    const approver = this.approverOf(request);
    const withAdmins = !approver || Date.parse(clock.now()) - Date.parse(request.since) >= 7 * DAY;
    const admins = this.people.filter(
      p => withAdmins && p.role === 'admin' && p.active && p !== request.learner,
    );
    const holders = new Set([approver ?? [], admins].flat());
    const today = dayFrom(company, 0);
    for (const holder of holders) {
      const handed = this.delegations.find(
        d => d.from === holder && d.startsOn <= today && today <= d.endsOn,
      );
      if (handed?.to.active && handed.to !== request.learner) holders.add(handed.to);
    }
    return [...holders];
  }
}

async function play(model, course, { kind, who, ...args }) {
  const person = model.people[who];
  const to = model.people[args.to];
  const open = [...model.open.values()];
  const request = model.open.get(person) ?? open[who % open.length];
  const begin = (target, changes) =>
    Object.assign(target, { since: clock.now(), reassignedTo: undefined }, changes);
  const accepted = async call => {
    const { status, body } = await call;
    expect(status).toBeLessThan(500);
    return status === 200 && body;
  };
  const change = fields => accepted(admin.tries.patch(`/users/${person.id}`, fields));
  const decide = async (by, named, decision) => {
    const allowed = named === request.step && model.holdersOf(request).includes(by);
    const body = await accepted(
      by.tries.post(`/enrollments/${request.id}/decision`, {
        step: named,
        decision,
        reason: 'Why',
      }),
    );
    expect(Boolean(body)).toBe(allowed);
    if (!body) return;
    const last = request.step === request.steps.length;
    expect(body.status).toBe(
      decision === 'reject' ? 'rejected' : last ? 'active' : 'pending_approval',
    );
    if (body.status === 'pending_approval') begin(request, { step: request.step + 1 });
    else model.open.delete(request.learner);
    if (body.status === 'active') {
      const since = body.log.slice(
        body.log.findLastIndex(entry => entry.action === 'restarted') + 1,
      );
      const approvals = since.filter(entry => entry.action === 'approved');
      expect(approvals.map(entry => entry.step)).toEqual(
        request.steps.map((_, index) => index + 1),
      );
      expect(approvals.flatMap(entry => [entry.by.id, entry.onBehalfOf?.id])).not.toContain(
        request.learner.id,
      );
      seen.approved++;
      await request.learner.post(`/enrollments/${request.id}/withdraw`);
    }
  };

  if (kind === 'nominate') {
    const body = await accepted(person.tries.post('/enrollments', { courseId: course.id }));
    if (body)
      model.open.set(
        person,
        begin({ id: body.id, learner: person, steps: model.steps, step: 1 }, {}),
      );
  } else if (kind === 'decide' && request) {
    await decide(model.people[args.by], args.step, 'approve');
  } else if (kind === 'decideAsHolder' && request) {
    const holders = model.holdersOf(request);
    await decide(holders[args.pick % holders.length], request.step, args.decision);
  } else if (kind === 'withdraw' && request) {
    await request.learner.post(`/enrollments/${request.id}/withdraw`);
    model.open.delete(request.learner);
  } else if (kind === 'delegate') {
    const days = {
      startsOn: dayFrom(company, args.first),
      endsOn: dayFrom(company, args.first + args.days),
    };
    if (await accepted(person.tries.post('/delegations', { delegateId: to.id, ...days }))) {
      model.delegations.push({ from: person, to, ...days });
    }
  } else if (kind === 'reassign' && request) {
    const body = { step: request.step, approverId: to.id, reason: 'Why' };
    if (await accepted(admin.tries.post(`/enrollments/${request.id}/reassign`, body)))
      begin(request, { reassignedTo: to });
  } else if (kind === 'setManager') {
    if (await change({ managerId: to?.id ?? null })) person.manager = to;
  } else if (kind === 'setRole') {
    if (await change({ role: args.role })) person.role = args.role;
  } else if (kind === 'toggleActive' && (await change({ active: !person.active }))) {
    person.active = !person.active;
    if (person.active) Object.assign(person, await company.signIn(person.email));
    else model.open.delete(person);
  } else if (kind === 'editWorkflow') {
    const steps = args.steps.map(({ approverType, who: index }) => ({
      approverType,
      person: model.people[index],
    }));
    const body = {
      steps: steps.map(s => ({ approverType: s.approverType, approverId: s.person.id })),
      restartOpen: args.restartOpen,
    };
    if (await accepted(admin.tries.put(`/courses/${course.id}/workflow`, body))) {
      model.steps = steps.length > 0 ? steps : [MANAGER];
      if (args.restartOpen) open.forEach(each => begin(each, { steps: model.steps, step: 1 }));
    }
  } else if (kind === 'wait') {
    clock.advance(args.days * DAY);
    if (args.sweep) await company.runTimedWork();
  }
}

async function check(model, course) {
  const open = [...model.open.values()];
  const { items } = await admin.get(`/approvals/open?courseId=${course.id}`);
  expect(
    items.map(({ id, step: at, holder }) => [id, at, holder.approver?.id, holder.canBeDecided]),
  ).toEqual(
    open.map(request => [
      request.id,
      request.step,
      model.approverOf(request)?.id,
      model.holdersOf(request).length > 0,
    ]),
  );
  for (const { holder, escalated } of items) {
    expect(holder.canBeDecided || holder.note).toBeTruthy();
    seen.delegated += Number(Boolean(holder.delegate));
    seen.moved += Number(Boolean(holder.note));
    seen.escalated += Number(escalated);
  }
  for (const person of open.length > 0 ? model.people.filter(p => p.active) : []) {
    const theirs = open.filter(request => model.holdersOf(request).includes(person));
    expect(theirs.map(request => request.learner)).not.toContain(person);
    expect(await inboxOf(person, `courseId=${course.id}`)).toEqual(theirs.map(({ id }) => id));
  }
}

test('whatever happens, steps pass in order, nobody approves themselves and no request is stranded', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 30, maxLength: 40 }), async actions => {
      clock.set('2027-01-06T09:00:00Z');
      const model = new Model();
      const course = await givenCourse(company, { steps: model.steps });
      for (const [index, role] of ROLES.entries()) {
        const manager = model.people[Math.min(index - 1, 2)];
        model.people.push({ ...(await company.hire({ role, manager })), manager });
      }
      // The company's first admin makes the changes. Nobody picks them, so they stay an admin.
      model.people.push({ ...admin });
      for (const next of actions) {
        await play(model, course, next);
        await check(model, course);
      }
    }),
    { seed: 20270106, numRuns: 6, unbiased: true, endOnFailure: true },
  );
  expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([]);
});
