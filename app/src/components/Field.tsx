import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '../config/classNames';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already say it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export const INPUT_TEXT =
  'min-h-11 min-w-0 flex-1 px-0 py-2.5 font-sans text-base text-heading web:outline-none';

/** The classes of the box around an input. Padding gives way to a thicker border, so text stays put. */
export const inputFrame = ({
  error,
  focused,
  disabled,
}: {
  error?: string;
  focused?: boolean;
  disabled?: boolean;
}): string =>
  cn(
    'min-h-12 flex-row items-center gap-2 rounded-input bg-card',
    error || focused ? 'border-2 px-[11px]' : 'border px-3 py-px',
    error ? 'border-danger-fill' : focused ? 'border-brand' : 'border-hint',
    disabled && 'border-hairline bg-inset',
  );

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View id={noteId} role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} tone="danger" />
          <Text variant="caption" tone="danger" className="flex-1 font-medium">
            {error}
          </Text>
        </View>
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
