import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../config/theme';
import { inputFrame, INPUT_TEXT } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Also the placeholder, such as "Search courses". */
  label: string;
  value: string;
  /** Gets the trimmed text once typing pauses for `delay` milliseconds. */
  onChange: (text: string) => void;
  delay?: number;
}

export function SearchField({ label, value, onChange, delay = 250 }: Props): ReactElement {
  const [text, setText] = useState(value);
  const [focused, setFocused] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reported = useRef(value);
  const listener = useRef(onChange);

  useEffect(() => {
    listener.current = onChange;
  });
  useEffect(() => () => clearTimeout(timer.current), []);
  useEffect(() => {
    // Only a change made elsewhere, such as "Clear filters", replaces what is being typed.
    if (value !== reported.current) setText(value);
    reported.current = value;
  }, [value]);

  const type = (typed: string, wait: number): void => {
    const report = (): void => {
      reported.current = typed.trim();
      listener.current(reported.current);
    };
    setText(typed);
    clearTimeout(timer.current);
    if (wait > 0) timer.current = setTimeout(report, wait);
    else report();
  };

  return (
    <View className={inputFrame({ focused })}>
      <Icon name="magnify" size={22} tone="hint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        value={text}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={typed => type(typed, delay)}
        onSubmitEditing={() => type(text, 0)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className={INPUT_TEXT}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="hint"
          className="-mr-3"
          onPress={() => type('', 0)}
        />
      )}
    </View>
  );
}
