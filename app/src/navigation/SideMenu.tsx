import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { version } from '../../../package.json';
import { Avatar } from '../components/Avatar';
import { IconButton } from '../components/IconButton';
import { ROLE_LABELS } from '../components/people/wording';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsDesk } from '../hooks/useIsDesk';
import { useUser } from '../hooks/useSession';
import { useAppDispatch } from '../hooks/useStore';
import { KEEP_CURRENT, useMenuCountsQuery } from '../services/ShellService';
import { signOut } from '../store/session';
import { navigationRef } from './links';
import { MENU_SCREENS, menuFor } from './menu';
import { MenuRow } from './MenuRow';
import { SCREENS, type ScreenName } from './screens';

const NO_COUNTS = { unread: 0, toApprove: 0 };

/** Leaves Home and the chosen screen on the stack, keeping whichever of them is there already. */
function showOverHome(name: ScreenName): void {
  navigationRef.dispatch(state => {
    const routes = Array.from(
      new Set(['Home', name]),
      (each, index) =>
        (state.routes[index]?.name === each && state.routes[index]) || { name: each },
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as typeof state);
  });
}

export function SideMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const dispatch = useAppDispatch();
  const user = useUser();
  const desk = useIsDesk();
  const insets = useSafeAreaInsets();
  const shut = useDrawerStatus() === 'closed' && !desk;
  const { data: counts = NO_COUNTS } = useMenuCountsQuery(undefined, KEEP_CURRENT);

  const stack = state.routes[0]?.state?.routes.map(route => route.name) ?? [];
  const current = stack.filter(name => MENU_SCREENS.includes(name)).at(-1) ?? 'Home';
  const lookOf = (name: ScreenName) => (name === current ? 'current' : 'plain');

  function choose(name: ScreenName): void {
    navigation.closeDrawer();
    // An open menu is an entry in the browser's history. It must go before the screen's is added.
    setTimeout(() => showOverHome(name));
  }

  return (
    <View
      role="navigation"
      aria-label="Menu"
      aria-hidden={shut}
      className={`flex-1 bg-menu web:transition-[visibility] web:duration-300 ${shut ? 'web:invisible' : ''}`}
      style={{ paddingLeft: insets.left }}
    >
      <View className="border-b border-white/15 bg-white/5" style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-2 p-4">
          <Touchable
            aria-label={`${user.name}, profile`}
            onPress={() => choose('Profile')}
            className="flex-1 flex-row items-center gap-3 rounded-xl"
          >
            <Avatar name={user.name} url={user.avatarUrl} size={54} className="bg-white" />
            <View className="flex-1">
              <Text variant="title" tone="white" numberOfLines={2}>
                {user.name}
              </Text>
              <Text variant="caption" tone="hairline" numberOfLines={2}>
                {`${ROLE_LABELS[user.role]} · ${user.department}`}
              </Text>
            </View>
          </Touchable>
          {!desk && (
            <IconButton
              icon="close"
              label="Close menu"
              variant="round"
              tone="white"
              className="bg-white/20"
              onPress={() => navigation.closeDrawer()}
            />
          )}
        </View>
      </View>

      <View className="px-3 pb-1 pt-3">
        <MenuRow label="Home" icon="home" look={lookOf('Home')} onPress={() => choose('Home')} />
      </View>
      <ScrollView className="flex-1" contentContainerClassName="grow px-3 pb-3">
        {menuFor(user.role, counts).map(({ label, entries }) => (
          <View key={label} className="gap-[5px]">
            <Text variant="small" tone="hairline" className="px-2.5 pb-0.5 pt-2.5 font-bold">
              {label}
            </Text>
            {entries.map(({ screen, icon, count }) => (
              <MenuRow
                key={screen}
                label={SCREENS[screen].title}
                icon={icon}
                look={lookOf(screen)}
                count={count && counts[count]}
                urgent={count === 'toApprove'}
                onPress={() => choose(screen)}
              />
            ))}
          </View>
        ))}
        <View className="mt-auto pt-4">
          <MenuRow
            label="Sign out"
            icon="logout"
            look="danger"
            onPress={() => dispatch(signOut())}
          />
        </View>
      </ScrollView>

      <View
        className="border-t border-white/15 bg-white/5"
        style={{ paddingBottom: insets.bottom }}
      >
        <Text variant="small" tone="hairline" className="px-7 py-3">
          {`Version ${version}`}
        </Text>
      </View>
    </View>
  );
}
