import { parseArgs } from 'node:util';
import { backUp } from './backup/backUp';
import { restore } from './backup/restore';
import { openServices, openStorage } from './openServices';
import { describeError } from './platform/describeError';
import { checkTransport } from './platform/http/transport';
import { readSettings } from './platform/settings';
import { StartupError } from './platform/StartupError';
import { serve } from './serve';

const USAGE = `Usage:
  employee-learning [--in-memory]    Start the server
  employee-learning backup FOLDER    Copy the database and files into a new folder
  employee-learning restore FOLDER   Load a backup into an empty database

Settings come from environment variables.`;

async function transfer(command: 'backup' | 'restore', folder: string): Promise<void> {
  const storage = await openStorage(readSettings(process.env));
  try {
    if (command === 'backup') {
      const missing = await backUp(storage, folder);
      missing.forEach(id => console.warn(`File ${id} was not in the store, so it is left out.`));
      console.log(`Backed up to ${folder}`);
    } else {
      await restore(storage, folder);
      console.log(`Restored from ${folder}`);
    }
  } finally {
    await storage.database.close();
  }
}

function readArguments() {
  try {
    return parseArgs({
      options: { 'in-memory': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
  } catch {
    throw new StartupError(USAGE);
  }
}

try {
  const { values, positionals } = readArguments();
  const [command, folder] = positionals;
  if (values.help) {
    console.log(USAGE);
  } else if (!command) {
    const settings = readSettings(process.env);
    checkTransport(settings);
    await serve(await openServices(settings, values['in-memory']));
  } else if (
    (command === 'backup' || command === 'restore') &&
    folder &&
    positionals.length === 2
  ) {
    await transfer(command, folder);
  } else {
    throw new StartupError(USAGE);
  }
} catch (error) {
  console.error(error instanceof StartupError ? error.message : describeError(error));
  process.exit(1);
}
