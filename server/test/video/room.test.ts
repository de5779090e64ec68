import { createHmac } from 'node:crypto';
import { on, once } from 'node:events';
import { HOUR, MINUTE } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { readSettings } from '../../src/platform/settings';
import { book, givenSession, hireMany, refusal } from '../sessions/support';
import { startCompany } from '../support/company';
import { givenCourse } from '../support/given';

const company = await startCompany();
const { admin, clock } = company;
await company.listen();

const SENDING = { microphone: true, camera: true };
const OFFER = { type: 'offer', sdp: 'v=0' };

const givenRoom = fields =>
  givenSession(company, { type: 'virtual', capacity: 6, startsIn: 5 * MINUTE, ...fields });
const join = (person, session) => person.post(`/sessions/${session.id}/join`);
const tryJoin = async (person, session) =>
  refusal(await person.tries.post(`/sessions/${session.id}/join`));

async function connect({ url, ticket }, first = { type: 'enter', ticket, sending: SENDING }) {
  const socket = new WebSocket(url);
  const inbox = on(socket, 'message');
  const send = message => socket.send(JSON.stringify(message));
  async function next(...types) {
    const message = JSON.parse((await inbox.next()).value[0]);
    return types.includes(message.type) ? message : next(...types);
  }
  await once(socket, 'open');
  send(first);
  return { socket, send, next, reply: await next('welcome', 'dismissed') };
}

const enter = async (person, session) => connect((await join(person, session)).signalling);

test('joining names the room and records video_join once', async () => {
  const [session, learner] = [await givenRoom(), await company.hire()];
  const admission = await join(learner, session);
  await join(learner, session);
  expect(admission).toMatchObject({ roomName: `session-${session.id}`, iceServers: [] });
  expect(admission.signalling.url).toMatch(/^ws:\/\/127\.0\.0\.1:\d+\/[^?]+$/);
  const { items } = await admin.get(`/sessions/${session.id}/roster`);
  expect(items).toMatchObject([{ id: learner.id, method: 'video_join' }]);
});

test('refuses outsiders, other kinds of session and times outside the window', async () => {
  const learner = await company.hire();
  const course = await givenCourse(company);
  const forCourse = await givenRoom({ courseId: course.id });
  expect(await tryJoin(learner, forCourse)).toEqual([403, expect.stringMatching(/enrolled/)]);
  const inPerson = await givenRoom({ type: 'in_person' });
  expect(await tryJoin(learner, inPerson)).toEqual([409, expect.stringMatching(/in person/)]);

  const session = await givenRoom({ startsIn: 11 * MINUTE });
  expect((await tryJoin(company.anonymous, session))[0]).toBe(401);
  expect(await tryJoin(learner, session)).toEqual([409, expect.stringMatching(/opens 10 min/)]);
  clock.advance(2 * HOUR);
  expect(await tryJoin(learner, session)).toEqual([409, 'This session has ended.']);
  expect((await admin.get(`/sessions/${session.id}/headcount`)).attended).toBe(0);
});

test('a full room keeps places for the booked and the host, and frees an unused one', async () => {
  const [host, booked, first, second] = await hireMany(company, 4);
  const session = await givenRoom({ capacity: 2, hostId: host.id });
  await book(booked, session);
  const unused = await join(first, session);
  expect(await tryJoin(second, session)).toEqual([409, 'This room is full.']);
  await enter(booked, session);
  await enter(host, session);

  clock.advance(2 * MINUTE);
  expect((await connect(unused.signalling)).reply.reason).toBe('refused');
  expect((await enter(second, session)).reply.people).toHaveLength(3);
});

test('signalling admits only a fresh ticket for that room', async () => {
  const learner = await company.hire();
  const { signalling } = await join(learner, await givenRoom());
  const other = await join(learner, await givenRoom());
  const refused = { type: 'dismissed', reason: 'refused' };
  for (const ticket of [learner.token, other.signalling.ticket, '']) {
    expect((await connect({ ...signalling, ticket })).reply).toEqual(refused);
  }
  expect((await connect(signalling, { type: 'remove', id: 'x' })).reply).toEqual(refused);
  expect((await connect(signalling, 'nonsense')).reply).toEqual(refused);
  expect((await connect(signalling)).reply.type).toBe('welcome');
  expect((await connect(signalling)).reply).toEqual(refused);
});

test('signals are relayed, only the host removes, and a second device replaces the first', async () => {
  const [host, learner] = await hireMany(company, 2);
  const session = await givenRoom({ hostId: host.id });
  const hosting = await enter(host, session);
  const firstDevice = await enter(learner, session);
  const closed = once(firstDevice.socket, 'close');
  const learning = await enter(learner, session);
  expect((await firstDevice.next('dismissed')).reason).toBe('replaced');
  await closed;

  const [hostId, learnerId] = [hosting.reply.selfId, learning.reply.selfId];
  learning.send({ type: 'remove', id: hostId });
  learning.send({ type: 'signal', to: hostId, signal: OFFER });
  expect(await hosting.next('signal', 'dismissed')).toEqual({
    type: 'signal',
    from: learnerId,
    signal: OFFER,
  });

  learning.send({ type: 'sending', sending: { microphone: false, camera: true } });
  expect((await hosting.next('people')).people).toMatchObject([
    { name: host.name, host: true, microphone: true },
    { name: learner.name, host: false, microphone: false },
  ]);

  hosting.send({ type: 'remove', id: learnerId });
  expect((await learning.next('dismissed')).reason).toBe('removed');
  expect((await hosting.next('people')).people).toMatchObject([{ id: hostId }]);
  expect(await tryJoin(learner, session)).toEqual([403, expect.stringMatching(/removed you/)]);
});

test('TURN credentials are personal and end an hour after the session', async () => {
  const [session, learner] = [await givenRoom(), await company.hire()];
  expect(await admin.get('/video/status')).toEqual({ turnConfigured: false });
  expect((await learner.tries.get('/video/status')).status).toBe(403);
  expect(() => readSettings({ TURN_URLS: 'https://127.0.0.1' })).toThrow(/TURN_URLS/);

  const { TURN_URLS, TURN_SECRET } = readSettings({
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'shared',
  });
  Object.assign(company.services.settings, { TURN_URLS, TURN_SECRET });
  const username = `${(Date.parse(session.endAt) + HOUR) / 1000}:${learner.id}`;
  const credential = createHmac('sha1', 'shared').update(username).digest('base64');
  expect((await join(learner, session)).iceServers).toEqual([
    { urls: ['turn:127.0.0.1:3478'], username, credential },
  ]);
  expect(await admin.get('/video/status')).toEqual({ turnConfigured: true });
});
