import { DAY, MINUTE } from '@learning/core/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { calendarModule } from '../../src/modules/calendar/routes';
import { startJobs } from '../../src/platform/jobs';
import { book, givenSession, kindsOf, noticesAbout } from '../sessions/support';
import { startCompany } from '../support/company';

test('two job runners catch up on a reminder, and send it once', async () => {
  const company = await startCompany();
  const learner = await company.hire();
  const session = await givenSession(company, { startsIn: 2 * DAY });
  await book(learner, session);
  company.clock.advance(DAY + MINUTE);

  const log = { error: vi.fn() };
  const reminders = calendarModule.timedWork.find(work => work.name === 'session-reminders');
  const run = vi.fn(reminders.run);
  const startRunner = async () => {
    const jobs = await startJobs(company.services, [{ ...reminders, run }], log);
    onTestFinished(() => jobs.stop());
  };
  const finished = () => run.mock.settledResults.filter(({ type }) => type === 'fulfilled').length;
  const patiently = { timeout: 40_000 };

  await startRunner();
  await expect.poll(finished, patiently).toBeGreaterThanOrEqual(1);
  await startRunner();
  await expect.poll(finished, patiently).toBeGreaterThanOrEqual(2);

  const kinds = kindsOf(await noticesAbout(company, learner, session));
  expect(kinds.filter(kind => kind === 'session_reminder')).toHaveLength(1);
  const { rows } = await company.services.database.executeSql(
    'select name, cron from pgboss.schedule',
  );
  expect(rows).toEqual([{ name: 'session-reminders', cron: '* * * * *' }]);
  expect(log.error).not.toHaveBeenCalled();
}, 120_000);
