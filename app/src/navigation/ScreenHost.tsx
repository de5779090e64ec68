import { paramNames } from '@learning/core/contract/route';
import { DrawerActions, useRoute } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { DeniedState } from '../components/DeniedState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useIsDesk } from '../hooks/useIsDesk';
import { useOnline, useUser } from '../hooks/useSession';
import { OFFLINE } from '../services/apiError';
import { HeaderButtonContext, type HeaderButton } from './headerButton';
import { MENU_SCREENS } from './menu';
import { mayOpen, type Screen as Entry } from './screen';
import { useScreenCode } from './screenCode';
import { SCREENS, useAppNavigation, type ScreenName } from './screens';

/** The screens that the menu lists open the menu. All others go back. */
export function WithHeaderButton({ children }: { children: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const inMenu = MENU_SCREENS.includes(useRoute().name);
  const desk = useIsDesk();
  const button = useMemo((): HeaderButton | null => {
    if (!inMenu) {
      return { kind: 'back', onPress: () => navigation.isFocused() && navigation.goBack() };
    }
    return desk
      ? null
      : { kind: 'menu', onPress: () => navigation.dispatch(DrawerActions.openDrawer()) };
  }, [inMenu, desk, navigation]);
  return <HeaderButtonContext value={button}>{children}</HeaderButtonContext>;
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <ErrorState error={{ status: 404, code: 'not_found', message: '' }} />
    </Screen>
  );
}

/** Fetches a screen's code if need be, and gives it the route's params as props. */
export function LoadedScreen({ entry }: { entry: Entry<unknown> }): ReactElement {
  const params: Record<string, string | undefined> = { ...useRoute().params };
  const { Component, failed, retry } = useScreenCode(entry, useOnline());
  if (!Component) {
    return (
      <Screen title={entry.title}>
        {failed ? <ErrorState error={OFFLINE} onRetry={retry} /> : <Skeleton />}
      </Screen>
    );
  }
  // Navigating from one record to another reuses the route, and must not reuse its state.
  const record = paramNames(entry.path).map(name => params[name]);
  return <Component {...params} key={record.join()} />;
}

export function ScreenHost(): ReactElement {
  const entry = SCREENS[useRoute().name as ScreenName];
  const navigation = useAppNavigation();
  return mayOpen(entry, useUser().role) ? (
    <ErrorBoundary onLeave={() => navigation.reset({ routes: [{ name: 'Home' }] })}>
      <LoadedScreen entry={entry} />
    </ErrorBoundary>
  ) : (
    <Screen title={entry.title}>
      <DeniedState />
    </Screen>
  );
}
