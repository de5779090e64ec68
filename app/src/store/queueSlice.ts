import type { Route } from '@learning/core/contract/route';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestParts } from '../services/client';
import type { Tag } from '../services/tags';

/** Raise it, and convert older rows in `queue.ts`, when `QueueEntry` changes shape. */
export const QUEUE_FORMAT = 1;

/** A request that waits on the device. It describes itself, so it is sent whichever screens have loaded. */
export interface QueueEntry {
  format: number;
  id: string;
  /** Entries are sent in this order. */
  position: number;
  /** A later entry with the same key replaces this one. */
  key: string;
  /** An entry waits for the earlier ones in its lane, and for no others. */
  lane: string;
  /** Names it to the learner. Without a label, it waits and fails unseen. */
  label?: string;
  route: Route;
  request: RequestParts;
  /** Refetched once the server has taken or refused it. */
  invalidates: Tag[];
  /** Why the server refused it. It is then kept only until the learner has seen that. */
  refusal?: string;
}

interface QueueState {
  entries: QueueEntry[];
  /** Lanes whose latest try got no verdict. */
  stalled: string[];
}

const initialState: QueueState = { entries: [], stalled: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entriesAdded(state, { payload }: PayloadAction<QueueEntry[]>) {
      const all = [...state.entries, ...payload].sort((a, b) => a.position - b.position);
      const latest = new Map(all.map(entry => [entry.key, entry.id]));
      state.entries = all.filter(entry => latest.get(entry.key) === entry.id);
    },
    /** `reply` is the route's answer. Listen for this to put it in the cache before the entry is missed. */
    delivered(state, { payload: { entry } }: PayloadAction<{ entry: QueueEntry; reply: unknown }>) {
      state.entries = state.entries.filter(({ id }) => id !== entry.id);
      state.stalled = state.stalled.filter(lane => lane !== entry.lane);
    },
    refused(state, { payload: entry }: PayloadAction<QueueEntry>) {
      state.entries = state.entries.map(each => (each.id === entry.id ? entry : each));
      state.stalled = state.stalled.filter(lane => lane !== entry.lane);
    },
    laneStalled(state, { payload: lane }: PayloadAction<string>) {
      state.stalled = [...new Set([...state.stalled, lane])];
    },
    entriesDropped(state, { payload: ids }: PayloadAction<string[]>) {
      state.entries = state.entries.filter(({ id }) => !ids.includes(id));
    },
  },
  selectors: {
    selectQueue: state => state.entries,
    selectStalledLanes: state => state.stalled,
  },
});

export const { entriesAdded, delivered, refused, laneStalled, entriesDropped } = queueSlice.actions;
export const { selectQueue, selectStalledLanes } = queueSlice.selectors;

export const isWaiting = (entry: QueueEntry): boolean => entry.refusal === undefined;

export const isFor = (entry: QueueEntry, { method, path }: Route): boolean =>
  entry.route.method === method && entry.route.path === path;
