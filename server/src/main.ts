import { parseArgs } from 'node:util';
import { openServices } from './openServices';
import { readSettings } from './platform/settings';
import { StartupError } from './platform/StartupError';
import { serve } from './serve';

try {
  const { values } = parseArgs({ options: { 'in-memory': { type: 'boolean' } } });
  await serve(await openServices(readSettings(process.env), values['in-memory']));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
