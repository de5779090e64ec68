import { importRoutes } from '@learning/core/contract/imports';
import { listRoutes } from '@learning/core/contract/lists';
import { peopleRoutes } from '@learning/core/contract/people';
import { peopleImportRoutes } from '@learning/core/contract/peopleImport';
import { addEndpoints } from './endpoints';

export const peopleAdminApi = addEndpoints(({ query, paged, mutation, upload }) => ({
  everyone: paged(peopleRoutes.list, { provides: ['Person'] }),
  peopleCounts: query(peopleRoutes.counts, { provides: ['Person'] }),
  unlinkSignIn: mutation(peopleRoutes.unlink, { invalidates: ['Person'] }),
  previewPeople: upload(peopleImportRoutes.preview),
  commitPeople: mutation(importRoutes.commit, {
    invalidates: ['Person', 'Team', 'List', 'Me', 'Approval'],
  }),
  listUsage: query(listRoutes.usage, { provides: ['List'] }),
  updateList: mutation(listRoutes.update, { invalidates: ['List'] }),
  addListValue: mutation(listRoutes.add, { invalidates: ['List'] }),
  removeListValue: mutation(listRoutes.remove, { invalidates: ['List'] }),
  renameListValue: mutation(listRoutes.rename, { invalidates: ['List', 'Person', 'Course', 'Me'] }),
}));

export const {
  useEveryoneInfiniteQuery,
  usePeopleCountsQuery,
  useUnlinkSignInMutation,
  usePreviewPeopleMutation,
  useCommitPeopleMutation,
  useListUsageQuery,
  useUpdateListMutation,
  useAddListValueMutation,
  useRemoveListValueMutation,
  useRenameListValueMutation,
} = peopleAdminApi;
