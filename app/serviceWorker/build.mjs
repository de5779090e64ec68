// Adds the service worker to the exported web app, with the list of that export's files.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const here = fileURLToPath(new URL('.', import.meta.url));
const dist = join(here, '../dist');

const files = readdirSync(dist, { recursive: true })
  .filter(path => /\.(html|js|css|ttf|woff2|png)$/.test(path) && path !== 'sw.js')
  .map(path => ({
    url: `/${path.replaceAll(sep, '/')}`,
    // A name that holds its own hash can be taken from the browser's cache.
    revision: /[0-9a-f]{32}/.test(path)
      ? null
      : createHash('sha256')
          .update(readFileSync(join(dist, path)))
          .digest('hex')
          .slice(0, 16),
  }));

await build({
  entryPoints: [join(here, 'worker.js')],
  outfile: join(dist, 'sw.js'),
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(files) },
});
