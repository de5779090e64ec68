import { listRoutes } from '@learning/core/contract/lists';
import { MAX_PHOTO_BYTES, peopleRoutes } from '@learning/core/contract/people';
import { eq } from 'drizzle-orm';
import { sendCsv } from '../../platform/csv';
import { handle } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusals';
import type { ServerModule } from '../../platform/ServerModule';
import { receiveImage } from '../files/uploads';
import { countPeople, EXPORT_HEADER, exportPeople, listPeople, readAccount } from './directory';
import { readLists } from './lists';
import { toUser } from './members';
import { replacePhoto } from './photo';
import { registrationForm } from './registration';
import { findColleagues, isBelow, managesPeople } from './search';
import { users } from './tables';

const PHOTO_SIDE = 512;

/** Changes that reach other modules are in `administration`. */
export const peopleModule: ServerModule = {
  endpoints: [
    handle(peopleRoutes.registrationForm, ({ scope, caller }) =>
      registrationForm(scope, caller.identity),
    ),
    handle(peopleRoutes.me, ({ scope, user }) => toUser(scope, user)),
    handle(peopleRoutes.get, ({ scope, user, params: { id } }) => {
      if (user.id !== id && user.role !== 'admin') {
        throw notFound();
      }
      return readAccount(scope, id);
    }),
    handle(peopleRoutes.setPhoto, async ({ scope, user, request }) => {
      const options = { maxBytes: MAX_PHOTO_BYTES, ownerId: user.id, maxSide: PHOTO_SIDE };
      return replacePhoto(scope, user, (await receiveImage(scope, request, options)).id);
    }),
    handle(peopleRoutes.removePhoto, ({ scope, user }) => replacePhoto(scope, user, null)),

    handle(peopleRoutes.search, ({ scope, query }) => findColleagues(scope, query)),
    handle(peopleRoutes.managers, ({ scope, query }) =>
      findColleagues(scope, query, managesPeople),
    ),
    handle(peopleRoutes.team, ({ scope, user, query }) =>
      findColleagues(
        scope,
        query,
        query.indirect ? isBelow(user.id) : eq(users.managerId, user.id),
      ),
    ),
    handle(peopleRoutes.list, ({ scope, query }) => listPeople(scope, query)),
    handle(peopleRoutes.counts, ({ scope }) => countPeople(scope)),
    handle(peopleRoutes.export, async ({ scope, query, reply }) =>
      sendCsv(reply, 'people.csv', EXPORT_HEADER, await exportPeople(scope, query)),
    ),
    handle(listRoutes.all, ({ scope }) => readLists(scope)),
  ],
};
