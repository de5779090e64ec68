import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { keychain, network } from './phone';

configure({ asyncUtilTimeout: 15_000 });

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
// The phone reaches the test's own server and nothing else.
axios.defaults.adapter = config =>
  network.connected && config.url?.startsWith(`${process.env.TEST_SERVER_URL}/`)
    ? overHttp(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

beforeEach(async () => {
  keychain.clear();
  network.connected = true;
  await AsyncStorage.clear();
});
