import { DAY, MINUTE } from '@learning/core/rules/time';
import { describe, expect, test } from 'vitest';
import { addStarterBadges } from '../../src/modules/recognition/badges';
import { openScope } from '../../src/platform/scope';
import { startCompany } from '../support/company';
import { balanceOf, earn, hireWith100Points } from '../support/points';
import { noticesOf, readInPairs } from './support';

// Far from UTC, so that the company's days and weeks differ from the server's.
const company = await startCompany({ env: { TIME_ZONE: 'Pacific/Auckland' } });
const { admin, clock, hire } = company;

const board = async (person, query) =>
  (await readInPairs(person, `/leaderboard?${query}`)).map(row => [row.rank, row.name, row.points]);

describe('the leaderboard', () => {
  test('ranks by points, then by who got there first, in each scope and window', async () => {
    const [ana, ben, cy, dee, eve] = [
      await hire({ name: 'Ana' }),
      await hire({ name: 'Ben' }),
      await hire({ name: 'Cy', department: 'Sales' }),
      await hire({ name: 'Dee', department: 'Sales' }),
      await hire({ name: 'Eve' }),
    ];
    clock.set('2027-01-10T23:55:00+13:00');
    for (const [person, reason] of [
      [ana, 'module_completed'],
      [dee, 'course_completed'],
      [cy, 'perfect_score'],
    ]) {
      await earn(company, person, reason);
      clock.advance(MINUTE);
    }
    clock.set('2027-01-11T00:00:00+13:00');
    expect(await board(ana, 'window=weekly')).toEqual([]);
    await earn(company, ben, 'perfect_score');
    clock.advance(MINUTE);
    await earn(company, ana, 'module_completed');

    expect(await board(ana, '')).toEqual([
      [1, 'Dee', 50],
      [2, 'Cy', 10],
      [3, 'Ben', 10],
      [4, 'Ana', 10],
    ]);
    expect(await board(ana, 'window=weekly')).toEqual([
      [1, 'Ben', 10],
      [2, 'Ana', 5],
    ]);
    expect(await board(cy, 'scope=department')).toEqual([
      [1, 'Dee', 50],
      [2, 'Cy', 10],
    ]);
    expect(await board(cy, 'scope=department&window=weekly')).toEqual([]);

    const myPlace = async (person, query = '') =>
      (await person.get(`/leaderboard?limit=1&${query}`)).me;
    expect(await myPlace(ben)).toMatchObject({ rank: 3, points: 10 });
    expect(await myPlace(ana, 'scope=department&window=weekly')).toMatchObject({
      rank: 2,
      points: 5,
    });
    expect(await myPlace(eve)).toBeNull();

    await admin.patch(`/users/${cy.id}`, { department: 'Customer Care' });
    await admin.patch(`/users/${dee.id}`, { active: false });
    expect(await myPlace(ana)).toMatchObject({ rank: 3 });
    expect(await myPlace(ana, 'scope=department')).toMatchObject({ rank: 3 });
  });

  test('refuses a cursor that it did not make', async () => {
    expect((await admin.tries.get('/leaderboard?cursor=abc')).status).toBe(400);
  });
});

describe('badges', () => {
  const earnedBy = async person =>
    (await readInPairs(person, '/badges')).filter(badge => badge.earnedAt).map(badge => badge.name);

  test('a new company has the four, and each is awarded once', async () => {
    const learner = await hire();
    await earn(company, learner, 'module_completed', 'assessment_passed');
    expect(await earnedBy(learner)).toEqual([]);

    await earn(company, learner, 'perfect_score', 'course_completed');
    for (let course = 2; course <= 4; course++) {
      await earn(company, learner, 'perfect_score', 'course_completed');
    }
    expect(await earnedBy(learner)).toEqual(['First course', 'Perfect score']);

    await earn(company, learner, 'course_completed');
    expect((await noticesOf(company, learner, 'badge_earned')).map(notice => notice.body)).toEqual([
      'First course',
      'Perfect score',
      'Five courses',
    ]);
  });

  test("a streak is seven of the company's days in a row, and only learning counts", async () => {
    const learner = await hire();
    const spendDays = async (...reasons) => {
      for (const reason of reasons) {
        clock.advance(DAY);
        await earn(company, learner, reason);
        await earn(company, learner, reason);
      }
    };
    clock.set('2027-02-01T23:59:00+13:00');
    await spendDays(...Array(6).fill('module_completed'), 'forum_answer');
    await spendDays(...Array(6).fill('module_completed'));
    expect(await earnedBy(learner)).toEqual([]);

    clock.advance(MINUTE);
    await earn(company, learner, 'module_completed');
    expect(await earnedBy(learner)).toEqual(['Seven-day streak']);
  });

  test("an admin's badges are awarded too, and their edits survive a restart", async () => {
    const learner = await hire();
    const [starter] = (await admin.get('/badges')).items;
    const input = { name: 'Pioneer', rule: 'first_course' };
    expect((await learner.tries.post('/badges', input)).status).toBe(403);
    await admin.post('/badges', input);
    await admin.patch(`/badges/${starter.id}`, { name: 'Off the mark' });
    await addStarterBadges(openScope(company.services));

    await earn(company, learner, 'course_completed');
    expect(await earnedBy(learner)).toEqual(['Off the mark', 'Pioneer']);
  });
});

