import { MAX_IMPORT_BYTES } from '@learning/core/contract/imports';
import { peopleImportRoutes } from '@learning/core/contract/peopleImport';
import type { PersonRow } from '@learning/core/rules/peopleImport';
import { handle } from '../../platform/http/endpoint';
import type { ServerModule } from '../../platform/ServerModule';
import { rerouteOpenRequests } from '../approvals/reroute';
import { readUpload } from '../files/uploads';
import { type Committer, savePreview } from '../imports/previews';
import { readPeopleFile } from '../people/importFile';
import { importPeople, previewPeople } from '../people/importPeople';

export const commitPeople: Committer<PersonRow[]> = async (tx, rows) => {
  const counts = await importPeople(tx, rows);
  await rerouteOpenRequests(tx);
  return counts;
};

export const peopleImportModule: ServerModule = {
  endpoints: [
    handle(peopleImportRoutes.preview, async ({ scope, user, query, request }) => {
      const { bytes } = await readUpload(request, MAX_IMPORT_BYTES);
      const { rows, ...file } = await readPeopleFile(bytes, query);
      const plan = await previewPeople(scope, rows);
      const sound = new Set(plan.items.map(item => item.row));
      return {
        ...file,
        ...plan,
        problems: [...file.problems, ...plan.problems].sort((a, b) => a.row - b.row),
        id: await savePreview(
          scope,
          user,
          'people',
          rows.filter(({ row }) => sound.has(row)),
        ),
      };
    }),
  ],
};
