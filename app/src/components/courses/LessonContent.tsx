import type { ReactElement, RefObject } from 'react';
import { Linking } from 'react-native';
import { Button } from '../Button';
import { ScreenBody } from '../ScreenBody';
import { Text } from '../Text';
import { FileLesson } from './FileLesson';
import { LessonNotes, type LessonProps } from './LessonNotes';

export function LessonContent({
  position,
  ...lesson
}: LessonProps & { position: RefObject<number> }): ReactElement {
  const { file, contentUrl } = lesson.module;
  if (file) return <FileLesson key={file.id} {...lesson} file={file} position={position} />;
  return (
    <ScreenBody>
      <LessonNotes {...lesson}>
        {!!contentUrl && (
          <>
            <Text
              tone="secondary"
              numberOfLines={3}
            >{`This lesson is on another site: ${contentUrl}`}</Text>
            <Button
              variant="secondary"
              icon="open-in-new"
              label="Open the lesson"
              onPress={() => Linking.openURL(contentUrl)}
            />
          </>
        )}
      </LessonNotes>
    </ScreenBody>
  );
}
