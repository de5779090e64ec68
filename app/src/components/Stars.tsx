import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

interface Props {
  value: number;
  size?: number;
  /** Makes the stars a choice. */
  onChange?: (stars: number) => void;
}

function shape(star: number, value: number): IconName {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half-full' : 'star-outline';
}

export function Stars({ value, onChange, size = onChange ? 36 : 16 }: Props): ReactElement {
  const icon = (star: number): ReactElement => (
    <Icon key={star} name={shape(star, value)} size={size} tone="pending-chart" />
  );
  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${Number(value.toFixed(1))} out of 5 stars`}
        className="flex-row"
      >
        {STARS.map(icon)}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row">
      {STARS.map(star => (
        <Touchable
          key={star}
          role="radio"
          aria-label={star === 1 ? '1 star' : `${star} stars`}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          className="h-12 w-12 items-center justify-center rounded-full"
        >
          {icon(star)}
        </Touchable>
      ))}
    </View>
  );
}
