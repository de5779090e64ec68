import { jest } from '@jest/globals';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's own JavaScript runs, over a stand-in for its native side.
NativeModules.RNBackgroundTimer = {
  setTimeout: jest.fn((id: number, ms: number) => {
    // Read now: the library never cancels its last tick, which can outlive the test's modules.
    const emitter = DeviceEventEmitter;
    setTimeout(() => emitter.emit('backgroundTimer.timeout', id), ms);
  }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
