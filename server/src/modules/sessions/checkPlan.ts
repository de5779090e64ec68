import type { DoubleBooking } from '@learning/core/contract/sessions';
import { DIRECT_VIDEO_SEATS, VIDEO_LIMIT_MESSAGE } from '@learning/core/rules/sessions';
import { and, eq, sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import { invalid } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import { users } from '../people/tables';
import { heldDuring } from './audience';
import { clashColumns } from './findSessions';
import type { SessionRow } from './tables';

const MAX_WARNINGS = 20;

export function assertRoomHolds({ type, capacity }: Pick<SessionRow, 'type' | 'capacity'>): void {
  if (type === 'virtual' && capacity > DIRECT_VIDEO_SEATS) {
    throw invalid('capacity', VIDEO_LIMIT_MESSAGE);
  }
}

export async function assertMayHost(scope: Scope, hostId?: string | null): Promise<void> {
  if (hostId && (await scope.db.$count(users, and(eq(users.id, hostId), users.active))) === 0) {
    throw invalid('hostId', 'Choose a host from the list.');
  }
}

type Planned = Pick<SessionRow, 'id' | 'startAt' | 'endAt' | 'type' | 'roomName' | 'hostId'>;

const sameHost = sql`s.host_id = planned."hostId"`;
const sameRoom = sql`(s.type = 'in_person' and planned.type = 'in_person'
  and lower(s.room_name) = lower(planned."roomName"))`;

const findDoubleBookings = preparedSql<DoubleBooking>(sql`
  with planned as (
    select * from json_to_recordset(${sql.placeholder('planned')}::json)
      as p(id uuid, "startAt" timestamptz, "endAt" timestamptz, type text, "roomName" text, "hostId" uuid)
  )
  select distinct found.* from planned, lateral (
    select ${clashColumns}, ${sameHost} is true as host, ${sameRoom} is true as room
    from sessions s
    where ${heldDuring(sql`planned."startAt"`, sql`planned."endAt"`)}
      and (${sameHost} or ${sameRoom}) and s.id not in (select id from planned)
    limit ${MAX_WARNINGS}) found
  order by found."startAt" limit ${MAX_WARNINGS}`);

/** Other sessions that have the host or the room at one of these times. */
export const doubleBookings = (scope: Scope, planned: Planned[]): Promise<DoubleBooking[]> =>
  findDoubleBookings(scope, {
    planned: JSON.stringify(planned.filter(session => session.hostId ?? session.roomName)),
  });
