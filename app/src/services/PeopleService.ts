import { listRoutes } from '@learning/core/contract/lists';
import { peopleRoutes } from '@learning/core/contract/people';
import { addEndpoints } from './endpoints';

export const peopleApi = addEndpoints(({ query, paged, mutation, upload }) => ({
  lists: query(listRoutes.all, { provides: ['List'], offline: true }),
  colleagues: paged(peopleRoutes.search, { provides: ['Person'] }),
  managers: paged(peopleRoutes.managers, { provides: ['Person'] }),
  team: paged(peopleRoutes.team, { provides: ['Team'] }),
  disownReport: mutation(peopleRoutes.disown, {
    invalidates: ['Team', 'Person', 'Approval', 'Home'],
  }),
  registrationForm: query(peopleRoutes.registrationForm),
  register: mutation(peopleRoutes.register, { invalidates: ['List'] }),
  account: query(peopleRoutes.get, { provides: ['Person'] }),
  updateUser: mutation(peopleRoutes.update, {
    invalidates: ['Person', 'Team', 'List', 'Me', 'Approval'],
  }),
  setPhoto: upload(peopleRoutes.setPhoto, { invalidates: ['Person', 'Me'] }),
  removePhoto: mutation(peopleRoutes.removePhoto, { invalidates: ['Person', 'Me'] }),
}));

export const {
  useListsQuery,
  useColleaguesInfiniteQuery,
  useManagersInfiniteQuery,
  useTeamInfiniteQuery,
  useDisownReportMutation,
  useRegistrationFormQuery,
  useRegisterMutation,
  useAccountQuery,
  useUpdateUserMutation,
  useSetPhotoMutation,
  useRemovePhotoMutation,
} = peopleApi;
