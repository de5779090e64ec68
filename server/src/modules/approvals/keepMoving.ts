import { sql } from 'drizzle-orm';
import { preparedSql } from '../../platform/database/statements';
import type { TimedWork } from '../../platform/jobs';
import { notify } from '../notifications/notify';
import { announceDelegations } from './delegations';
import { isEscalated, needsReminder } from './holding';
import { writeLog } from './log';
import { type Held, heldAfter, holderNotices } from './notices';
import { rerouteOpenRequests } from './reroute';

const markEscalated = preparedSql<Held>(
  heldAfter(sql`
    update approval_requests r set admins_told = true, reminded = true
    where r.open and not r.admins_told and ${isEscalated} returning r.*`),
);

const markReminded = preparedSql<Held>(
  heldAfter(sql`
    update approval_requests r set reminded = true
    where r.open and not r.reminded and ${needsReminder} returning r.*`),
);

/** Each mark commits with its notices, so a restart or a second server neither loses nor repeats one. */
export const keepRequestsMoving: TimedWork = {
  name: 'keep-requests-moving',
  run: scope =>
    scope.transact(async tx => {
      // This takes the routing lock, and mends any change to people that came by no route of ours.
      await rerouteOpenRequests(tx);
      await announceDelegations(tx);
      const escalated = await markEscalated(tx, { now: tx.now });
      const reminded = await markReminded(tx, { now: tx.now });
      await writeLog(
        tx,
        escalated.map(({ id, step }) => ({ enrollmentId: id, action: 'escalated', step })),
      );
      await notify(tx, [
        ...holderNotices('approval_escalated', escalated),
        ...holderNotices('approval_reminder', reminded),
      ]);
    }),
};
