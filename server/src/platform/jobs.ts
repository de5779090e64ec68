import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import { openScope, type Scope, type Services } from './scope';

/**
 * Work that finds what is due from current rows and does it under a unique key. It may therefore
 * run late, twice or on two servers at once without losing or repeating anything.
 */
export interface TimedWork {
  name: string;
  /** A cron line in UTC. The default is every minute. */
  schedule?: string;
  run(scope: Scope): Promise<void>;
}

export interface Jobs {
  stop(): Promise<void>;
}

export async function startJobs(
  services: Services,
  timedWork: TimedWork[],
  log: FastifyBaseLogger,
): Promise<Jobs> {
  const boss = new PgBoss({
    db: { executeSql: services.database.executeSql },
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  boss.on('error', error => log.error({ err: error }, 'The job queue failed'));
  await boss.start();

  for (const { name, schedule = '* * * * *', run } of timedWork) {
    // "short" keeps one job waiting, so that runs don't pile up behind a slow one.
    await boss.createQueue(name, { name, policy: 'short' });
    await boss.schedule(name, schedule);
    await boss.work(name, { pollingIntervalSeconds: 5 }, () =>
      run(openScope(services)).catch((error: unknown) => {
        log.error({ err: error, job: name }, 'Timed work failed');
        throw error;
      }),
    );
    // Catches up on whatever fell due while no server was running.
    await boss.send(name, {});
  }
  return { stop: () => boss.stop({ timeout: 10_000 }) };
}
