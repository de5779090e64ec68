import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const LOOKS = {
  plain: { row: 'border-white/10 bg-white/[0.08]', tile: 'bg-white/[0.16]', ink: 'white' },
  current: { row: 'border-white bg-white', tile: 'bg-brand-tint', ink: 'brand' },
  danger: {
    row: 'border-danger-fill/30 bg-danger-fill/10',
    tile: 'bg-danger-fill/20',
    ink: 'danger-tint',
  },
} as const;

interface Props {
  label: string;
  icon: IconName;
  look: keyof typeof LOOKS;
  count?: number;
  /** Colours the count as work that waits for the person. */
  urgent?: boolean;
  onPress: () => void;
}

export function MenuRow({ label, icon, look, count = 0, urgent, onPress }: Props): ReactElement {
  const { row, tile, ink } = LOOKS[look];
  return (
    <Touchable
      onPress={onPress}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      aria-current={look === 'current' ? 'page' : undefined}
      className={`min-h-12 flex-row items-center gap-3 rounded-[14px] border py-1.5 pl-1.5 pr-3 ${row}`}
    >
      <View className={`h-[34px] w-[34px] items-center justify-center rounded-input ${tile}`}>
        <Icon name={icon} tone={ink} />
      </View>
      <Text
        variant="strong"
        tone={ink}
        className={look === 'current' ? 'flex-1' : 'flex-1 font-medium'}
      >
        {label}
      </Text>
      {count > 0 && (
        <View
          className={`min-w-[26px] items-center rounded-full px-2 py-[3px] ${urgent ? 'bg-pending-tint' : 'bg-brand-tint'}`}
        >
          <Text variant="small" tone={urgent ? 'pending' : 'brand'} className="font-bold">
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
      {look === 'plain' && <Icon name="chevron-right" tone="hairline" />}
      {look === 'current' && <View className="mx-[7px] h-[26px] w-[5px] rounded-full bg-menu" />}
    </Touchable>
  );
}
