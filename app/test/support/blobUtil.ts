import { jest } from '@jest/globals';
import axios from 'axios';
import { disk } from './phone';

function fetchTo(path: string, url: string, headers = {}) {
  let report = (_received: number) => {};
  const task = axios
    .get(url, { headers, responseType: 'arraybuffer', validateStatus: null })
    .then(reply => {
      const bytes = Buffer.from(reply.data);
      disk.set(path, bytes);
      report(bytes.length);
      return {
        info: () => ({ status: reply.status, headers: { ...reply.headers } }),
        json: async () => JSON.parse(bytes.toString()),
        path: () => path,
      };
    });
  return Object.assign(task, {
    progress: (listener: typeof report) => (report = listener),
    cancel: jest.fn(),
  });
}

const pathsAt = (path: string) =>
  [...disk.keys()].filter(each => each === path || each.startsWith(`${path}/`));

/** react-native-blob-util over `disk`, downloading from the test's server. */
export const blobUtil = {
  config: jest.fn(({ path }: { path: string }) => ({
    fetch: (_method: string, url: string, headers?: object) => fetchTo(path, url, headers),
  })),
  ios: { excludeFromBackupKey: jest.fn(async () => {}), openDocument: jest.fn(async () => {}) },
  android: { actionViewIntent: jest.fn(async () => {}) },
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: jest.fn(async (path: string) => pathsAt(path).length > 0),
    unlink: jest.fn(async (path: string) => pathsAt(path).forEach(each => disk.delete(each))),
    mkdir: jest.fn(async () => {}),
    mv: jest.fn(async (from: string, to: string) =>
      disk.set(to, disk.get(from) as Buffer).delete(from),
    ),
    writeFile: jest.fn(async (path: string, text: string) => disk.set(path, Buffer.from(text))),
    readFile: jest.fn(async (path: string, encoding: BufferEncoding) =>
      disk.get(path)?.toString(encoding),
    ),
  },
};
