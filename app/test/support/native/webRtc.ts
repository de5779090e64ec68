import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

type Opened = (id: string, tracks: object[]) => void;

// The library's own JavaScript runs, over a stand-in for its native side.
NativeModules.WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getUserMedia: jest.fn((devices: object, opened: Opened) =>
    opened(
      'own',
      Object.keys(devices).map(kind => ({ id: kind, kind, enabled: true, readyState: 'live' })),
    ),
  ),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionClose: jest.fn(),
};
