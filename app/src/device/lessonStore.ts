import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { CANCELLED } from '../services/apiError';
import { fetchFile, type FileReply } from '../services/fileReply';
import type { LessonStore, Transfer } from '../types/lessons';

const { fs } = BlobUtil;
const folder = (): string => `${fs.dirs.DocumentDir}/lessons`;
const pathOf = (name: string): string => `${folder()}/${name}`;

async function makeFolder(): Promise<void> {
  if (await fs.exists(folder())) return;
  // It fails only if another call has just made it, or else the write that follows fails too.
  await fs.mkdir(folder()).catch(() => {});
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder());
}

async function remove(name: string): Promise<void> {
  if (await fs.exists(pathOf(name))) await fs.unlink(pathOf(name));
}

/** Has a file whole before it gets its name, so that a kill or a lost signal leaves no half of one. */
async function writeWhole(name: string, write: (path: string) => Promise<unknown>): Promise<void> {
  const partial = `${name}.partial`;
  await makeFolder();
  try {
    await write(pathOf(partial));
    await remove(name);
    await fs.mv(pathOf(partial), pathOf(name));
  } finally {
    await remove(partial);
  }
}

const fetchTo = (path: string, url: string, { signal, onProgress }: Transfer): Promise<unknown> =>
  new Promise((resolve, reject) => {
    const get = (address: string): Promise<FileReply<null>> =>
      new Promise((answer, fail) => {
        const task = BlobUtil.config({ path }).fetch('GET', address);
        task.progress(received => onProgress(Number(received)));
        signal.addEventListener('abort', () => {
          task.cancel();
          reject(CANCELLED);
        });
        task.then(
          reply =>
            answer({
              status: reply.info().status,
              headerNames: Object.keys(reply.info().headers),
              json: () => reply.json(),
              content: null,
            }),
          // Cancelling says nothing about the connection.
          error => signal.aborted || fail(error),
        );
      });
    if (signal.aborted) reject(CANCELLED);
    else fetchFile(url, get).then(resolve, reject);
  });

export const lessonStore: LessonStore = {
  download: (name, url, transfer) => writeWhole(name, path => fetchTo(path, url, transfer)),
  open: async name =>
    (await fs.exists(pathOf(name))) ? { uri: `file://${pathOf(name)}`, release: () => {} } : null,
  writeText: (name, text) => writeWhole(name, path => fs.writeFile(path, text, 'utf8')),
  readText: async name =>
    (await fs.exists(pathOf(name))) ? fs.readFile(pathOf(name), 'utf8') : null,
  remove,
};
