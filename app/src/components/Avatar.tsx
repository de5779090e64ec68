import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from '../config/classNames';
import type { Tone } from '../config/theme';
import { apiUrl } from '../services/client';
import { Text } from './Text';

interface Props {
  name: string;
  /** A photo, drawn over the initials so that they show until it loads, or if it never does. */
  url?: string | null;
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

export function Avatar({ name, url, size = 40, tone = 'brand', className }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className={cn(`items-center justify-center overflow-hidden rounded-full bg-${tone}-tint`, className)}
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
      {!!url && <Image source={apiUrl(url)} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
