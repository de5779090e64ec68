import { saveDocuments } from '@react-native-documents/picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { deviceError } from '../services/apiError';
import { fetchFile } from '../services/fileReply';
import type { ServerFile } from '../services/files';
import { nullIfCancelled } from './pickFile';

// On Android, only files in the cache can be shared with another app.
const folder = (): string => `${BlobUtil.fs.dirs.CacheDir}/handover`;

/** A name is another person's text, so it must not lead out of the folder or break an address. */
function pathFor(name: string): string {
  const plain = name.replace(/[\\/:*?"<>|#%\p{Cc}]/gu, '_').replace(/^\.+/, '_');
  // Sixty characters of any script fit a file system's 255 bytes. The end holds the extension.
  return `${folder()}/${Array.from(plain).slice(-60).join('') || 'file'}`;
}

const uriOf = (path: string): string => `file://${encodeURI(path)}`;

/** Fetches a file into the cache, and answers its path. */
export const download = ({ url, name }: ServerFile): Promise<string> =>
  fetchFile(url, async (address, headers) => {
    const reply = await BlobUtil.config({ path: pathFor(name) }).fetch('GET', address, headers);
    const { status, headers: replyHeaders } = reply.info();
    return {
      status,
      headerNames: Object.keys(replyHeaders),
      json: () => reply.json(),
      content: reply.path(),
    };
  });

async function share(path: string, type: string): Promise<void> {
  await Share.open({ url: uriOf(path), type, failOnCancel: false });
}

/** iOS reports a closed print dialog as a failure. */
function unlessDismissed(error: { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE')
    throw deviceError('Printing could not start. Try again.');
}

/** Saves a copy where the person chooses. False when they cancel. */
export async function saveFile(file: ServerFile): Promise<boolean> {
  const path = await download(file);
  const saved = await saveDocuments({
    sourceUris: [uriOf(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType: file.type,
    copy: true,
  }).catch(nullIfCancelled);
  if (saved?.[0].error) throw deviceError('The file could not be saved. Try another folder.');
  return saved !== null;
}

export const shareFile = async (file: ServerFile): Promise<void> =>
  share(await download(file), file.type);

/** Hands a file that is on the phone already to the system's viewer or another app. */
export async function openLocalFile(path: string, type: string): Promise<void> {
  const opening =
    Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : BlobUtil.android.actionViewIntent(path, type);
  await opening.catch(() => {
    throw deviceError('No app on this device opens this kind of file.');
  });
}

export const openFile = async (file: ServerFile): Promise<void> =>
  openLocalFile(await download(file), file.type);

/** Prints a PDF. */
export const printFile = async (file: ServerFile): Promise<void> =>
  printAsync({ uri: uriOf(await download(file)) }).catch(unlessDismissed);

export const printHtml = (html: string): Promise<void> =>
  printAsync({ html }).catch(unlessDismissed);

/** Makes a PDF called `name` from a page, and offers it for saving or sharing. */
export async function exportPdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  const path = pathFor(name);
  if (!(await BlobUtil.fs.exists(folder()))) await BlobUtil.fs.mkdir(folder());
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
  await BlobUtil.fs.mv(decodeURI(uri.replace('file://', '')), path);
  await share(path, 'application/pdf');
}

/** Removes the copies made above, so that the next person on a shared tablet finds none. */
export async function forgetFiles(): Promise<void> {
  if (await BlobUtil.fs.exists(folder())) await BlobUtil.fs.unlink(folder());
}
