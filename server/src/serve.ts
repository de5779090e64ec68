import { buildServer } from './buildServer';
import { claimDatabase } from './platform/database/installation';
import { listen } from './platform/http/transport';
import { startJobs } from './platform/jobs';
import { openScope, type Services } from './platform/scope';

/** Claims the database, then serves until the process is told to stop. */
export async function serve(services: Services): Promise<void> {
  const { database, settings } = services;
  // One transaction, so that a first start that is interrupted leaves no half of a demo company.
  await openScope(services).transact(async tx => {
    if ((await claimDatabase(tx)) && settings.demo) {
      const { seedDemo } = await import('./demo/seedDemo');
      await seedDemo({
        ...services,
        database: { ...database, db: tx.db, transact: work => work(tx.db) },
      });
    }
  });

  const { app, timedWork } = await buildServer(services);
  const jobs = await startJobs(services, timedWork, app.log);
  const address = await listen(app, settings);
  if (settings.PORT === 0) {
    settings.PUBLIC_URL = address;
  }
  console.log(
    `${settings.COMPANY_NAME}${settings.demo ? ' (demo)' : ''} is running at ${settings.PUBLIC_URL}`,
  );

  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), jobs.stop()]);
    await database.close();
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
}
