import type { ComponentProps, ReactElement } from 'react';
import { colors, type ColorName } from '../config/theme';
import { MaterialDesignIcons } from '../device/iconSet';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Only for an icon that says something the text beside it does not. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'secondary', label }: Props): ReactElement {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[tone]}
      style={{ width: size, height: size, lineHeight: size }}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
