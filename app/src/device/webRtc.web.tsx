import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';
import type * as Native from './webRtc';

export const DEVICE_GUIDANCE =
  "Allow access in your browser's site settings, beside the address, then try again.";

export const createPeer: typeof Native.createPeer = configuration =>
  new RTCPeerConnection(configuration);

// Async, so that a page on plain HTTP, which has no `mediaDevices`, rejects like a refusal.
export const openDevices: typeof Native.openDevices = async devices =>
  navigator.mediaDevices.getUserMedia(devices);

export const releaseDevices: typeof Native.releaseDevices = stream =>
  stream.getTracks().forEach(track => track.stop());

const PICTURE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const MIRRORED: CSSProperties = { ...PICTURE, transform: 'scaleX(-1)' };

export function StreamView({ stream, own }: Native.StreamViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) {
      video.current.srcObject = stream;
    }
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted={own}
      aria-hidden
      style={own ? MIRRORED : PICTURE}
    />
  );
}
