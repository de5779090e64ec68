import { useState, type ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { formatBytes } from '../../services/files';
import { removeDownload } from '../../store/downloads';
import { type Download, sizeOf } from '../../store/downloadsSlice';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';

export function RemoveDownloadButton({
  download: { courseId, title, files },
}: {
  download: Download;
}): ReactElement {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        tone="hint"
        icon="delete-outline"
        label={`Remove the download of ${title}`}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Remove this download?"
        message={`This frees ${formatBytes(sizeOf(files))}. Your progress stays, and the files will need a connection again.`}
        confirmLabel="Remove"
        onConfirm={() => dispatch(removeDownload(userId, courseId))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
