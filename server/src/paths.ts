import { fileURLToPath } from 'node:url';

// This file sits as deep in `server/src` as the bundle does in `server/dist`, so both find these.
const near = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = near('../migrations');
export const ASSETS_DIR = near('../assets');
export const WEB_APP_DIR = near('../../app/dist');
