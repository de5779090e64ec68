import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { watchLinks } from '../device/links';
import { AccountContext } from '../hooks/useSession';
import { useAppSelector } from '../hooks/useStore';
import CompanyAddressScreen from '../screens/signIn/CompanyAddressScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import { openLink } from './links';
import { MemberNavigator } from './MemberNavigator';
import { NO_HEADER, useContainerOptions } from './options';
import { registrationScreen } from './routes/people';
import { LoadedScreen } from './ScreenHost';

const Stack = createNativeStackNavigator();

/** A step on the way in. It has no linking, so the link that the person came for stays put. */
function Step({ title, children }: { title: string; children: ReactElement }): ReactElement {
  return (
    <NavigationContainer {...useContainerOptions()}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Step" options={{ title }}>
          {() => children}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const { started, server, account } = useAppSelector(state => state.session);
  useEffect(() => watchLinks(openLink), []);

  if (!started) {
    return <View className="flex-1 bg-page" />;
  }
  if (!account) {
    return (
      <Step title="Sign in">
        {server ? <SignInScreen server={server} /> : <CompanyAddressScreen />}
      </Step>
    );
  }
  return (
    <AccountContext value={account}>
      {account.user ? (
        <MemberNavigator />
      ) : (
        <Step title={registrationScreen.title}>
          <LoadedScreen entry={registrationScreen} />
        </Step>
      )}
    </AccountContext>
  );
}
