import { type ReactElement, useEffect } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { CodeScanner, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

export type CameraProblem = 'denied' | 'missing' | 'failed';

export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onCode: (payload: string) => void;
  /** Called with null once the problem has been mended. */
  onProblem: (problem: CameraProblem | null) => void;
}

export const CAMERA_SETTINGS: { guidance: string; open?: () => Promise<void> } = {
  guidance: 'Open Settings and allow the camera for this app, then come back.',
  open: () => Linking.openSettings(),
};

// A new array would make the library rebuild its scanner at every render.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Fills its parent with the back camera's picture. */
export function QrCamera({ onCode, onProblem }: QrCameraProps): ReactElement | null {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // CodeScanner throws where there is no back camera.
  const hasCamera = !!useCameraDevice('back');

  useEffect(() => {
    if (hasPermission) {
      onProblem(hasCamera ? null : 'missing');
    } else if (canRequestPermission) {
      requestPermission().then(
        granted => granted || onProblem('denied'),
        () => onProblem('failed'),
      );
    } else {
      onProblem('denied');
    }
  }, [hasPermission, canRequestPermission, requestPermission, hasCamera, onProblem]);

  return hasPermission && hasCamera ? (
    <CodeScanner
      isActive
      style={StyleSheet.absoluteFill}
      barcodeFormats={FORMATS}
      onBarcodeScanned={([code]) => code?.rawValue && onCode(code.rawValue)}
      onError={() => onProblem('failed')}
    />
  ) : null;
}
