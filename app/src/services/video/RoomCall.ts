import {
  type Admission,
  type ClientMessage,
  DISMISSALS,
  type Participant,
  type Sending,
  type ServerMessage,
  SIGNALLING_PATH,
} from '@learning/core/contract/video';
import { type Devices, openDevices, releaseDevices } from '../../device/webRtc';
import { toApiError } from '../apiError';
import { apiUrl } from '../client';
import { PeerLink } from './PeerLink';

export interface Tile extends Participant {
  own: boolean;
  stream?: MediaStream;
  unreachable: boolean;
}

export type CallState =
  | { phase: 'joining' }
  | { phase: 'live'; tiles: Tile[]; available: Sending }
  | { phase: 'ended'; code: string; message: string };

/** Small, because every other person gets their own copy. */
const CAMERA = { facingMode: 'user', width: 640, height: 360, frameRate: 20 } as const;
const DEVICE_CHOICES: Devices[] = [
  { audio: true, video: CAMERA },
  { audio: true, video: false },
  { audio: false, video: CAMERA },
];

/** Whichever of the camera and microphone can be had. With neither, the person still watches. */
async function openAvailableDevices(): Promise<MediaStream | undefined> {
  for (const devices of DEVICE_CHOICES) {
    const stream = await openDevices(devices).catch(() => undefined);
    if (stream) {
      return stream;
    }
  }
  return undefined;
}

/** One stay in a room, from joining to leaving. A retry is a new call. */
export class RoomCall {
  private own?: MediaStream;
  private socket?: WebSocket;
  private selfId?: string;
  private people: Participant[] = [];
  private readonly links = new Map<string, PeerLink>();
  private left = false;

  constructor(
    private wanted: Sending,
    private readonly onChange: (state: CallState) => void,
  ) {}

  async start(join: () => Promise<Admission>): Promise<void> {
    this.onChange({ phase: 'joining' });
    try {
      // Devices come first: a ticket would lapse while the permission question is on screen.
      this.own = await openAvailableDevices();
      const admission = this.left ? undefined : await join();
      if (admission && !this.left) {
        this.connect(admission);
      } else {
        this.leave();
      }
    } catch (error) {
      const { code, message } = toApiError(error);
      this.end(code, message);
    }
  }

  setSending(wanted: Sending): void {
    this.wanted = wanted;
    this.send({ type: 'sending', sending: this.applyWanted() });
  }

  remove(id: string): void {
    this.send({ type: 'remove', id });
  }

  leave(): void {
    this.left = true;
    this.socket?.close();
    this.links.forEach(link => link.close());
    this.links.clear();
    if (this.own) {
      releaseDevices(this.own);
      this.own = undefined;
    }
  }

  private connect(admission: Admission): void {
    // The address by which this device reached the API may not be the server's public one.
    const address = apiUrl(`${SIGNALLING_PATH}/${admission.roomName}`);
    const { ticket } = admission.signalling;
    this.socket = new WebSocket(address.replace(/^http/, 'ws'));
    this.socket.onopen = () => this.send({ type: 'enter', ticket, sending: this.applyWanted() });
    this.socket.onclose = () => this.end('dropped', 'The connection to the room failed.');
    this.socket.onmessage = ({ data }) => {
      if (!this.left) {
        this.receive(JSON.parse(String(data)) as ServerMessage, admission);
      }
    };
  }

  private receive(message: ServerMessage, { iceServers }: Admission): void {
    if (message.type === 'dismissed') {
      this.end(message.reason, DISMISSALS[message.reason]);
      return;
    }
    if (message.type === 'signal') {
      this.links.get(message.from)?.receive(message.signal);
      return;
    }
    this.people = message.people;
    if (message.type === 'welcome') {
      this.selfId = message.selfId;
    }
    for (const [id, link] of this.links) {
      if (!this.people.some(person => person.id === id)) {
        link.close();
        this.links.delete(id);
      }
    }
    for (const { id } of this.people) {
      if (id !== this.selfId && !this.links.has(id)) {
        const link = new PeerLink(iceServers, this.own, {
          signal: signal => this.send({ type: 'signal', to: id, signal }),
          changed: () => this.publish(),
        });
        this.links.set(id, link);
        if (message.type === 'welcome') {
          link.offer();
        }
      }
    }
    this.publish();
  }

  private available(): Sending {
    return {
      microphone: Boolean(this.own?.getAudioTracks().length),
      camera: Boolean(this.own?.getVideoTracks().length),
    };
  }

  /** Switches the tracks, and answers what is really being sent. */
  private applyWanted(): Sending {
    const { microphone, camera } = this.wanted;
    this.own?.getTracks().forEach(track => {
      track.enabled = track.kind === 'audio' ? microphone : camera;
    });
    const has = this.available();
    return { microphone: microphone && has.microphone, camera: camera && has.camera };
  }

  private publish(): void {
    if (this.left) {
      return;
    }
    const tiles = this.people.map(person => {
      const own = person.id === this.selfId;
      const link = this.links.get(person.id);
      return { ...person, own, stream: own ? this.own : link?.stream, unreachable: !!link?.failed };
    });
    this.onChange({ phase: 'live', tiles, available: this.available() });
  }

  private send(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  private end(code: string, message: string): void {
    if (!this.left) {
      this.leave();
      this.onChange({ phase: 'ended', code, message });
    }
  }
}
