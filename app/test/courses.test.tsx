import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, jest, test } from '@jest/globals';
import { courseRoutes } from '@learning/core/contract/courses';
import { enrollmentRoutes } from '@learning/core/contract/enrollments';
import { moduleRoutes } from '@learning/core/contract/modules';
import { peopleRoutes } from '@learning/core/contract/people';
import { signInRoutes } from '@learning/core/contract/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { renderApp, restartApp, setOnline, tap, tapLink } from './support/app';
import { blobUtil } from './support/blobUtil';
import { disk, network } from './support/phone';
import { newLearner, outside, signInAs } from './support/server';

const DEMO_FILES = join(__dirname, '../../server/assets/demo');
const PDF = readFileSync(join(DEMO_FILES, 'identity-checklist.pdf'));
const MEDIA = {
  video: ['film.mp4', readFileSync(join(DEMO_FILES, 'pace-your-breathing.mp4'))],
  pdf: ['checklist.pdf', PDF],
  doc: ['notes.rtf', Buffer.from('{\\rtf1 Notes}')],
};

async function upload(admin, type) {
  const [name, bytes] = MEDIA[type];
  const opening = `--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  const { data } = await outside.post(
    `/api/lesson-files?type=${type}`,
    Buffer.concat([Buffer.from(opening), bytes, Buffer.from('\r\n--edge--\r\n')]),
    {
      headers: {
        Authorization: `Bearer ${admin.token}`,
        'Content-Type': 'multipart/form-data; boundary=edge',
      },
    },
  );
  return data.id;
}

async function givenCourse(learner, types = ['text', 'text', 'text', 'text']) {
  const admin = await signInAs('admin@example.com');
  const { id } = await admin.call(courseRoutes.create, { body: { title: 'Train reading' } });
  const params = { id };
  const modules = [];
  for (const [index, type] of types.entries()) {
    const fileId = type === 'text' ? null : await upload(admin, type);
    const body = { type, fileId, title: `Part ${index + 1}`, body: `<p>Lesson ${index + 1}</p>` };
    modules.push(await admin.call(moduleRoutes.create, { params, body }));
  }
  await admin.call(courseRoutes.update, { params, body: { published: true } });
  const enrollment = await learner.call(enrollmentRoutes.create, { body: { courseId: id } });
  const progress = async () =>
    (await admin.call(enrollmentRoutes.get, { params: { id: enrollment.id } })).progressPct;
  return { id, admin, modules, link: `app://course/${id}`, progress };
}

async function inFirstLesson() {
  const learner = await newLearner();
  const course = await givenCourse(learner);
  await renderApp({ as: learner, link: course.link });
  await tap('Start course');
  await screen.findByText('Lesson 1');
  return { learner, course };
}

async function completeOffline(count) {
  await setOnline(false);
  for (let number = 1; number <= count; number++) {
    await tap('Mark complete');
    await screen.findByText(`Lesson ${number + 1}`);
  }
}

const expectProgress = (course, percent) =>
  waitFor(async () => expect(await course.progress()).toBe(percent));
const expectSynced = () => waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());
const isCompletion = request => request.url.endsWith('/complete');

test('check 12: a module completed in airplane mode survives a restart, and syncs on reconnecting', async () => {
  const { course } = await inFirstLesson();
  await completeOffline(2);
  await screen.findByText(/2 changes waiting to sync/);

  // The course must come back from its own file even when the cache has forgotten it.
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter(key => key.includes('|cache/')),
  );
  await restartApp({ link: course.link });
  await screen.findByText('50%');
  expect(await course.progress()).toBe(0);

  const sent = [];
  network.relay = (request, forward) => {
    sent.push(request);
    return forward(request);
  };
  await setOnline(true);
  await expectProgress(course, 50);
  await expectSynced();
  expect(sent.filter(isCompletion).map(({ url }) => url.split('/').at(-2))).toEqual(
    course.modules.slice(0, 2).map(({ id }) => id),
  );
  expect(screen.getByText('50%')).toBeTruthy();
});

test('a reply lost after the server committed is sent again, and paid once', async () => {
  const { learner, course } = await inFirstLesson();
  let tries = 0;
  network.relay = async (request, forward) => {
    const reply = await forward(request);
    if (isCompletion(request) && ++tries === 1) throw new AxiosError('Network Error');
    return reply;
  };
  await tap('Mark complete');
  await waitFor(() => expect(tries).toBe(2));
  await expectSynced();
  expect(await course.progress()).toBe(25);
  expect((await learner.call(peopleRoutes.me, {})).points).toBe(5);
});

