import type { IceServer } from '@learning/core/contract/video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as native from 'react-native-webrtc';

// The library implements the part of the browser's interface that the room uses, under its own types.
const toNative = (stream: MediaStream) => stream as unknown as native.MediaStream;

export const DEVICE_GUIDANCE: string = 'Allow access for this app in Settings, then try again.';

export interface Devices {
  audio: boolean;
  video: false | { facingMode: 'user'; width: number; height: number; frameRate: number };
}

export const createPeer = (configuration: { iceServers: IceServer[] }): RTCPeerConnection =>
  new native.RTCPeerConnection(configuration) as unknown as RTCPeerConnection;

export const openDevices = async (devices: Devices): Promise<MediaStream> =>
  (await native.mediaDevices.getUserMedia(devices)) as unknown as MediaStream;

/** Stopping a track only disables it here. The camera is freed by `release`. */
export function releaseDevices(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
  toNative(stream).release();
}

export interface StreamViewProps {
  stream: MediaStream;
  /** One's own picture is mirrored and silent. */
  own: boolean;
}

export function StreamView({ stream, own }: StreamViewProps): ReactElement {
  return (
    <native.RTCView
      // The view looks for a video track only when it is given the stream.
      key={stream.getVideoTracks().length}
      streamURL={toNative(stream).toURL()}
      mirror={own}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
