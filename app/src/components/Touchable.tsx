import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { cn } from '../config/classNames';
import { pressOnSpace } from '../device/spaceKey';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed: a role, a pressed look and the keyboard. */
export function Touchable({
  role = 'button',
  onPress,
  className,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={cn('min-h-11 active:opacity-70 web:hover:brightness-[0.97]', className)}
      {...(role !== 'button' && !props.disabled && pressOnSpace(onPress))}
      {...props}
    />
  );
}
