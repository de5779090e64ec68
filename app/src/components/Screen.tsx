import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { LayoutContext, ScreenBody, useColumn } from './ScreenBody';

export interface ScreenProps extends HeaderProps {
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Uses the room of a desk, for admin lists and dashboards. */
  wide?: boolean;
  /** Turn off when the content scrolls by itself, as `PagedList` does. It then has no gutters. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="border-t border-hairline bg-card">
      <View className={`${useColumn()} gap-2 py-3`}>{children}</View>
    </View>
  );
}

export function Screen({
  footer,
  wide = false,
  scroll = true,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const layout = useMemo(() => ({ wide, padded: false }), [wide]);
  return (
    <LayoutContext value={layout}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        className="flex-1 bg-page"
      >
        <View className="flex-1" style={{ paddingLeft: left, paddingRight: right }}>
          <Header {...header} />
          <View className="flex-1">
            {scroll ? <ScreenBody onRefresh={onRefresh}>{children}</ScreenBody> : children}
          </View>
          {!!footer && <Footer>{footer}</Footer>}
          <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: bottom }} />
        </View>
      </KeyboardAvoidingView>
    </LayoutContext>
  );
}
