import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps } from 'react-native';
import { cn } from '../config/classNames';
import { colors } from '../config/theme';
import { useAction } from '../hooks/useAction';
import { showError } from './Toast';

/** How wide the screen's column is, and whether something above has given it gutters. */
export const LayoutContext = createContext({ wide: false, padded: false });

/** The classes that centre the header, body and footer on one column. */
export const useColumn = (): string =>
  `w-full self-center px-4 ${use(LayoutContext).wide ? 'max-w-wide' : 'max-w-content'}`;

export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const { run, busy } = useAction(onRefresh, showError);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={busy}
        onRefresh={run}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    )
  );
}

interface Props {
  /** Enables pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
  className?: string;
  children?: ReactNode;
}

/** The scrolling, padded part of a screen. */
export function ScreenBody({ onRefresh, className, children }: Props): ReactElement {
  const { wide } = use(LayoutContext);
  const layout = useMemo(() => ({ wide, padded: true }), [wide]);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      className="flex-1 web:-outline-offset-2"
      contentContainerClassName={cn(useColumn(), 'grow gap-3 pb-6 pt-3', className)}
    >
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ScrollView>
  );
}
