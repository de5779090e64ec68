import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';
import { startApp } from './src/store/start';

export default function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <RootNavigator />
        <ToastHost />
      </SafeAreaProvider>
    </Provider>
  );
}
