import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../config/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: Props): ReactElement {
  return (
    <View
      className={`items-center justify-center bg-${tone}-tint`}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
