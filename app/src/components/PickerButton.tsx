import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Option } from '../hooks/useOptions';
import { inputFrame, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionLabel } from './OptionLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerButtonProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
  ref?: Ref<View>;
}

interface Props extends PickerButtonProps {
  shown?: Option;
  onPress: () => void;
}

/** The closed face of a picker. */
export function PickerButton({
  label,
  error,
  placeholder = 'Choose',
  disabled,
  shown,
  onPress,
  ref,
}: Props): ReactElement {
  return (
    <Touchable
      ref={ref}
      aria-label={shown ? `${label}: ${shown.label}` : label}
      aria-haspopup="dialog"
      disabled={disabled}
      onPress={onPress}
      className={cn(inputFrame({ error, disabled }), 'min-h-14 py-2')}
    >
      {shown ? (
        <OptionLabel option={shown} />
      ) : (
        <Text variant="lead" tone="hint" className="flex-1">
          {placeholder}
        </Text>
      )}
      <Icon name="chevron-down" size={24} tone={disabled ? 'hairline' : 'brand'} />
    </Touchable>
  );
}
