import { sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { preparedSql } from '../../platform/database/statements';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { newSerial } from './serials';

const value = sql.placeholder;

const insertOnce = preparedSql<{ id: string }>(sql`
  insert into certificates
    (user_id, course_id, serial, issued_at, holder_name, course_title, company_name, issued_on, template)
  select users.id, courses.id, ${value('serial')}, ${value('now')}::timestamptz, users.name,
    courses.title, ${value('companyName')}, ${value('issuedOn')}, courses.certificate_template
  from users, courses
  where users.id = ${value('userId')} and courses.id = ${value('courseId')}
  on conflict (user_id, course_id) do update set serial = certificates.serial
  returning id`);

/** Answers the id of the person's one certificate for the course. */
export async function issueCertificate(
  tx: Scope,
  holder: { userId: string; courseId: string },
): Promise<string> {
  const [certificate] = await insertOnce(tx, {
    ...holder,
    serial: newSerial(),
    now: tx.now,
    companyName: tx.settings.COMPANY_NAME,
    issuedOn: moment.tz(tx.now, tx.settings.TIME_ZONE).format('D MMMM YYYY'),
  });
  return found(certificate).id;
}
