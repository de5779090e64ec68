import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

/** The way out of a dead end, where there is a screen to return to. */
export function useBackAction(): { label: string; onPress: () => void } | undefined {
  const navigation = use(NavigationContext);
  return navigation?.canGoBack()
    ? { label: 'Go back', onPress: () => navigation.goBack() }
    : undefined;
}
