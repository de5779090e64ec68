import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { colors } from '../config/theme';
import { useIsDesk } from '../hooks/useIsDesk';
import { useAppDispatch } from '../hooks/useStore';
import { refreshShown } from '../services/api';
import { AppWide } from './AppWide';
import { linking, navigationRef, type DrawerParams, type StackParams } from './links';
import { NO_HEADER, useContainerOptions } from './options';
import { NotFoundScreen, ScreenHost, WithHeaderButton } from './ScreenHost';
import { SCREEN_NAMES, SCREENS } from './screens';
import { SideMenu } from './SideMenu';

const Drawer = createDrawerNavigator<DrawerParams>();
const Stack = createNativeStackNavigator<StackParams>();

const withHeaderButton = ({ children }: { children: ReactElement }): ReactElement => (
  <WithHeaderButton>{children}</WithHeaderButton>
);

/** One stack holds every screen, so the menu stays beside detail screens too. */
function Main(): ReactElement {
  const dispatch = useAppDispatch();
  const seen = useRef(new Set<string>());

  // A screen fetches when it mounts. This covers the ones that waited under another.
  function refreshOnReturn(routeKey: string): void {
    if (seen.current.has(routeKey)) {
      dispatch(refreshShown());
    }
    seen.current.add(routeKey);
  }

  return (
    <View className="flex-1">
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={NO_HEADER}
        screenLayout={withHeaderButton}
        screenListeners={({ route, navigation }) => ({
          focus: () => refreshOnReturn(route.key),
          // A link opens with Home beneath it, which has then fetched without ever being focused.
          state: () => !navigation.isFocused() && seen.current.add(route.key),
        })}
      >
        {SCREEN_NAMES.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={ScreenHost}
            options={{ title: SCREENS[name].title }}
          />
        ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: 'Not found' }} />
      </Stack.Navigator>
      <AppWide />
    </View>
  );
}

const renderMenu = (props: DrawerContentComponentProps): ReactElement => <SideMenu {...props} />;

export function MemberNavigator(): ReactElement {
  const desk = useIsDesk();
  const { width } = useWindowDimensions();
  return (
    <NavigationContainer ref={navigationRef} linking={linking} {...useContainerOptions()}>
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={{
          ...NO_HEADER,
          drawerType: desk ? 'permanent' : 'front',
          drawerStyle: {
            width: desk ? 288 : Math.min(width * 0.86, 360),
            backgroundColor: colors.menu,
            borderEndWidth: 0,
            borderRightWidth: 0,
            borderTopRightRadius: desk ? 0 : 22,
            borderBottomRightRadius: desk ? 0 : 22,
            overflow: 'hidden',
          },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Back to the screen',
          // The same edge swipe is Back on both phones.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Main" component={Main} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
