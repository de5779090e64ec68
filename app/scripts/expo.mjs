// Runs Expo's command line with its hosted services off, the same way on every operating system.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

createRequire(import.meta.url)('expo/bin/cli');
