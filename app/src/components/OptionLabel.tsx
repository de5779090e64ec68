import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '../hooks/useOptions';
import { Avatar } from './Avatar';
import { Text } from './Text';

export function OptionLabel({ option }: { option: Option }): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {option.avatar && <Avatar name={option.label} />}
      <View className="flex-1">
        <Text variant="lead" numberOfLines={2} className="text-left">
          {option.label}
        </Text>
        {!!option.description && (
          <Text variant="caption" numberOfLines={2}>
            {option.description}
          </Text>
        )}
      </View>
    </View>
  );
}
