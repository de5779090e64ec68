import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { cn } from '../config/classNames';
import { colors } from '../config/theme';
import { Field, inputFrame, INPUT_TEXT, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Makes it a text area this many lines high. */
  lines?: number;
  /** Counts characters against this limit, without cutting off what is pasted. */
  limit?: number;
  /** A unit after the text, such as "min". */
  suffix?: string;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  onChange,
  multiline,
  lines = multiline ? 4 : 1,
  limit,
  suffix,
  disabled,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const { length } = input.value;
  return (
    <Field {...{ label, hideLabel, hint, error, className, noteId }}>
      <View className={inputFrame({ error, focused, disabled })}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.hint}
          multiline={lines > 1}
          textAlignVertical={lines > 1 ? 'top' : 'center'}
          readOnly={disabled}
          maxFontSizeMultiplier={2}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={cn(INPUT_TEXT, disabled && 'text-secondary')}
          style={{ minHeight: (lines + 1) * LINE_HEIGHT }}
          {...input}
        />
        {!!suffix && <Text tone="secondary">{suffix}</Text>}
      </View>
      {limit !== undefined && (
        <Text variant="small" tone={length > limit ? 'danger' : 'secondary'} className="text-right">
          {`${length.toLocaleString('en')} / ${limit.toLocaleString('en')}`}
        </Text>
      )}
    </Field>
  );
}
