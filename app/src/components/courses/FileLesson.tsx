import type { LessonFile } from '@learning/core/contract/modules';
import { useState, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { canShowDocument, DocumentView, handOverDocument } from '../../device/DocumentView';
import { PdfView } from '../../device/PdfView';
import { freshSource, useLessonSource } from '../../hooks/useLessonSource';
import { formatBytes } from '../../services/files';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inset } from '../Inset';
import { Notice } from '../Notice';
import { onDemand } from '../onDemand';
import { Row } from '../Row';
import { ScreenBody, useColumn } from '../ScreenBody';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { LessonNotes, type LessonProps } from './LessonNotes';
import { LessonText } from './LessonText';
import type { VideoProps } from './VideoPlayer';

const VideoPlayer = onDemand<VideoProps>(() => import('./VideoPlayer'));

/** The slim strip above a viewer that fills the screen. */
function ViewerBar({
  module,
  done,
  onHandOver,
}: LessonProps & { onHandOver: () => unknown }): ReactElement {
  const [reading, setReading] = useState(false);
  return (
    <View className={`${useColumn()} flex-row items-center gap-2 pt-2`}>
      {done && <Icon name="check-circle" tone="success" label="Completed" />}
      <Text variant="heading" level={2} numberOfLines={2} className="flex-1">
        {module.title}
      </Text>
      {!!module.body && (
        <Button compact variant="soft" label="Notes" onPress={() => setReading(true)} />
      )}
      <IconButton
        variant="raised"
        icon="open-in-new"
        label="Open in another app"
        onPress={onHandOver}
      />
      <Sheet visible={reading} title={module.title} onClose={() => setReading(false)}>
        <LessonText html={module.body ?? ''} />
      </Sheet>
    </View>
  );
}

interface Props extends LessonProps {
  file: LessonFile;
  position: RefObject<number>;
}

export function FileLesson({ file, position, ...lesson }: Props): ReactElement | null {
  const { module } = lesson;
  const { source, error, onError, retry } = useLessonSource(module, file);

  if (error) {
    return (
      <ScreenBody>
        <Notice
          tone="warning"
          title={error.message}
          action={{ label: 'Try again', onPress: retry }}
        >
          {error.code === 'offline' &&
            'Download the course while you are connected to open its files anywhere.'}
        </Notice>
        <LessonNotes {...lesson} />
      </ScreenBody>
    );
  }
  if (!source) return null;

  const viewer = { file, source, onError };
  const handOver = async (): Promise<void> =>
    handOverDocument({ file, source: source.onDevice ? source : await freshSource(module.id) });

  if (module.type === 'video') {
    return (
      <ScreenBody>
        <VideoPlayer key={source.uri} {...viewer} position={position} />
        <LessonNotes {...lesson} />
      </ScreenBody>
    );
  }
  if (module.type === 'pdf' || canShowDocument(file)) {
    const Viewer = module.type === 'pdf' ? PdfView : DocumentView;
    return (
      <>
        <ViewerBar {...lesson} onHandOver={handOver} />
        <Viewer key={source.uri} {...viewer} />
      </>
    );
  }
  return (
    <ScreenBody>
      <LessonNotes {...lesson}>
        <Inset>
          <Row
            icon="file-document"
            tone="info"
            title={file.name}
            subtitle={`${formatBytes(file.sizeBytes)} · Opens in another app`}
          />
        </Inset>
        <Button variant="secondary" icon="open-in-new" label="Open document" onPress={handOver} />
      </LessonNotes>
    </ScreenBody>
  );
}
