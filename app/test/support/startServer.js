const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the real server once, as the demo company, for every test file and both platforms. */
module.exports = async function startServer() {
  const port = await freePort();
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts', '--in-memory'], {
    cwd: path.join(__dirname, '../../..'),
    // The developer's own settings must not turn it into a real company.
    env: { PATH: process.env.PATH, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = `http://127.0.0.1:${port}`;
  process.once('exit', () => server.kill());

  while (server.exitCode === null && server.signalCode === null) {
    const reply = await fetch(`${process.env.TEST_SERVER_URL}/api/health`).catch(() => null);
    if (reply?.ok) {
      return;
    }
    await sleep(200);
  }
  throw new Error('The server stopped before it answered');
};
