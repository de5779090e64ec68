import { documentRoutes, type SharedDoc } from '@learning/core/contract/documents';
import { useState, type ReactElement } from 'react';
import { openFile } from '../../device/files';
import { pickFile } from '../../device/pickFile';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import {
  useDocumentsInfiniteQuery,
  useUploadDocumentMutation,
} from '../../services/CommunityService';
import { formatBytes } from '../../services/files';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { PagedList } from '../PagedList';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { showError } from '../Toast';

function audienceOf({ sharedWith }: SharedDoc): string {
  if (sharedWith === 'all') return 'Shared with everyone';
  return sharedWith.length > 0
    ? `Shared with ${countOf(sharedWith.length, 'person', 'people')}`
    : 'Only you';
}

function DocumentCard({ doc }: { doc: SharedDoc }): ReactElement {
  const navigation = useAppNavigation();
  const mine = doc.ownerId === useUser().id;
  const added = useDates().date(doc.createdAt);
  const open = useAction(
    () => openFile({ url: doc.fileUrl, name: doc.name, type: doc.mediaType }),
    showError,
  );
  const facts = [mine ? audienceOf(doc) : doc.owner.name, formatBytes(doc.sizeBytes), added];
  return (
    <Card className="py-3">
      <Row
        icon="file-document"
        tone="info"
        title={doc.name}
        subtitle={open.busy ? 'Downloading…' : facts.join(' · ')}
        onPress={open.run}
        actions={
          mine && (
            <IconButton
              icon="pencil"
              label={`Edit ${doc.name}`}
              onPress={() => navigation.navigate('DocumentEditor', { id: doc.id })}
            />
          )
        }
      />
    </Card>
  );
}

function UploadButton(): ReactElement {
  const navigation = useAppNavigation();
  const [upload, { isLoading }] = useUploadDocumentMutation();
  const [sent, setSent] = useState(0);
  const choose = async (): Promise<void> => {
    const file = await pickFile(documentRoutes.upload.upload);
    if (!file) return;
    setSent(0);
    const { id } = await upload({ file, onProgress: setSent }).unwrap();
    navigation.navigate('DocumentEditor', { id });
  };
  return (
    <>
      <Button label="Upload a file" icon="upload" onPress={choose} />
      {isLoading && <ProgressBar percent={sent * 100} label="Uploading" />}
    </>
  );
}

export function DocumentList(): ReactElement {
  const query = useDocumentsInfiniteQuery();
  return (
    <PagedList
      query={query}
      header={<UploadButton />}
      empty={
        <EmptyState
          icon="file-document"
          title="No documents yet"
          hint="Upload a file of up to 20 MB, then choose who can open it."
        />
      }
      renderItem={doc => <DocumentCard doc={doc} />}
    />
  );
}
