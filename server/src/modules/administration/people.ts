import { peopleRoutes } from '@learning/core/contract/people';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import { conflict } from '../../platform/refusals';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { rerouteOpenRequests } from '../approvals/reroute';
import { revokeFeed } from '../calendar/feed';
import { changePerson, disownReport, lockPerson } from '../people/changes';
import { readAccount } from '../people/directory';
import { toUser } from '../people/members';
import { register } from '../people/registration';
import { type UserRow, users } from '../people/tables';
import { releaseSeats } from '../sessions/seats';
import { signOutEverywhere, syncDevices } from '../signIn/devices';

async function endAccess(tx: Scope, person: UserRow): Promise<void> {
  await signOutEverywhere(tx, person);
  await revokeFeed(tx, person.id);
}

export const peopleAdministrationModule: ServerModule = {
  endpoints: [
    handle(peopleRoutes.register, ({ scope, caller, body }) =>
      scope.transact(async tx => {
        const { known, user } = await register(tx, caller.identity, body);
        await syncDevices(tx, [user]);
        // A learner who was not here before has no request and decides none.
        if (
          user.role !== (known?.role ?? 'learner') ||
          (known && known.managerId !== user.managerId)
        ) {
          await rerouteOpenRequests(tx, user.id);
        }
        return toUser(tx, user);
      }),
    ),
    handle(peopleRoutes.update, ({ scope, user, params: { id }, body }) =>
      scope.transact(async tx => {
        const { before, changes } = await changePerson(tx, user, id, body);
        if (changes.active === false) {
          await endAccess(tx, before);
          await releaseSeats(tx, { userId: id });
        }
        if ([changes.managerId, changes.role, changes.active].some(value => value !== undefined)) {
          await rerouteOpenRequests(tx, id);
        }
        return readAccount(tx, id);
      }),
    ),
    handle(peopleRoutes.disown, ({ scope, user, params: { id } }) =>
      scope.transact(async tx => {
        const report = await disownReport(tx, user, id);
        await rerouteOpenRequests(tx, id);
        return report;
      }),
    ),
    handle(peopleRoutes.unlink, ({ scope, user, params: { id } }) =>
      scope.transact(async tx => {
        if (user.id === id) {
          throw conflict('own_sign_in', 'Ask another admin to reset your sign-in.');
        }
        await endAccess(tx, await lockPerson(tx, id));
        await tx.db.update(users).set({ issuer: null, subject: null }).where(eq(users.id, id));
        return readAccount(tx, id);
      }),
    ),
  ],
};
