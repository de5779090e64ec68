import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full rounded-lg bg-neutral-tint px-2 py-1">
      <Text variant="small" tone="body" numberOfLines={1} className="font-medium">
        {label}
      </Text>
    </View>
  );
}
