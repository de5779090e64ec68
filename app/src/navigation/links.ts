import { SIGN_IN_RETURN } from '@learning/core/contract/signIn';
import { APP_SCHEME } from '@learning/core/rules/links';
import {
  createNavigationContainerRef,
  DrawerActions,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { keepLink, keptLink } from '../device/links';
import { listen, signedOut } from '../store/events';
import { SCREEN_NAMES, SCREENS, type ScreenParams } from './screens';

export type StackParams = ScreenParams & { NotFound: undefined };
export type DrawerParams = { Main: NavigatorScreenParams<StackParams> };

export const navigationRef = createNavigationContainerRef<DrawerParams>();

const config: LinkingOptions<DrawerParams>['config'] = {
  screens: {
    Main: {
      // Puts Home under whatever a link opens, so that Back reaches it.
      initialRouteName: 'Home',
      screens: {
        ...Object.fromEntries(SCREEN_NAMES.map(name => [name, SCREENS[name].path])),
        NotFound: '*',
      },
    },
  },
};

export const linking: LinkingOptions<DrawerParams> = {
  prefixes: [APP_SCHEME],
  config,
  getInitialURL: keptLink,
  // Later links go through `openLink`, which also holds them while nobody is signed in.
  subscribe: () => {},
};

/** Opens an `app://` link over the present screen, or after sign-in if nobody is signed in. */
export function openLink(link: string): void {
  if (!link.startsWith(APP_SCHEME) || link.startsWith(SIGN_IN_RETURN.phone)) {
    return;
  }
  if (!navigationRef.isReady()) {
    return keepLink(link);
  }
  const state = getStateFromPath(link.slice(APP_SCHEME.length), config);
  const { name, params } = (state && findFocusedRoute(state)) ?? { name: 'NotFound' };
  navigationRef.dispatch(DrawerActions.closeDrawer());
  navigationRef.dispatch(
    name === 'Home' ? StackActions.popTo(name) : StackActions.push(name, params),
  );
}

// After a 401 the person returns to the screen that they were on. After sign-out nobody does.
listen({
  actionCreator: signedOut,
  effect: ({ payload: { expired } }) => {
    const state = navigationRef.current?.getRootState();
    if (!expired) {
      keepLink(null);
    } else if (state) {
      keepLink(APP_SCHEME + getPathFromState(state, config).slice(1));
    }
  },
});
