import { DAY, shift } from '@learning/core/rules/time';
import { expect, test } from 'vitest';
import { startCompany } from '../support/company';
import { balanceOf, hireWith100Points } from '../support/points';

const company = await startCompany();
const { admin } = company;

const atOnce = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const offer = (costPoints, stock) => admin.post('/rewards', { name: 'Mug', costPoints, stock });
const stockOf = async ({ id }) =>
  (await admin.get('/rewards?limit=200')).items.find(reward => reward.id === id).stock;
const outcomes = replies => replies.map(reply => reply.body.code ?? 'ok').sort();

test('twenty simultaneous redemptions of the last item give one', async () => {
  const people = await atOnce(20, () => hireWith100Points(company));
  const reward = await offer(40, 1);
  const replies = await atOnce(20, index =>
    people[index].tries.post(`/rewards/${reward.id}/redeem`),
  );

  expect(outcomes(replies)).toEqual(['ok', ...Array(19).fill('out_of_stock')]);
  expect(await stockOf(reward)).toBe(0);
  expect((await Promise.all(people.map(balanceOf))).filter(points => points !== 100)).toEqual([60]);
});

test('a balance never goes below zero', async () => {
  const learner = await hireWith100Points(company);
  const rewards = await atOnce(20, () => offer(30, 5));
  const replies = await atOnce(20, index =>
    learner.tries.post(`/rewards/${rewards[index].id}/redeem`),
  );

  expect(outcomes(replies)).toEqual([...Array(17).fill('not_enough_points'), 'ok', 'ok', 'ok']);
  expect(await balanceOf(learner)).toBe(10);
});

test('simultaneous retries buy once, and simultaneous cancellations refund once', async () => {
  const learner = await hireWith100Points(company);
  const reward = await offer(10, 5);
  const [{ id }, ...retries] = await atOnce(10, () =>
    learner.post(`/rewards/${reward.id}/redeem`, {}, { 'idempotency-key': 'same' }),
  );
  expect(retries.map(retry => retry.id)).toEqual(Array(9).fill(id));
  expect([await balanceOf(learner), await stockOf(reward)]).toEqual([90, 4]);

  await atOnce(10, () => admin.patch(`/redemptions/${id}`, { status: 'cancelled' }));
  expect([await balanceOf(learner), await stockOf(reward)]).toEqual([100, 5]);
});

test("simultaneous replies are all counted, and stay within the day's points", async () => {
  const helper = await company.hire();
  const { id } = await admin.post('/posts', { title: 'Refunds?', body: 'Who signs them off?' });
  await atOnce(20, () => helper.post('/posts', { parentId: id, body: 'Your lead' }));

  expect(await balanceOf(helper)).toBe(20);
  expect((await admin.get(`/posts/${id}`)).replyCount).toBe(20);
});

test('simultaneous survey responses count each person once', async () => {
  const people = await atOnce(5, () => company.hire());
  const { id, questions } = await admin.post('/surveys', {
    title: 'Pace',
    closesAt: shift(company.clock.now(), DAY),
    questions: [{ type: 'single', text: 'Pace?', options: ['Slow', 'Right'] }],
  });
  const answers = { [questions[0].id]: [1] };
  await atOnce(20, index => people[index % 5].tries.post(`/surveys/${id}/responses`, { answers }));

  expect(await admin.get(`/surveys/${id}/results`)).toMatchObject({
    responseCount: 5,
    tallies: { [questions[0].id]: [0, 5] },
  });
});
