import { randomUUID } from 'node:crypto';
import type { Session } from '@learning/core/contract/sessions';
import {
  type ClientMessage,
  type Dismissal,
  DISMISSALS,
  type Participant,
  type Sending,
  type ServerMessage,
} from '@learning/core/contract/video';
import { DIRECT_VIDEO_SEATS } from '@learning/core/rules/sessions';
import { type Instant, MINUTE, shift } from '@learning/core/rules/time';
import type { WebSocket } from 'ws';
import type { Member } from '../../platform/http/endpoint';
import { conflict, forbidden } from '../../platform/refusals';
import { newSecret, sameSecret } from '../../platform/secrets';

const TICKET_LIFE = MINUTE;

interface Place {
  userId: string;
  claim: 'host' | 'booked' | 'walkIn';
  person: Participant;
  ticket: string;
  heldUntil: Instant;
  socket?: WebSocket;
}

const send = (socket: WebSocket | undefined, message: ServerMessage): void =>
  socket?.send(JSON.stringify(message));

export function dismiss(socket: WebSocket | undefined, reason: Dismissal): void {
  send(socket, { type: 'dismissed', reason });
  socket?.close();
}

function claimOf(session: Session, user: Member): Place['claim'] {
  if (session.hostId === user.id) {
    return 'host';
  }
  return session.booking?.status === 'booked' ? 'booked' : 'walkIn';
}

/** Who is in one session's room. Nothing here awaits, so two people cannot take the last place. */
export class Room {
  private readonly places = new Map<string, Place>();
  private readonly removed = new Set<string>();
  private endAt: Instant = '';

  /** Holds a place and answers its ticket. */
  admit(session: Session, user: Member, now: Instant): string {
    this.endAt = session.endAt;
    this.dropLapsed(now);
    const claim = claimOf(session, user);
    if (claim !== 'host' && this.removed.has(user.id)) {
      throw forbidden(DISMISSALS.removed, 'removed');
    }
    const earlier = this.places.get(user.id);
    if (earlier) {
      this.vacate(earlier, 'replaced');
    } else if (!this.hasPlaceFor(claim, session)) {
      throw conflict('room_full', 'This room is full.');
    }
    const ticket = newSecret();
    const host = claim === 'host' || user.role === 'admin';
    this.places.set(user.id, {
      userId: user.id,
      claim,
      person: { id: randomUUID(), name: user.name, host, microphone: false, camera: false },
      ticket,
      heldUntil: shift(now, TICKET_LIFE),
    });
    return ticket;
  }

  /** Answers what handles the connection's later messages, or nothing if the ticket is not good here. */
  enter(
    socket: WebSocket,
    { ticket, sending }: { ticket: string; sending: Sending },
    now: Instant,
  ): ((message: ClientMessage) => void) | undefined {
    this.dropLapsed(now);
    const place = [...this.places.values()].find(
      each => !each.socket && sameSecret(each.ticket, ticket),
    );
    if (!place) {
      return undefined;
    }
    place.socket = socket;
    Object.assign(place.person, sending);
    socket.on('close', () => this.holds(place) && this.vacate(place));
    send(socket, { type: 'welcome', selfId: place.person.id, people: this.people() });
    this.announce();
    return message => this.holds(place) && this.act(place, message);
  }

  isFinished(now: Instant): boolean {
    return now > this.endAt && this.present().length === 0;
  }

  private act({ person }: Place, message: ClientMessage): void {
    if (message.type === 'sending') {
      Object.assign(person, message.sending);
      this.announce();
    } else if (message.type === 'signal') {
      const { to, signal } = message;
      send(this.find(to)?.socket, { type: 'signal', from: person.id, signal });
    } else if (message.type === 'remove' && person.host) {
      const target = this.find(message.id);
      if (target && !target.person.host) {
        this.removed.add(target.userId);
        this.vacate(target, 'removed');
      }
    }
  }

  /** The host needs no seat, and a booked seat is kept for its owner however late they come. */
  private hasPlaceFor(claim: Place['claim'], { seatsLeft }: Session): boolean {
    const seated = [...this.places.values()].filter(place => place.claim !== 'host');
    const walkIns = seated.filter(place => place.claim === 'walkIn');
    return (
      claim === 'host' ||
      (seated.length < DIRECT_VIDEO_SEATS && (claim === 'booked' || walkIns.length < seatsLeft))
    );
  }

  private vacate(place: Place, reason?: Dismissal): void {
    this.places.delete(place.userId);
    if (reason) {
      dismiss(place.socket, reason);
    }
    this.announce();
  }

  private dropLapsed(now: Instant): void {
    for (const place of this.places.values()) {
      if (!place.socket && place.heldUntil < now) {
        this.places.delete(place.userId);
      }
    }
  }

  private announce(): void {
    const people = this.people();
    this.present().forEach(place => send(place.socket, { type: 'people', people }));
  }

  private holds = (place: Place): boolean => this.places.get(place.userId) === place;
  private present = (): Place[] => [...this.places.values()].filter(place => place.socket);
  private people = (): Participant[] => this.present().map(place => place.person);
  private find = (id: string): Place | undefined =>
    this.present().find(place => place.person.id === id);
}
