import { NavigationContext } from '@react-navigation/native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../config/classNames';
import { useHeaderButton } from '../navigation/headerButton';
import { IconButton } from './IconButton';
import { useColumn } from './ScreenBody';
import { Text } from './Text';

const BUTTONS = {
  menu: { icon: 'menu', label: 'Open menu', variant: 'raised' },
  back: { icon: 'arrow-left', label: 'Back', variant: 'soft' },
  close: { icon: 'close', label: 'Close', variant: 'soft' },
} as const;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Left out, it follows from the screen's place in the navigation. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back, to ask a question first. */
  onLeave?: () => void;
  /** One control on the right. */
  action?: ReactNode;
  /** Search, filters or progress under the title. */
  below?: ReactNode;
  /** `Tabs`, on the header's lower edge. */
  tabs?: ReactNode;
}

function LeadingButton({
  leading,
  onLeave,
}: Pick<HeaderProps, 'leading' | 'onLeave'>): ReactElement | null {
  const navigation = use(NavigationContext);
  const usual = useHeaderButton();
  const kind = leading ?? usual?.kind ?? 'none';
  if (kind === 'none') return null;

  const goBack = usual?.kind === 'back' ? usual.onPress : () => navigation?.goBack();
  const onPress = usual && kind === 'menu' ? usual.onPress : (onLeave ?? goBack);
  return <IconButton key={kind} {...BUTTONS[kind]} onPress={onPress} />;
}

export function Header({
  title,
  subtitle,
  leading,
  onLeave,
  action,
  below,
  tabs,
}: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [actionWidth, setActionWidth] = useState(44);
  // Both sides grow alike from nothing, which centres the title for as long as there is room.
  const side = 'min-w-11 grow basis-0 flex-row';
  return (
    <View className="z-10 rounded-b-header bg-card shadow-sm" style={{ paddingTop: top }}>
      <View className={cn(useColumn(), 'gap-2.5 pt-2.5', !tabs && 'pb-3')}>
        <View className="min-h-11 flex-row items-center gap-2">
          <View className={side}>
            <LeadingButton leading={leading} onLeave={onLeave} />
          </View>
          <View className="shrink">
            <Text variant="title" level={1} numberOfLines={2} className="text-center">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" numberOfLines={1} className="text-center">
                {subtitle}
              </Text>
            )}
          </View>
          <View className={`${side} justify-end`} style={{ minWidth: actionWidth }}>
            <View
              className="shrink-0"
              onLayout={event => setActionWidth(Math.max(44, event.nativeEvent.layout.width))}
            >
              {action}
            </View>
          </View>
        </View>
        {below}
        {tabs}
      </View>
    </View>
  );
}
