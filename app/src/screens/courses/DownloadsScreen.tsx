import type { ReactElement } from 'react';
import { CourseIconTile } from '../../components/courses/CourseIconTile';
import { RemoveDownloadButton } from '../../components/courses/RemoveDownloadButton';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/screens';
import { formatBytes } from '../../services/files';
import { countOf } from '../../services/wording';
import { sizeOf } from '../../store/downloadsSlice';

export default function DownloadsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const downloads = Object.values(useAppSelector(state => state.downloads.saved));
  const total = sizeOf(downloads.flatMap(download => download.files));
  return (
    <Screen title="Downloads" subtitle={`${formatBytes(total)} on this device`}>
      {downloads.length === 0 ? (
        <EmptyState
          icon="download"
          title="Nothing downloaded"
          hint="Open one of your courses and choose Download to take its videos and files offline."
        />
      ) : (
        <RowGroup>
          {downloads.map(download => (
            <Row
              key={download.courseId}
              leading={<CourseIconTile icon={download.icon} />}
              title={download.title}
              subtitle={`${countOf(download.files.length, 'file')} · ${formatBytes(sizeOf(download.files))}`}
              onPress={() => navigation.navigate('Player', { courseId: download.courseId })}
              actions={<RemoveDownloadButton download={download} />}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
