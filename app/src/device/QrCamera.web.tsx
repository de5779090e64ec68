import jsQR from 'jsqr';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type * as Native from './QrCamera';

export const CAMERA_SETTINGS: typeof Native.CAMERA_SETTINGS = {
  guidance: "Allow the camera in your browser's site settings, beside the address, then try again.",
};

const SCAN_EVERY_MS = 200;
const PICTURE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const PROBLEMS: Record<string, Native.CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

function readCode(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = Object.assign(canvas, { width, height }).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context || width === 0) {
    return undefined;
  }
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

// Async, so that a page on plain HTTP, which has no `mediaDevices`, rejects like any other failure.
const openCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });

export function QrCamera({ onCode, onProblem }: Native.QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    const opening = openCamera().then(
      stream => {
        if (video.current) {
          video.current.srcObject = stream;
        }
        return stream.getTracks();
      },
      (error: Error) => {
        onProblem(PROBLEMS[error.name] ?? 'failed');
        return [];
      },
    );
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => {
      const code = video.current && readCode(video.current, canvas);
      if (code) {
        found(code);
      }
    }, SCAN_EVERY_MS);
    return () => {
      clearInterval(timer);
      opening.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [onProblem]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={PICTURE} />;
}
