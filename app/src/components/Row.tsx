import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** Shown at the end, in place of the chevron that a pressable row has. */
  trailing?: ReactNode;
  /** Controls of their own, kept outside the pressable part. */
  actions?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  accessibilityLabel,
  className,
}: Props): ReactElement {
  const line = 'min-h-11 flex-1 flex-row items-center gap-3';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <Text variant="caption">{subtitle}</Text>
          : subtitle}
      </View>
      {trailing ? (
        <View className="max-w-[45%]">{trailing}</View>
      ) : (
        onPress && !actions && <Icon name="chevron-right" size={22} tone="hint" />
      )}
    </>
  );
  return (
    <View className={cn('flex-row items-center gap-1', className)}>
      {onPress ? (
        <Touchable onPress={onPress} aria-label={accessibilityLabel} className={line}>
          {content}
        </Touchable>
      ) : (
        <View className={line}>{content}</View>
      )}
      {actions}
    </View>
  );
}
