import { DAY, HOUR, shift } from '@learning/core/rules/time';

/** An in-person hour, two days ahead unless `startsIn` or the fields say otherwise. */
export function givenSession({ admin, clock }, { startsIn = 2 * DAY, ...fields } = {}) {
  const startAt = shift(clock.now(), startsIn);
  return admin.post('/sessions', {
    title: 'Coaching practice lab',
    type: 'in_person',
    startAt,
    endAt: shift(startAt, HOUR),
    capacity: 10,
    ...fields,
  });
}

export const hireMany = (company, count, profile = {}) =>
  Promise.all(Array.from({ length: count }, () => company.hire(profile)));

export const book = (person, session) => person.post(`/sessions/${session.id}/booking`);

export const bookingOf = (person, session) => person.get(`/sessions/${session.id}/booking`);

/** A person's notifications about one session or course, oldest first. */
export async function noticesAbout({ services }, person, { id }) {
  const { rows } = await services.database.executeSql(
    'select kind, title, body from notifications where user_id = $1 and link like $2 order by seq',
    [person.id, `%/${id}`],
  );
  return rows;
}

export const kindsOf = notices => notices.map(notice => notice.kind);

export const refusal = ({ status, body }) => [status, body.message];
