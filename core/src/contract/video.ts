import * as z from 'zod';
import { route } from './route';
import { idView } from './views';

export const SIGNALLING_PATH = '/api/video/signalling';
export const MAX_SIGNAL_BYTES = 64 * 1024;

const iceServerView = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.output<typeof iceServerView>;

const admissionView = z.object({
  sessionId: idView,
  roomName: z.string(),
  signalling: z.object({
    url: z.string(),
    /** Opens one connection. It goes in the first message, so that no access log holds it. */
    ticket: z.string(),
  }),
  iceServers: z.array(iceServerView),
});
export type Admission = z.output<typeof admissionView>;

export const videoRoutes = {
  join: route({
    method: 'POST',
    path: '/sessions/:id/join',
    summary: "Take a place in a virtual session's room, which marks attendance",
    access: 'member',
    response: admissionView,
  }),
  status: route({
    method: 'GET',
    path: '/video/status',
    summary: 'Whether a TURN server is set',
    access: 'admin',
    response: z.object({ turnConfigured: z.boolean() }),
  }),
};

const sending = z.object({ microphone: z.boolean(), camera: z.boolean() });
export type Sending = z.output<typeof sending>;

const signal = z.union([
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullish(),
    sdpMLineIndex: z.number().nullish(),
  }),
]);
export type Signal = z.output<typeof signal>;

export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('enter'), ticket: z.string(), sending }),
  z.object({ type: z.literal('sending'), sending }),
  z.object({ type: z.literal('signal'), to: z.string(), signal }),
  z.object({ type: z.literal('remove'), id: z.string() }),
]);
export type ClientMessage = z.output<typeof clientMessage>;

export interface Participant extends Sending {
  /** Names the connection, so signals meant for someone's earlier one are never delivered. */
  id: string;
  name: string;
  /** The session's host, or a training admin. They may remove people. */
  host: boolean;
}

export const DISMISSALS = {
  refused: 'The room did not let you in.',
  removed: 'The host removed you from this session.',
  replaced: 'You joined this room from another device.',
};
export type Dismissal = keyof typeof DISMISSALS;

export type ServerMessage =
  | { type: 'welcome'; selfId: string; people: Participant[] }
  | { type: 'people'; people: Participant[] }
  | { type: 'signal'; from: string; signal: Signal }
  | { type: 'dismissed'; reason: Dismissal };
