import type { IceServer, Signal } from '@learning/core/contract/video';
import { createPeer } from '../../device/webRtc';

interface Events {
  signal: (signal: Signal) => void;
  changed: () => void;
}

/** The direct connection to one other person. Only the later arrival offers, so offers never cross. */
export class PeerLink {
  stream?: MediaStream;
  failed = false;
  private readonly peer: RTCPeerConnection;
  /** Signals apply one at a time: a candidate is refused until its description is in place. */
  private steps: Promise<void> = Promise.resolve();

  constructor(
    iceServers: IceServer[],
    private readonly own: MediaStream | undefined,
    private readonly events: Events,
  ) {
    this.peer = createPeer({ iceServers });
    own?.getTracks().forEach(track => this.peer.addTrack(track, own));
    this.peer.onicecandidate = ({ candidate: found }) => {
      if (found?.candidate) {
        const { candidate, sdpMid, sdpMLineIndex } = found;
        events.signal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
      }
    };
    this.peer.ontrack = ({ streams }) => {
      this.stream = streams[0];
      events.changed();
    };
    this.peer.onconnectionstatechange = () =>
      this.setFailed(this.peer.connectionState === 'failed');
  }

  offer(): void {
    this.queue(async () => {
      for (const kind of ['audio', 'video']) {
        if (!this.own?.getTracks().some(track => track.kind === kind)) {
          this.peer.addTransceiver(kind, { direction: 'recvonly' });
        }
      }
      await this.describe('offer', await this.peer.createOffer());
    });
  }

  receive(signal: Signal): void {
    this.queue(async () => {
      if (signal.type === 'candidate') {
        // One unusable route is no failure while others remain. The connection's state tells.
        await this.peer.addIceCandidate(signal).catch(() => undefined);
        return;
      }
      await this.peer.setRemoteDescription(signal);
      if (signal.type === 'offer') {
        await this.describe('answer', await this.peer.createAnswer());
      }
    });
  }

  close(): void {
    this.peer.close();
  }

  private async describe(type: 'offer' | 'answer', { sdp = '' }: { sdp?: string }): Promise<void> {
    // Sent first, because setting it starts the candidates, which must arrive after it.
    this.events.signal({ type, sdp });
    await this.peer.setLocalDescription({ type, sdp });
  }

  private queue(step: () => Promise<void>): void {
    this.steps = this.steps.then(step).catch(() => this.setFailed(true));
  }

  private setFailed(failed: boolean): void {
    this.failed = failed;
    this.events.changed();
  }
}
