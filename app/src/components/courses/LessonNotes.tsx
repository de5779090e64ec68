import type { Module } from '@learning/core/contract/modules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { LessonText } from './LessonText';

// The Player's code is fetched while the app idles, and lessons must then open offline.
LessonText.preload();

export interface LessonProps {
  module: Module;
  done: boolean;
}

/** A module's title and text: all of a text lesson, and the notes to any other. */
export function LessonNotes({
  module,
  done,
  children,
}: LessonProps & { children?: ReactNode }): ReactElement {
  return (
    <Card className="gap-2 md:px-8 md:py-6">
      <View className="gap-2">
        {done && <Pill label="Completed" tone="success" icon="check" />}
        <Text variant="headline" level={2}>
          {module.title}
        </Text>
      </View>
      {!!module.body && <LessonText html={module.body} />}
      {children}
    </Card>
  );
}
