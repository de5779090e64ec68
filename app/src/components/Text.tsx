import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '../config/classNames';
import type { ColorName } from '../config/theme';

// Names and titles line up on the left in every script. Running text follows its own direction.
const VARIANTS = {
  display: 'text-left text-3xl font-bold text-heading',
  figure: 'text-left text-2xl font-bold text-heading',
  headline: 'text-xl font-bold text-heading',
  title: 'text-left text-lg font-bold text-brand',
  section: 'text-left text-base font-bold text-brand',
  heading: 'text-left text-base font-bold text-heading',
  strong: 'text-left text-label font-bold text-heading',
  label: 'text-left text-sm font-medium text-body',
  lead: 'text-base text-heading',
  body: 'text-sm text-body',
  caption: 'text-left text-caption text-secondary',
  small: 'text-left text-xs text-secondary',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone,
  level,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={2}
      className={cn('min-w-0 font-sans', VARIANTS[variant], tone && `text-${tone}`, className)}
      {...props}
    />
  );
}
