import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { disk, keychain, network } from './phone';

configure({ asyncUtilTimeout: 90_000 });

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
// The phone reaches the test's own server and nothing else.
axios.defaults.adapter = config =>
  network.connected && config.url?.startsWith(`${process.env.TEST_SERVER_URL}/`)
    ? (network.relay?.(config, overHttp) ?? overHttp(config))
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

// A real server answers when it will, outside any `act`. The drawer's warning is its own to mend.
const NOISE = /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['error', 'warn'] as const) {
  const print = console[level];
  console[level] = (...parts) => NOISE.test(String(parts[0])) || print(...parts);
}

beforeEach(async () => {
  keychain.clear();
  disk.clear();
  network.connected = true;
  network.relay = undefined;
  await AsyncStorage.clear();
});
