import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const OUTPUT = 'app/dist';
const STAMP = join(OUTPUT, '.built-from');
const NOT_SOURCE = /^(node_modules|dist|android|ios|test|\..*)$/;

const filesIn = (path: string): string[] =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path)
        .filter(name => !NOT_SOURCE.test(name))
        .flatMap(name => filesIn(join(path, name)));

const hash = createHash('sha256');
for (const file of ['package-lock.json', 'core/src', 'app'].flatMap(filesIn)) {
  hash.update(file).update(readFileSync(file));
}
const sources = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the browser app. The first build takes a minute or two.');
  execSync('npm run build:web -w app', { stdio: ['ignore', 'ignore', 'inherit'] });
  // The server sends these as they are, instead of compressing for each visitor.
  for (const name of readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' })) {
    if (/\.(js|css|ttf)$/.test(name)) {
      const file = join(OUTPUT, name);
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
    }
  }
  writeFileSync(STAMP, sources);
}
