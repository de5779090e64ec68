import { MINUTE } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { givenSession } from '../server/test/sessions/support';
import {
  button,
  expectAccessible,
  onScreen,
  openApp,
  screenshot,
  see,
  setOnline,
  startCompany,
  tap,
} from './support';

const company = await startCompany();
const PATIENTLY = { timeout: 30_000 };

/** Runs in the page: keeps media on loopback, notes each track, and can refuse the devices. */
function watchMedia(denied) {
  const { addIceCandidate } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.addIceCandidate = async function (candidate) {
    if (candidate.candidate.includes(' 127.0.0.1 ')) {
      await addIceCandidate.call(this, candidate);
    }
  };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.tracks = [];
  navigator.mediaDevices.getUserMedia = async devices => {
    if (denied) {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    const stream = await open(devices);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
}

async function joinAs(person, session, { denied = false, desk = false } = {}) {
  const page = await openApp(company, {
    as: person,
    path: `/session/${session.id}`,
    desk,
    args: ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'],
    permissions: ['camera', 'microphone'],
    allowErrors: /WebSocket/,
  });
  await see(page, session.title);
  await page.evaluate(watchMedia, denied);
  await tap(page, 'Join');
  await onScreen(page, 'Video room');
  return page;
}

async function expectPicture(page, { name }) {
  const video = page.getByRole('group', { name, exact: true }).locator('video');
  const decoded = () =>
    video.evaluate(each => (each.videoWidth ? each.getVideoPlaybackQuality().totalVideoFrames : 0));
  await expect.poll(decoded, PATIENTLY).toBeGreaterThan(5);
}

const liveTracks = page =>
  page.evaluate(() =>
    window.tracks
      .filter(track => track.readyState === 'live')
      .map(track => `${track.kind} ${track.enabled ? 'on' : 'off'}`)
      .sort(),
  );

async function givenRoom() {
  const host = await company.hire({ name: 'Hana Novak' });
  const learner = await company.hire({ name: 'Leo Martins' });
  const fields = { type: 'virtual', capacity: 6, startsIn: 5 * MINUTE, hostId: host.id };
  return { host, learner, session: await givenSession(company, fields) };
}

test('check 9: Join opens the room, people see each other, and a drop recovers by retry', async () => {
  const { host, learner, session } = await givenRoom();
  const page = await joinAs(learner, session);
  await see(page, 'Who is here (1)');
  const { items } = await company.admin.get(`/sessions/${session.id}/roster`);
  expect(items).toMatchObject([{ id: learner.id, method: 'video_join' }]);

  const hosting = await joinAs(host, session, { desk: true });
  await expectPicture(page, host);
  await expectPicture(hosting, learner);
  await tap(page, 'Mute');
  await see(hosting, 'Muted');
  await screenshot(page, 'room');
  await screenshot(hosting, 'room-desk');

  company.app.websocketServer.clients.forEach(socket => socket.terminate());
  await see(page, 'The connection to the room failed.');
  expect(await liveTracks(page)).toEqual([]);
  await setOnline(page, false);
  await see(page, "You're offline");
  await setOnline(page, true);
  await see(page, 'The connection to the room failed.');
  await tap(page, 'Retry');
  await tap(hosting, 'Retry');
  await expectPicture(page, host);
  await expectPicture(hosting, learner);
  expect(await liveTracks(page)).toEqual(['audio off', 'video on']);

  await tap(page, 'Turn camera off');
  await see(hosting, 'Camera off');
  expect(await liveTracks(page)).toEqual(['audio off', 'video off']);
  await tap(page, 'Leave');
  await see(hosting, 'Who is here (1)');
  expect(await liveTracks(page)).toEqual([]);
});

test('someone who denies the camera still watches, until the host removes them', async () => {
  const { host, learner, session } = await givenRoom();
  const hosting = await joinAs(host, session);
  await see(hosting, 'Who is here (1)');
  const page = await joinAs(learner, session, { denied: true });
  await see(page, 'No access to your camera or microphone');
  await expectPicture(page, host);
  await expect(button(page, 'Unmute')).toBeDisabled();
  await expect(button(page, /^Remove/)).toHaveCount(0);
  await expectAccessible(page);

  await tap(hosting, 'Remove Leo Martins');
  await tap(hosting.getByRole('dialog'), 'Remove');
  await see(page, 'The host removed you from this session.');
  await see(hosting, 'Who is here (1)');
});

test('the admin console says when no TURN server is set', async () => {
  const page = await openApp(company, { as: company.admin, path: '/admin' });
  await see(page, 'No TURN server is set');
});
