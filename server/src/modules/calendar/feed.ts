import { calendarRoutes } from '@learning/core/contract/calendar';
import { fillPath } from '@learning/core/contract/route';
import { type CalendarEvent, sameEvent, toEvent } from '@learning/core/rules/calendarEvent';
import { DAY, type Instant, MINUTE, shift } from '@learning/core/rules/time';
import { and, eq } from 'drizzle-orm';
import { found } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { digest, newSecret } from '../../platform/secrets';
import { users } from '../people/tables';
import { calendarItemsFrom } from './calendarItems';
import { toICalendar } from './iCalendar';
import { calendarFeeds, type FeedEntry } from './tables';

const HISTORY = 30 * DAY;
const MAX_EVENTS = 5000;

interface FeedState {
  createdAt: Instant | null;
  lastReadAt: Instant | null;
}

export async function feedState(scope: Scope, userId: string): Promise<FeedState> {
  const [feed] = await scope.db
    .select({ createdAt: calendarFeeds.createdAt, lastReadAt: calendarFeeds.lastReadAt })
    .from(calendarFeeds)
    .where(eq(calendarFeeds.userId, userId));
  return feed ?? { createdAt: null, lastReadAt: null };
}

export async function createFeed(
  scope: Scope,
  userId: string,
): Promise<FeedState & { url: string }> {
  const token = newSecret();
  const set = { tokenHash: digest(token), createdAt: scope.now, lastReadAt: null };
  await scope.db
    .insert(calendarFeeds)
    .values({ userId, ...set })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set });
  return {
    ...set,
    url: `${scope.settings.PUBLIC_URL}/api${fillPath(calendarRoutes.readFeed.path, { token })}`,
  };
}

export async function revokeFeed(scope: Scope, userId: string): Promise<void> {
  await scope.db
    .update(calendarFeeds)
    .set({ tokenHash: null, createdAt: null, lastReadAt: null })
    .where(eq(calendarFeeds.userId, userId));
}

/**
 * Compares the calendar with what the feed said last. That one comparison catches every cause of
 * change, from a moved session to a withdrawal, without those parts knowing of feeds.
 */
function revise(before: FeedEntry[], events: CalendarEvent[], now: Instant): FeedEntry[] {
  const left = new Map(before.map(entry => [entry.uid, entry]));
  const current = events.map(event => {
    const old = left.get(event.uid);
    left.delete(event.uid);
    return old && !old.cancelled && sameEvent(old, event)
      ? old
      : { ...event, sequence: old ? old.sequence + 1 : 0, cancelled: false, changedAt: now };
  });
  const gone = [...left.values()]
    .filter(entry => entry.endAt > shift(now, -HISTORY))
    .map(entry =>
      entry.cancelled
        ? entry
        : { ...entry, sequence: entry.sequence + 1, cancelled: true, changedAt: now },
    );
  return [...current, ...gone];
}

async function eventsOf(scope: Scope, userId: string): Promise<CalendarEvent[]> {
  const items = await calendarItemsFrom(scope, userId, shift(scope.now, -HISTORY), MAX_EVENTS);
  return items.map(item => toEvent(item, scope.settings.PUBLIC_URL));
}

export const readFeed = (scope: Scope, token: string): Promise<string> =>
  scope.transact(async tx => {
    const [feed] = await tx.db
      .select({ userId: calendarFeeds.userId, entries: calendarFeeds.entries })
      .from(calendarFeeds)
      .innerJoin(users, and(eq(users.id, calendarFeeds.userId), users.active))
      .where(eq(calendarFeeds.tokenHash, digest(token)))
      .for('no key update', { of: calendarFeeds });
    const { userId, entries: before } = found(feed);
    const entries = revise(before, await eventsOf(tx, userId), tx.now);
    const changed =
      entries.some((entry, index) => entry !== before[index]) || entries.length !== before.length;
    await tx.db
      .update(calendarFeeds)
      .set({ lastReadAt: tx.now, ...(changed && { entries }) })
      .where(eq(calendarFeeds.userId, userId));
    return toICalendar(entries, `${tx.settings.COMPANY_NAME} learning`);
  });

/** A file downloaded later replaces an earlier one, because its sequence counts minutes. */
export async function eventFile(scope: Scope, userId: string, itemId: string): Promise<string> {
  const event = found((await eventsOf(scope, userId)).find(({ uid }) => uid.includes(itemId)));
  const sequence = Math.floor(Date.parse(scope.now) / MINUTE);
  return toICalendar([{ ...event, sequence, cancelled: false, changedAt: scope.now }]);
}
