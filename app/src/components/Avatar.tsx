import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
  className?: string;
}

function initials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  // The non-joiner keeps two Arabic initials from running together into a word.
  const gap = /[\u0600-\u06ff]/.test(first) ? '\u200c' : '';
  return `${first}${gap}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 40, tone = 'brand', className }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className={cn(`items-center justify-center rounded-full bg-${tone}-tint`, className)}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
