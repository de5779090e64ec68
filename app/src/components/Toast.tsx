import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { toApiError } from '../services/apiError';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { icon: 'check-circle', tone: 'success-tint', ground: 'bg-heading', ms: 3500 },
  info: { icon: 'information', tone: 'info-tint', ground: 'bg-heading', ms: 5000 },
  error: { icon: 'alert-circle', tone: 'white', ground: 'bg-danger', ms: 6000 },
} as const;
type Kind = keyof typeof KINDS;

/** Clears a screen's footer, so that a toast never hides the main button. */
const FOOTER_HEIGHT = 88;

let latest: { message: string; kind: Kind; until: number } | undefined;

function present(): void {
  if (!latest || latest.until <= Date.now()) return;
  Toast.show({
    type: latest.kind,
    text1: latest.message,
    visibilityTime: latest.until - Date.now(),
  });
}

export function showToast(message: string, kind: Kind = 'success'): void {
  latest = { message, kind, until: Date.now() + KINDS[kind].ms };
  present();
}

export const showError = (error: unknown): void => showToast(toApiError(error).message, 'error');

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  const { icon, tone, ground } = KINDS[type as Kind];
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`pointer-events-none mx-4 max-w-dialog flex-row items-center gap-2.5 rounded-xl px-4 py-3 shadow-md ${ground}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone="white" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Where toasts appear. The app has one, and each sheet has its own because it covers the app's. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // A sheet often closes just as it announces its result, so the toast moves to the host beneath.
  useEffect(() => present, []);
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={bottom + FOOTER_HEIGHT}
      swipeable={false}
    />
  );
}
