import { givenCourse } from '../support/given';

export const MANAGER = { approverType: 'manager' };
export const DIRECTOR = { approverType: 'managers_manager' };
export const ADMIN = { approverType: 'admin' };
export const named = person => ({ approverType: 'person', approverId: person.id });

/** A learner, their manager and that manager's manager, and a course with `steps`. */
export async function givenTeam(company, steps = [MANAGER], fields = {}) {
  const director = await company.hire({ role: 'manager', name: 'Ruth Lindqvist' });
  const manager = await company.hire({ role: 'manager', name: 'Maya Okafor', manager: director });
  const learner = await company.hire({ name: 'Jonas Berg', manager });
  return { director, manager, learner, course: await givenCourse(company, { steps, ...fields }) };
}

export const approve = (person, { id }, step = 1, reason?) =>
  person.tries.post(`/enrollments/${id}/decision`, { step, decision: 'approve', reason });

export const reject = (person, { id }, reason, step = 1) =>
  person.tries.post(`/enrollments/${id}/decision`, { step, decision: 'reject', reason });

export const inboxOf = async (person, query = '') =>
  (await person.get(`/approvals?limit=200&${query}`)).items.map(item => item.id);

export const dayFrom = (company, days) =>
  new Date(Date.parse(company.clock.now()) + days * 86_400_000).toISOString().slice(0, 10);

export async function noticesOf(company, person, kind?) {
  const { rows } = await company.services.database.executeSql(
    'select kind, title, body, link, mail_due_at is not null as mail from notifications where user_id = $1 order by seq',
    [person.id],
  );
  return rows.filter(notice => !kind || notice.kind === kind);
}
