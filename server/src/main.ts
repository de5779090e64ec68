import { parseArgs } from 'node:util';
import { openServices } from './openServices';
import { describeError } from './platform/describeError';
import { checkTransport } from './platform/http/transport';
import { readSettings } from './platform/settings';
import { StartupError } from './platform/StartupError';
import { serve } from './serve';

try {
  const { values } = parseArgs({ options: { 'in-memory': { type: 'boolean' } } });
  const settings = readSettings(process.env);
  checkTransport(settings);
  await serve(await openServices(settings, values['in-memory']));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : describeError(error));
  process.exit(1);
}
