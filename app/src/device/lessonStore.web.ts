import { CANCELLED, deviceError } from '../services/apiError';
import { fetchFile } from '../services/fileReply';
import { type LessonStore, NOT_STORED } from '../types/lessons';

const shelf = async (): Promise<Cache> => caches.open('lessons');
const keyOf = (name: string): string => `/lessons/${name}`;
const find = async (name: string): Promise<Response | undefined> =>
  (await shelf()).match(keyOf(name));

export const lessonStore: LessonStore = {
  async download(name, url, { signal, onProgress }) {
    const reply = await fetchFile(url, async address => {
      // Stored once, here, rather than in the browser's own cache as well.
      const content = await fetch(address, { cache: 'no-store' });
      const headerNames: string[] = [];
      content.headers.forEach((_, header) => headerNames.push(header));
      return { status: content.status, headerNames, json: () => content.json(), content };
    });
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, out) {
        onProgress((received += chunk.length));
        out.enqueue(chunk);
      },
    });
    const headers = { 'content-type': reply.headers.get('content-type') ?? '' };
    await (
      await shelf()
    )
      .put(keyOf(name), new Response(reply.body?.pipeThrough(counter, { signal }), { headers }))
      .catch(() => {
        throw signal.aborted ? CANCELLED : deviceError(NOT_STORED);
      });
  },
  async open(name) {
    const blob = await (await find(name))?.blob();
    const uri = blob && URL.createObjectURL(blob);
    return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : null;
  },
  writeText: async (name, text) => (await shelf()).put(keyOf(name), new Response(text)),
  readText: async name => (await find(name))?.text() ?? null,
  async remove(name) {
    await (await shelf()).delete(keyOf(name));
  },
};
