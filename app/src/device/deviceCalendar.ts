import {
  type CalendarEvent,
  type EventSource,
  sameEvent,
  toEvent,
} from '@learning/core/rules/calendarEvent';
import { DAY, shift } from '@learning/core/rules/time';
import CalendarEvents from 'react-native-calendar-events';
import { deviceError } from '../services/apiError';
import { serverAddress } from '../services/client';
import { now } from '../services/clock';
import { takeTurns } from '../services/takeTurns';
import type { Storage } from '../store/storage';

/** What we last wrote to the phone's calendar for one item. */
interface Entry extends CalendarEvent {
  eventId: string;
  /** By the device's clock. */
  addedAt: number;
}

export type AddOutcome = 'added' | 'present' | 'refused' | 'downloaded';

const PREFIX = 'deviceCalendar/';
/** How long a past entry is still followed, in case its session is moved to a new date. */
const FOLLOWED_FOR = 30 * DAY;

// Two adds at once would each find no entry, and make one.
const inTurn = takeTurns();

const save = (event: CalendarEvent, target: { id: string } | { calendarId: string }) =>
  CalendarEvents.saveEvent(event.title, {
    ...target,
    startDate: event.startAt,
    endDate: event.endAt,
    location: event.location,
    // iOS reads the first two, and Android the third.
    url: event.url,
    notes: event.url,
    description: event.url,
  });

/** Left to itself, the library writes to Android's calendar number 1, whatever that is. */
async function usualCalendarId(): Promise<string> {
  const writable = (await CalendarEvents.findCalendars()).filter(each => each.allowsModifications);
  const calendar = writable.find(each => each.isPrimary) ?? writable[0];
  if (!calendar) {
    throw deviceError('This device has no calendar to add to. Set one up in its calendar app.');
  }
  return calendar.id;
}

export const addToDeviceCalendar = (storage: Storage, item: EventSource): Promise<AddOutcome> =>
  inTurn(async () => {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      return 'refused';
    }
    const event = toEvent(item, serverAddress());
    const entry = await storage.get<Entry>(PREFIX + event.uid);
    const present = entry && (await CalendarEvents.findEventById(entry.eventId));
    const eventId = await save(
      event,
      present ? { id: entry.eventId } : { calendarId: await usualCalendarId() },
    );
    await storage.set(PREFIX + event.uid, { ...event, eventId, addedAt: Date.now() });
    return present ? 'present' : 'added';
  });

export const uidsOnDevice = async (storage: Storage): Promise<string[]> =>
  (await storage.entries<Entry>(PREFIX)).map(([, entry]) => entry.uid);

async function follow(storage: Storage, entry: Entry, event: CalendarEvent | undefined) {
  const key = PREFIX + entry.uid;
  if (!event && entry.endAt < shift(now(), -FOLLOWED_FOR)) {
    return storage.remove(key);
  }
  // The list leaves out what is over and what is more than a year away.
  const outOfSight = !event && (entry.endAt < now() || entry.startAt > shift(now(), 364 * DAY));
  if (outOfSight || (event && sameEvent(entry, event))) {
    return;
  }
  const present = await CalendarEvents.findEventById(entry.eventId);
  if (present && event) {
    await save(event, { id: entry.eventId });
    return storage.set(key, { ...entry, ...event });
  }
  if (present) {
    await CalendarEvents.removeEvent(entry.eventId);
  }
  return storage.remove(key);
}

/**
 * Moves and removes entries to match the whole of a person's upcoming items. An entry made after
 * those were asked for, at `askedAt`, is newer than they are. One that its owner deleted stays gone.
 */
export const syncDeviceCalendar = (
  storage: Storage,
  items: EventSource[],
  askedAt: number,
): Promise<void> =>
  inTurn(async () => {
    const entries = (await storage.entries<Entry>(PREFIX)).map(([, entry]) => entry);
    if (entries.length === 0 || (await CalendarEvents.checkPermissions()) !== 'authorized') {
      return;
    }
    const events = new Map(
      items.map(item => toEvent(item, serverAddress())).map(event => [event.uid, event]),
    );
    for (const entry of entries.filter(({ addedAt }) => addedAt < askedAt)) {
      await follow(storage, entry, events.get(entry.uid));
    }
  });
