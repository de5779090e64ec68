import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { useAppNavigation } from '../../navigation/screens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SHORTCUTS = [
  { screen: 'Catalog', icon: 'book-open-page-variant', fill: 'bg-brand' },
  { screen: 'Reports', icon: 'chart-bar', fill: 'bg-success' },
  { screen: 'Achievements', icon: 'trophy', fill: 'bg-info' },
] as const;

export function QuickAccess(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ screen, icon, fill }) => (
        <Touchable
          key={screen}
          aria-label={`Open ${screen}`}
          onPress={() => navigation.navigate(screen)}
          className={cn('grow basis-24 items-center gap-1.5 rounded-2xl px-1 py-2.5', fill)}
        >
          <View className="h-10 w-10 items-center justify-center rounded-full bg-white/20">
            <Icon name={icon} size={22} tone="white" />
          </View>
          <Text variant="caption" tone="white" className="text-center font-bold">
            {screen}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
