// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const manifest = require('../package.json');
const app = fileURLToPath(new URL('..', import.meta.url));
const expo = path.join(app, 'scripts/expo.mjs');
const PLATFORMS = ['android', 'ios'];
const CONFIG = ['app.config.js', 'package.json', 'assets', 'plugins', 'public'];

const folderOf = name => path.dirname(require.resolve(`${name}/package.json`));
const node = (args, cwd = app) =>
  execFileSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1' },
  });
const filesIn = folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(file => fs.statSync(path.join(folder, file)).isFile());

/** Xcode's ids are random and line endings follow the checkout. Images vary with their encoder. */
function comparable(file) {
  if (!fs.existsSync(file)) return null;
  if (/\.(png|webp)$/.test(file)) return 'image';
  return fs.readFileSync(file, 'latin1').replace(/\b[0-9A-F]{24}\b|\r/g, '');
}

function checkFolders(scratch) {
  for (const name of CONFIG)
    fs.cpSync(path.join(app, name), path.join(scratch, name), { recursive: true });
  node([expo, 'prebuild', '--no-install'], scratch);
  const stale = PLATFORMS.flatMap(platform =>
    filesIn(path.join(scratch, platform)).map(file => path.join(platform, file)),
  )
    // Xcode makes this itself, and the template keeps it out of git.
    .filter(file => !file.includes('project.xcworkspace'))
    .filter(file => comparable(path.join(scratch, file)) !== comparable(path.join(app, file)));
  assert.deepEqual(
    stale,
    [],
    'The native folders differ from the config: npm run prebuild:native -w app',
  );
  console.log('Native folders match the config');
}

function checkPatch() {
  const source = path.join(folderOf('react-native-calendar-events'), 'ios/RNCalendarEvents.m');
  assert(
    fs.readFileSync(source, 'utf8').includes('requestFullAccessToEvents'),
    'The calendar patch is not applied: npm run postinstall -w app',
  );
}

function checkAutolinking(platform) {
  const linker = path.join(folderOf('expo'), 'bin/autolinking');
  const { dependencies } = JSON.parse(
    node([linker, 'react-native-config', '--platform', platform, '--json']),
  );
  const { modules } = JSON.parse(
    node([linker, 'resolve', '--platform', platform === 'ios' ? 'apple' : platform, '--json']),
  );
  const linked = [
    ...Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]),
    ...modules.map(module => module.packageName),
  ];
  const missing = Object.keys(manifest.dependencies).filter(
    name =>
      fs.existsSync(path.join(app, '../node_modules', name, platform)) && !linked.includes(name),
  );
  assert.deepEqual(missing, [], `These have ${platform} code that is not linked`);
  console.log(`${platform}: ${linked.length} native libraries linked`);
}

function checkCodegen(platform, scratch) {
  const output = path.join(scratch, 'codegen', platform);
  const script = path.join(folderOf('react-native'), 'scripts/generate-codegen-artifacts.js');
  node([script, '--path', app, '--targetPlatform', platform, '--outputPath', output]);
  const generated = filesIn(output).length;
  assert(generated > 0, `Codegen wrote nothing for ${platform}`);
  console.log(`${platform}: codegen wrote ${generated} files`);
}

function checkBundles(scratch) {
  const output = path.join(app, '.expo', path.basename(scratch));
  try {
    node([
      expo,
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--output-dir',
      output,
    ]);
    const { fileMetadata } = JSON.parse(
      fs.readFileSync(path.join(output, 'metadata.json'), 'utf8'),
    );
    for (const platform of PLATFORMS) {
      const { bundle } = fileMetadata[platform];
      assert(bundle.endsWith('.hbc'), `The ${platform} bundle is not Hermes bytecode`);
      console.log(
        `${platform}: Hermes bundle of ${(fs.statSync(path.join(output, bundle)).size / 1e6).toFixed(1)} MB`,
      );
    }
  } finally {
    fs.rmSync(output, { recursive: true, force: true });
  }
}

// Beside app/, so that paths from the generated projects to node_modules come out the same.
const scratch = fs.mkdtempSync(path.join(app, '../.native-check-'));
try {
  checkFolders(scratch);
  checkPatch();
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform, scratch);
  }
  checkBundles(scratch);
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