test('after a 401 mid-queue the rest waits for its owner, not for the next person on the device', async () => {
  const { learner, course } = await inFirstLesson();
  await completeOffline(2);
  network.relay = async (request, forward) => {
    const reply = await forward(request);
    if (isCompletion(request) && reply.status === 200)
      await learner.call(signInRoutes.endSession, {});
    return reply;
  };
  await setOnline(true);
  await screen.findByText(/Your sign-in has ended/);
  network.relay = undefined;
  expect(await course.progress()).toBe(25);

  const colleague = await newLearner('Priya Nair');
  await colleague.call(enrollmentRoutes.create, { body: { courseId: course.id } });
  screen.unmount();
  await renderApp({ as: colleague, link: course.link });
  await screen.findByText('0 of 4 modules done');
  await tap('Start course');
  await tap('Mark complete');
  await waitFor(async () => expect((await colleague.call(peopleRoutes.me, {})).points).toBe(5));
  expect(await course.progress()).toBe(25);

  screen.unmount();
  await renderApp({ as: await signInAs(learner.user.email) });
  await expectProgress(course, 50);
  expect((await colleague.call(peopleRoutes.me, {})).points).toBe(5);
});

test('a stuck course holds up no other, and a refusal is shown until dismissed', async () => {
  const { learner, course } = await inFirstLesson();
  const other = await givenCourse(learner);
  const [stuck] = course.modules;
  network.relay = async (request, forward) =>
    request.url.endsWith(`${stuck.id}/complete`)
      ? {
          status: 503,
          data: {},
          headers: { 'x-server-time': new Date().toISOString() },
          config: request,
        }
      : forward(request);
  await tap('Mark complete');
  await screen.findByText('1 change waiting to sync');
  await tap('Mark complete');
  await screen.findByText('2 changes waiting to sync');

  await tapLink(other.link);
  await tap('Start course');
  await tap('Mark complete');
  await expectProgress(other, 25);
  expect(await course.progress()).toBe(0);

  await course.admin.call(moduleRoutes.remove, { params: { id: stuck.id } });
  network.relay = undefined;
  await restartApp();
  await expectProgress(course, 33);
  await tap(/1 change could not be saved/);
  await screen.findByText('Completed “Part 1”');
  await tap('Dismiss');
  await waitFor(() => expect(screen.queryByText(/could not be saved/)).toBeNull());
});

test('downloaded video, PDF and document open from the phone with no connection', async () => {
  const learner = await newLearner();
  const course = await givenCourse(learner, ['video', 'pdf', 'doc']);
  await renderApp({ as: learner, link: course.link });
  await tap('Download');
  await screen.findByText('Available offline');
  await setOnline(false);
  await restartApp({ link: course.link });

  await tap('Start course');
  const video = await screen.findByTestId('lesson-video');
  expect(video.props.source.uri).toMatch(/^file:\/\/\/documents\/lessons\/.*\.mp4$/);
  fireEvent(video, 'progress', { currentTime: 12.4 });
  await tap('Back');
  await tap('Continue');
  expect((await screen.findByTestId('lesson-video')).props.source.startPosition).toBe(12_000);

  await tap('Skip to the next module');
  const viewer = await screen.findByTestId('pdf-view');
  await act(() => viewer.props.onMessage({ nativeEvent: { data: 'ready' } }));
  expect(jest.mocked(WebView.postMessage).mock.calls).toEqual([
    [JSON.stringify({ part: PDF.toString('base64') })],
    ['{}'],
  ]);

  await tap('Skip to the next module');
  if (Platform.OS === 'ios') {
    expect((await screen.findByTestId('document-view')).props.source.uri).toMatch(/\.rtf$/);
  } else {
    await tap('Open document');
    expect(blobUtil.android.actionViewIntent).toHaveBeenCalledWith(
      expect.stringMatching(/\.rtf$/),
      'application/rtf',
    );
  }

  await tap('Back');
  await tap('Remove the download of Train reading');
  await tap('Remove');
  await screen.findByText('Take it offline');
  expect([...disk.keys()].filter(path => !path.includes('.json'))).toEqual([]);
});
