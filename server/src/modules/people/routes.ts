import { listRoutes } from '@learning/core/contract/lists';
import { peopleRoutes } from '@learning/core/contract/people';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { readLists } from './lists';
import { toUser } from './members';
import { register, registrationForm } from './registration';
import { findColleagues, isBelow, managesPeople } from './search';
import { users } from './tables';

export const peopleModule: ServerModule = {
  endpoints: [
    handle(peopleRoutes.registrationForm, ({ scope, caller }) =>
      registrationForm(scope, caller.identity),
    ),
    handle(peopleRoutes.register, async ({ scope, caller, body }) =>
      toUser(scope, await scope.transact(tx => register(tx, caller.identity, body))),
    ),
    handle(peopleRoutes.me, ({ scope, user }) => toUser(scope, user)),
    handle(peopleRoutes.search, ({ scope, query }) => findColleagues(scope, query)),
    handle(peopleRoutes.managers, ({ scope, query }) => findColleagues(scope, query, managesPeople)),
    handle(peopleRoutes.team, ({ scope, user, query }) =>
      findColleagues(scope, query, query.indirect ? isBelow(user.id) : eq(users.managerId, user.id)),
    ),
    handle(listRoutes.all, ({ scope }) => readLists(scope)),
  ],
};
