import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { GIVE_UP_AFTER, LEASE } from '../../src/modules/mail/outbox';
import { mailModule } from '../../src/modules/mail/sendMail';
import { openScope } from '../../src/platform/scope';
import { startCompany } from '../support/company';
import { enroll, givenCourse } from '../support/given';

const refusal = responseCode => responseCode && Object.assign(new Error('No'), { responseCode });
const unquote = raw =>
  decodeURIComponent(raw.replaceAll('=\r\n', '').replace(/[=]([0-9A-F]{2})/g, '%$1'));

let post;
beforeEach(() => {
  post = { received: [], refuses: {} };
});
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(refusal(post.outage)),
  onRcptTo: ({ address }, _session, done) => done(refusal(post.refuses[address])),
  async onData(stream, { envelope }, done) {
    const raw = await text(stream);
    await post.whileReceiving?.();
    post.received.push({ to: envelope.rcptTo.map(to => to.address).join(), raw: unquote(raw) });
    done();
  },
});
await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise(resolve => smtp.close(resolve)));

const company = await startCompany({
  env: {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://learning.example.com',
  },
});
const course = await givenCourse(company, { steps: [{ approverType: 'manager' }] });
const recipients = () => post.received.map(mail => mail.to);

const sweep = (changed = {}) =>
  mailModule.timedWork[0].run(
    openScope({ ...company.services, settings: { ...company.services.settings, ...changed } }),
  );

async function managerWithRequests(count = 1) {
  const manager = await company.hire({ role: 'manager' });
  const requests = [];
  while (requests.length < count) {
    const learner = await company.hire({ manager });
    requests.push({ ...(await enroll(learner, course)), learner });
  }
  company.clock.advance(1);
  return { manager, requests };
}

const approve = (manager, { id }) =>
  manager.post(`/enrollments/${id}/decision`, { step: 1, decision: 'approve' });

test('the approver and then the learner get one email each, with a link to the screen', async () => {
  const { manager, requests } = await managerWithRequests();
  const [request] = requests;
  await company.runTimedWork();
  await approve(manager, request);
  await sweep({ MAIL_FROM: 'Academy <academy@example.com>' });
  company.clock.advance(LEASE);
  await sweep();

  expect(recipients()).toEqual([manager.email, request.learner.email]);
  const [asked, told] = post.received.map(mail => mail.raw);
  expect(asked).toContain('From: Example Company <learning@example.com>');
  expect(asked).toContain('Subject: A nomination needs your decision');
  expect(asked).toContain('Content-Type: text/plain');
  expect(asked).toContain(`https://learning.example.com/approval/${request.id}`);
  expect(told).toContain('From: Academy <academy@example.com>');
  expect(told).toContain(`https://learning.example.com/enrollment/${request.id}`);
});

test('several notices make one digest, even when servers sweep at once', async () => {
  const { manager, requests } = await managerWithRequests(3);
  await Promise.all([sweep(), sweep(), sweep()]);
  expect(recipients()).toEqual([manager.email]);
  expect(post.received[0].raw).toContain('Subject: 3 learning updates');
  requests.forEach(({ id }) => expect(post.received[0].raw).toContain(`/approval/${id}`));
});

test('a decision goes through while its request is still being emailed', async () => {
  const { manager, requests } = await managerWithRequests();
  post.whileReceiving = () => {
    post.whileReceiving = undefined;
    return approve(manager, requests[0]);
  };
  await sweep();
  expect(recipients()).toEqual([manager.email, requests[0].learner.email]);
});

test('nobody is emailed who has turned it off or been deactivated', async () => {
  const { manager, requests } = await managerWithRequests();
  await manager.patch(`/users/${manager.id}`, { wantsMail: false });
  await approve(manager, requests[0]);
  await company.admin.patch(`/users/${requests[0].learner.id}`, { active: false });
  await sweep();
  await manager.patch(`/users/${manager.id}`, { wantsMail: true });
  company.clock.advance(LEASE);
  await sweep();
  expect(recipients()).toEqual([]);
});

test('without a mail server nothing is sent, or kept for when there is one', async () => {
  await managerWithRequests();
  await sweep({ SMTP_URL: undefined });
  await sweep();
  expect(recipients()).toEqual([]);
});

test('an email is sent after an outage', async () => {
  const { manager } = await managerWithRequests();
  post.outage = 421;
  await expect(sweep()).rejects.toThrow('not sent');
  post.outage = undefined;
  await sweep();
  expect(recipients()).toEqual([]);
  company.clock.advance(LEASE);
  await sweep();
  expect(recipients()).toEqual([manager.email]);
});

test('a refused address holds nobody up, and only a passing refusal is tried again', async () => {
  const { manager: gone } = await managerWithRequests();
  const { manager: full } = await managerWithRequests();
  const { manager: fine } = await managerWithRequests();
  post.refuses = { [gone.email]: 550, [full.email]: 452 };
  await expect(sweep()).rejects.toThrow('not sent');
  post.refuses = {};
  company.clock.advance(LEASE);
  await sweep();
  expect(recipients()).toEqual([fine.email, full.email]);
});

test('an email that is days late is given up', async () => {
  await managerWithRequests();
  company.clock.advance(GIVE_UP_AFTER);
  await sweep();
  expect(recipients()).toEqual([]);
});
