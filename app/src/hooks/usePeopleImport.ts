import { MAX_IMPORT_BYTES, type ImportCounts } from '@learning/core/contract/imports';
import type { PeoplePreview } from '@learning/core/contract/peopleImport';
import { useState } from 'react';
import { pickFile } from '../device/pickFile';
import { toApiError } from '../services/apiError';
import type { PickedFile } from '../services/files';
import { useCommitPeopleMutation, usePreviewPeopleMutation } from '../services/PeopleAdminService';

type Columns = PeoplePreview['columns'];

interface Read {
  file: PickedFile;
  preview: PeoplePreview;
  columns: Columns;
}

export type ImportStage =
  | { step: 'file' }
  | ({ step: 'columns' } & Read)
  | ({ step: 'preview' } & Read)
  | { step: 'done'; counts: ImportCounts; leftOut: number };

interface PeopleImport {
  stage: ImportStage;
  failure: string | undefined;
  goTo: (stage: ImportStage) => void;
  chooseFile: () => Promise<void>;
  /** Sends the file again, since the server keeps only the columns that it was told to read. */
  showPreview: (read: Read) => Promise<void>;
  commit: (preview: PeoplePreview) => Promise<void>;
}

export function usePeopleImport(): PeopleImport {
  const [stage, setStage] = useState<ImportStage>({ step: 'file' });
  const [failure, setFailure] = useState<string>();
  const [sendFile] = usePreviewPeopleMutation();
  const [sendCommit] = useCommitPeopleMutation();

  const goTo = (next: ImportStage): void => {
    setFailure(undefined);
    setStage(next);
  };
  const advance = (work: () => Promise<ImportStage>): Promise<void> =>
    work().then(goTo, (error: unknown) => setFailure(toApiError(error).message));

  return {
    stage,
    failure,
    goTo,
    chooseFile: () =>
      advance(async () => {
        const file = await pickFile({
          extensions: ['csv', 'tsv', 'txt', 'xlsx'],
          maxBytes: MAX_IMPORT_BYTES,
        });
        if (!file) return stage;
        const preview = await sendFile({ file }).unwrap();
        return { step: 'columns', file, preview, columns: preview.columns };
      }),
    showPreview: ({ file, columns }) =>
      advance(async () => ({
        step: 'preview',
        file,
        columns,
        preview: await sendFile({ file, query: columns }).unwrap(),
      })),
    commit: ({ id, problems }) =>
      advance(async () => ({
        step: 'done',
        counts: await sendCommit({ params: { id }, body: {} }).unwrap(),
        leftOut: problems.length,
      })),
  };
}
