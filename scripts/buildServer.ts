import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

const outdir = 'server/dist';

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['server/src/main.ts'],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
