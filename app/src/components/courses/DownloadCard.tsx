import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatBytes } from '../../services/files';
import { countOf } from '../../services/wording';
import { cancelDownload, downloadCourse, filesOf, lacks } from '../../store/downloads';
import { sizeOf } from '../../store/downloadsSlice';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RemoveDownloadButton } from './RemoveDownloadButton';

export function DownloadCard({ course }: { course: CourseDetail }): ReactElement {
  const dispatch = useAppDispatch();
  const userId = useUser().id;
  const saved = useAppSelector(state => state.downloads.saved[course.id]);
  const percent = useAppSelector(state => state.downloads.running[course.id]);
  const files = filesOf(course);
  const missing = files.filter(file => lacks(saved?.files ?? [], file));

  if (files.length === 0 && !saved) {
    return (
      <Fact icon="cloud-check-outline" className="px-1">
        The text of this course is saved on this device, to read offline.
      </Fact>
    );
  }
  if (percent !== undefined) {
    return (
      <Card className="gap-2 p-3">
        <Row
          icon="download"
          tone="info"
          title="Downloading"
          subtitle={`${percent}% of ${formatBytes(sizeOf(files))}`}
          actions={
            <Button
              key="cancel"
              variant="link"
              label="Cancel"
              accessibilityLabel="Cancel the download"
              onPress={() => cancelDownload(course.id)}
            />
          }
        />
        <ProgressBar percent={percent} label="Download" tone="info" />
      </Card>
    );
  }
  const complete = missing.length === 0;
  return (
    <Card className="gap-2 p-3">
      <Row
        icon={complete ? 'cloud-check' : 'download'}
        tone={complete ? 'success' : 'info'}
        title={complete ? 'Available offline' : 'Take it offline'}
        subtitle={
          complete
            ? `${formatBytes(sizeOf(saved?.files ?? []))} on this device`
            : `${countOf(missing.length, saved ? 'more file' : 'file')} · ${formatBytes(sizeOf(missing))}`
        }
        actions={
          <>
            {!complete && (
              <Button
                compact
                variant="soft"
                label="Download"
                onPress={() => dispatch(downloadCourse(userId, course))}
              />
            )}
            {saved && <RemoveDownloadButton download={saved} />}
          </>
        }
      />
    </Card>
  );
}
