import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { StartupError } from '../StartupError';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'The port is in use. Stop what is using it, or set another PORT.',
  EACCES: 'This account may not use the port. Set a PORT above 1023.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  ENOTFOUND: 'HOST is not an address of this machine.',
};

const isPlain = ({ PUBLIC_URL }: Settings): boolean => PUBLIC_URL.startsWith('http:');

/** The server's own certificate, or null where it speaks plain HTTP. */
export function readCertificate({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    return null;
  }
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new StartupError('Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');
  }
  try {
    const pair = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key. ${String(error)}`,
    );
  }
}

/** Refuses settings under which a real company's data would cross the network unencrypted. */
export function checkTransport(settings: Settings): void {
  const certificate = readCertificate(settings);
  if (certificate && isPlain(settings)) {
    throw new StartupError('With TLS_CERT_FILE set, PUBLIC_URL must start with https://.');
  }
  if (settings.demo || LOOPBACK.test(new URL(settings.PUBLIC_URL).hostname)) {
    return;
  }
  if (isPlain(settings)) {
    throw new StartupError('PUBLIC_URL must start with https:// for a real company.');
  }
  if (!certificate && !settings.TRUST_PROXY) {
    throw new StartupError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUST_PROXY to the address of the proxy that does.',
    );
  }
}

/** Opens the port and answers its address. A plain HTTP address is served to this machine only. */
export function listen(app: FastifyInstance, settings: Settings): Promise<string> {
  const host = isPlain(settings) ? '127.0.0.1' : settings.HOST;
  return app.listen({ host, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
    const problem = LISTEN_PROBLEMS[error.code ?? ''];
    throw problem
      ? new StartupError(`Can't listen on ${host}:${settings.PORT}. ${problem}`)
      : error;
  });
}
