import type { Module } from '@learning/core/contract/modules';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { ScreenBody } from '../ScreenBody';
import { Text } from '../Text';
import { LessonText } from './LessonText';

// The Player's code is fetched while the app idles, and lessons must then open offline.
LessonText.preload();

interface Props {
  module: Module;
  done: boolean;
  position: RefObject<number>;
}

export function LessonContent({ module, done }: Props): ReactElement {
  return (
    <ScreenBody>
      <Card className="gap-1 md:p-8">
        <View className="gap-2">
          {done && <Pill label="Completed" tone="success" icon="check" />}
          <Text variant="headline" level={2}>{module.title}</Text>
        </View>
        {!!module.body && <LessonText html={module.body} />}
      </Card>
    </ScreenBody>
  );
}
