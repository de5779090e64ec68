import { peopleRoutes } from '@learning/core/contract/people';
import { fold } from '@learning/core/rules/search';
import { handle } from '../../platform/http/endpoint';
import { found } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { memberColumns, toUser } from './members';
import { users } from './tables';

export const peopleModule: ServerModule = {
  endpoints: [
    handle(peopleRoutes.register, async ({ scope, caller: { identity }, body }) => {
      const { issuer, subject, email } = identity;
      const [user] = await scope.db
        .insert(users)
        .values({
          ...body,
          issuer,
          subject,
          email,
          role: scope.settings.ADMIN_EMAILS.includes(email) ? 'admin' : 'learner',
          searchText: fold(`${body.name} ${email}`),
          registeredAt: scope.now,
          createdAt: scope.now,
        })
        .onConflictDoUpdate({ target: [users.issuer, users.subject], set: { email } })
        .returning(memberColumns);
      return toUser(found(user));
    }),
    handle(peopleRoutes.me, ({ user }) => toUser(user)),
  ],
};
