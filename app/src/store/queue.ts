import type { RequestOf, Route } from '@learning/core/contract/route';
import { MINUTE, SECOND } from '@learning/core/rules/time';
import { isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { api } from '../services/api';
import { type ApiError, deviceError, toApiError } from '../services/apiError';
import { type RequestParts, send } from '../services/client';
import { selectOnline } from './connectivitySlice';
import { cameOnline, foregrounded, listen, signedIn, signedOut } from './events';
import {
  delivered,
  entriesAdded,
  entriesDropped,
  isWaiting,
  laneStalled,
  QUEUE_FORMAT,
  type QueueEntry,
  refused,
  selectQueue,
} from './queueSlice';
import type { AppThunk } from './reducer';
import { type Storage, storageOf } from './storage';

const PREFIX = 'queue/';
const FIRST_RETRY = 2 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;

interface Lane {
  sending?: Promise<void>;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

/** The signed-in person's queue. Work begun for one stops as soon as this is another. */
interface OpenQueue {
  storage: Storage;
  restored: Promise<void>;
  lanes: Map<string, Lane>;
  lastPosition: number;
}

let open: OpenQueue | null = null;

// One row for each entry, so that two browser tabs never overwrite each other's.
const rowOf = ({ id }: QueueEntry): string => PREFIX + id;

/** A row that outlives this is sent again, and the server takes repeats. */
const erase = ({ storage }: OpenQueue, entries: QueueEntry[]): Promise<void> | undefined =>
  entries.length > 0 ? storage.remove(...entries.map(rowOf)).catch(() => {}) : undefined;

/** Whether our server has said no for good. After a 401, the entry waits for its owner to sign in. */
const isRefusal = ({ status }: ApiError): boolean =>
  status !== null && status < 500 && ![401, 408, 429].includes(status);

const drop =
  (queue: OpenQueue, entries: QueueEntry[]): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(entriesDropped(entries.map(({ id }) => id)));
    await erase(queue, entries);
  };

/** True once the server has taken or refused the entry. */
const deliver =
  (queue: OpenQueue, entry: QueueEntry): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const outcome = await send(entry.route, entry.request).then(
      reply => ({ reply, error: null }),
      (error: unknown) => ({ reply: null, error: toApiError(error) }),
    );
    if (queue !== open || (outcome.error && !isRefusal(outcome.error))) {
      return false;
    }
    if (!outcome.error) {
      dispatch(delivered({ entry, reply: outcome.reply }));
      await erase(queue, [entry]);
    } else if (entry.label) {
      const warning = { ...entry, refusal: outcome.error.message };
      dispatch(refused(warning));
      await queue.storage.set(rowOf(entry), warning).catch(() => {});
    } else {
      await dispatch(drop(queue, [entry]));
    }
    dispatch(api.util.invalidateTags(entry.invalidates));
    return true;
  };

const sendLane =
  (queue: OpenQueue, name: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const lane = queue.lanes.get(name) ?? { failures: 0 };
    queue.lanes.set(name, lane);
    const next = (): QueueEntry | undefined =>
      queue === open
        ? selectQueue(getState()).find(entry => entry.lane === name && isWaiting(entry))
        : undefined;

    async function sendFrom(first: QueueEntry): Promise<void> {
      clearTimeout(lane.retry);
      let entry: QueueEntry | undefined = first;
      while (entry && (await dispatch(deliver(queue, entry)))) {
        lane.failures = 0;
        entry = next();
      }
      lane.sending = undefined;
      if (entry && queue === open) {
        dispatch(laneStalled(name));
        const wait = Math.min(FIRST_RETRY * 2 ** lane.failures++, SLOWEST_RETRY);
        lane.retry = setTimeout(() => dispatch(sendLane(queue, name)), wait);
      }
    }

    const first = next();
    if (first && !lane.sending) {
      lane.sending = sendFrom(first);
    }
    return lane.sending ?? Promise.resolve();
  };

/** Tries everything that waits, or one lane of it, now. Answers whether all of that has left. */
export const flushQueue =
  (lane?: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const queue = open;
    if (!queue) {
      return false;
    }
    await queue.restored;
    const waitingLanes = (): string[] =>
      selectQueue(getState())
        .filter(entry => isWaiting(entry) && entry.lane === (lane ?? entry.lane))
        .map(entry => entry.lane);
    await Promise.all([...new Set(waitingLanes())].map(name => dispatch(sendLane(queue, name))));
    return queue === open && waitingLanes().length === 0;
  };

/** Adds entries to what is shown, and erases the rows of those that they replace. */
const admit =
  (queue: OpenQueue, entries: QueueEntry[]): AppThunk =>
  (dispatch, getState) => {
    const before = [...selectQueue(getState()), ...entries];
    dispatch(entriesAdded(entries));
    const kept = new Set(selectQueue(getState()).map(({ id }) => id));
    void erase(
      queue,
      before.filter(({ id }) => !kept.has(id)),
    );
  };

export type QueueOptions = Pick<QueueEntry, 'key' | 'lane' | 'label'> &
  Partial<Pick<QueueEntry, 'invalidates'>>;

/** Resolves once the request is stored on the device, and sends it when it can. */
export const enqueue =
  <R extends Route>(
    route: R,
    request: RequestOf<R>,
    { invalidates = [], ...options }: QueueOptions,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const queue = open;
    if (!queue) {
      throw deviceError('Sign in to continue.');
    }
    await queue.restored;
    const { method, path, access } = route;
    const entry: QueueEntry = {
      ...options,
      format: QUEUE_FORMAT,
      id: randomUUID(),
      position: ++queue.lastPosition,
      route: { method, path, access, summary: '' },
      request: request as RequestParts,
      invalidates,
    };
    await queue.storage.set(rowOf(entry), entry).catch(() => {
      throw deviceError(
        'This could not be saved, as the device is full. Free some space and try again.',
      );
    });
    if (queue === open) {
      dispatch(admit(queue, [entry]));
      if (selectOnline(getState())) {
        void dispatch(sendLane(queue, entry.lane));
      }
    }
  };

/** Forgets entries: refusals that the learner has read, or requests that another has made needless. */
export const discardQueued =
  (matches: (entry: QueueEntry) => boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (open) {
      await dispatch(drop(open, selectQueue(getState()).filter(matches)));
    }
  };

/** Resolves once the rows stored before this start are in the store. */
export const queueRestored = async (): Promise<void> => open?.restored;

function close(): void {
  open?.lanes.forEach(lane => clearTimeout(lane.retry));
  open = null;
}

listen({ actionCreator: signedOut, effect: close });

listen({
  actionCreator: signedIn,
  effect: async ({ payload }, { dispatch }) => {
    close();
    const storage = storageOf(payload.userId);
    const queue: OpenQueue = {
      storage,
      lanes: new Map(),
      lastPosition: 0,
      restored: storage.entries<QueueEntry>(PREFIX).then(rows => {
        // A row from a later version of the app is left for that version.
        const entries = rows
          .map(([, entry]) => entry)
          .filter(({ format }) => format === QUEUE_FORMAT);
        queue.lastPosition = Math.max(0, ...entries.map(({ position }) => position));
        if (queue === open) {
          dispatch(admit(queue, entries));
        }
      }),
    };
    open = queue;
    await dispatch(flushQueue());
  },
});

listen({
  matcher: isAnyOf(cameOnline, foregrounded),
  effect: async (_action, { dispatch }) => {
    await dispatch(flushQueue());
  },
});
