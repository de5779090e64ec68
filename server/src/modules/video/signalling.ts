import websocket from '@fastify/websocket';
import {
  type ClientMessage,
  clientMessage,
  MAX_SIGNAL_BYTES,
  SIGNALLING_PATH,
} from '@learning/core/contract/video';
import { SECOND } from '@learning/core/rules/time';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Clock } from '../../platform/clock';
import { dismiss, type Room } from './Room';

/** Also keeps a quiet connection open through a proxy. */
const HEARTBEAT = 20 * SECOND;

function parse(text: string): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function serve(socket: WebSocket, room: Room | undefined, clock: Clock): void {
  let act: ((message: ClientMessage) => void) | undefined;
  let answered = false;
  socket.on('pong', () => (answered = true));
  socket.on('message', data => {
    const message = parse(String(data));
    if (!act && message?.type === 'enter') {
      act = room?.enter(socket, message, clock.now());
      answered = true;
    }
    if (act && message) {
      act(message);
    } else {
      dismiss(socket, 'refused');
    }
  });

  const heartbeat = setInterval(() => {
    if (act && answered) {
      answered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT);
  socket.on('close', () => clearInterval(heartbeat));
}

export async function serveSignalling(
  app: FastifyInstance,
  rooms: Map<string, Room>,
  clock: Clock,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_SIGNAL_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A polite close would wait for devices that have lost their network.
    preClose: done => {
      app.websocketServer.clients.forEach(socket => socket.terminate());
      app.websocketServer.close(() => done());
    },
  });
  app.get<{ Params: { room: string } }>(
    `${SIGNALLING_PATH}/:room`,
    { websocket: true },
    (socket, request) => serve(socket, rooms.get(request.params.room), clock),
  );
}
