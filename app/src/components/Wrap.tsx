import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '../config/classNames';

/** A line of tags, chips, pills or facts that runs on to further lines. */
export function Wrap({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cn('flex-row flex-wrap items-center gap-x-2 gap-y-1.5', className)}
      {...props}
    />
  );
}
