import { randomUUID } from 'node:crypto';
import { lockLearner } from '../../src/modules/people/members';
import { awardPoints } from '../../src/modules/recognition/awardPoints';
import { openScope } from '../../src/platform/scope';

/** Pays `person` for something new of each kind, as finishing it would. */
export const earn = (company, person, ...reasons) =>
  openScope(company.services).transact(async tx => {
    await lockLearner(tx, person.id);
    const awards = reasons.map(reason => ({
      reason,
      sourceId: randomUUID(),
      title: 'Phone Skills',
    }));
    return awardPoints(tx, person.id, awards);
  });

export async function hireWith100Points(company, profile = {}) {
  const person = await company.hire(profile);
  await earn(company, person, 'course_completed', 'course_completed');
  return person;
}

export const balanceOf = async person => (await person.get('/me')).points;