describe('rewards', () => {
  const offer = (costPoints, stock) => admin.post('/rewards', { name: 'Mug', costPoints, stock });
  const stockOf = async ({ id }) =>
    (await readInPairs(admin, '/rewards')).find(reward => reward.id === id).stock;

  test('are refused without the points or the stock, and nothing changes', async () => {
    const learner = await hireWith100Points(company);
    for (const [reward, message] of [
      [await offer(101, 1), 'Not enough points'],
      [await offer(100, 0), 'Out of stock'],
    ]) {
      const refusal = await learner.tries.post(`/rewards/${reward.id}/redeem`);
      expect(refusal).toMatchObject({ status: 409, body: { message } });
      expect(await stockOf(reward)).toBe(reward.stock);
    }
    expect(await balanceOf(learner)).toBe(100);
  });

  test('a repeated Idempotency-Key is one purchase; without a key each request is one', async () => {
    const [learner, other] = [await hireWith100Points(company), await hireWith100Points(company)];
    const reward = await offer(30, 5);
    const path = `/rewards/${reward.id}/redeem`;
    const key = { 'idempotency-key': 'one' };

    const first = await learner.post(path, {}, key);
    expect(first).toMatchObject({ userId: learner.id, rewardId: reward.id, status: 'requested' });
    expect(await learner.post(path, {}, key)).toEqual(first);
    expect((await other.post(path, {}, key)).userId).toBe(other.id);
    await learner.post(path);
    await learner.post(path);
    expect([await balanceOf(learner), await stockOf(reward)]).toEqual([10, 1]);

    const elsewhere = await learner.tries.post(
      `/rewards/${(await offer(1, 1)).id}/redeem`,
      {},
      key,
    );
    expect(elsewhere.body.code).toBe('key_reused');
  });

  test('cancelling refunds the price paid once, and neither step moves the leaderboard', async () => {
    const learner = await hireWith100Points(company);
    const reward = await offer(60, 1);
    const { me } = await learner.get('/leaderboard');
    const { id } = await learner.post(`/rewards/${reward.id}/redeem`);
    expect((await learner.get('/leaderboard')).me).toEqual(me);
    await admin.patch(`/rewards/${reward.id}`, { costPoints: 90 });

    const path = `/redemptions/${id}`;
    expect((await learner.tries.patch(path, { status: 'cancelled' })).status).toBe(403);
    await admin.patch(path, { status: 'cancelled' });
    await admin.patch(path, { status: 'cancelled' });
    expect((await admin.tries.patch(path, { status: 'fulfilled' })).status).toBe(409);

    expect([await balanceOf(learner), await stockOf(reward)]).toEqual([100, 1]);
    expect((await learner.get('/leaderboard')).me).toEqual(me);
    expect((await readInPairs(learner, '/points')).map(row => [row.reason, row.amount])).toEqual([
      ['refunded', 60],
      ['redeemed', -60],
      ['course_completed', 50],
      ['course_completed', 50],
    ]);
  });

  test('a fulfilled redemption leaves the queue and cannot be refunded', async () => {
    const learner = await hireWith100Points(company);
    const { id } = await learner.post(`/rewards/${(await offer(100, 1)).id}/redeem`);
    const queue = async status =>
      (await readInPairs(admin, `/redemptions?status=${status}`)).map(row => row.id);
    expect(await queue('requested')).toContain(id);

    await admin.patch(`/redemptions/${id}`, { status: 'fulfilled' });
    expect(await queue('requested')).not.toContain(id);
    expect(await queue('fulfilled')).toEqual([id]);
    expect((await admin.tries.patch(`/redemptions/${id}`, { status: 'cancelled' })).status).toBe(
      409,
    );
    expect(await balanceOf(learner)).toBe(0);
    expect(await noticesOf(company, learner, 'redemption_fulfilled')).toHaveLength(1);
  });
});
