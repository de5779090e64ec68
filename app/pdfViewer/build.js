const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

function write(file, content) {
  const target = path.join(__dirname, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

/** Makes the viewer one script: a file for browsers, and a string in the phones' bundle, to work offline. */
module.exports = function buildPdfViewer() {
  const [{ text }] = buildSync({
    entryPoints: [path.join(__dirname, 'viewer.js')],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16.4'],
    loader: { '.html': 'text' },
    logLevel: 'error',
  }).outputFiles;
  write('../public/pdf/dist/viewer.js', text);
  write('dist/script.js', `export default ${JSON.stringify(text)};\n`);
};
