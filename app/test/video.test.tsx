import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { permissions, RTCView } from 'react-native-webrtc';
import { createPeer, openDevices, StreamView } from '../src/device/webRtc';
import { OFFLINE } from '../src/services/apiError';
import { RoomCall } from '../src/services/video/RoomCall';

const { WebRTCModule } = NativeModules;
const request = jest.spyOn(permissions, 'request');

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue(true);
});

async function failToJoin() {
  const onChange = jest.fn();
  const call = new RoomCall({ microphone: true, camera: true }, onChange);
  await call.start(() => Promise.reject(OFFLINE));
  expect(onChange).toHaveBeenLastCalledWith({
    phase: 'ended',
    code: 'offline',
    message: "You're offline",
  });
}

test('a call opens the front camera, and frees it on ending', async () => {
  await failToJoin();
  expect(WebRTCModule.getUserMedia.mock.calls[0][0].video).toMatchObject({ facingMode: 'user' });
  expect(WebRTCModule.mediaStreamTrackRelease.mock.calls).toEqual([['audio'], ['video']]);
  expect(WebRTCModule.mediaStreamRelease).toHaveBeenCalledWith('own');
});

test('denied devices do not stop the attempt to join', async () => {
  request.mockResolvedValue(false);
  await failToJoin();
  expect(WebRTCModule.getUserMedia).not.toHaveBeenCalled();
});

test('a peer is given only the relay that the server named', () => {
  const iceServers = [{ urls: ['turn:127.0.0.1:3478'], username: 'u', credential: 'c' }];
  createPeer({ iceServers }).close();
  expect(WebRTCModule.peerConnectionInit.mock.calls[0][0]).toEqual({ iceServers });
  expect(WebRTCModule.peerConnectionClose).toHaveBeenCalledTimes(1);
});

test("one's own picture is mirrored in the native view", async () => {
  render(<StreamView own stream={await openDevices({ audio: true, video: false })} />);
  expect(screen.UNSAFE_getByType(RTCView).props).toMatchObject({ streamURL: 'own', mirror: true });
});
