import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../config/classNames';
import { useIsDesk } from '../hooks/useIsDesk';
import { IconButton } from './IconButton';
import { LayoutContext } from './ScreenBody';
import { Text } from './Text';
import { ToastHost } from './Toast';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Keeps one height while the content changes, as search results do. */
  tall?: boolean;
  children?: ReactNode;
}

const LAYOUT = { wide: false, padded: true };

/** A bottom sheet on a phone and a dialog on a desk. */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  tall,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const desk = useIsDesk();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <View
          className={cn('flex-1 items-center', desk ? 'justify-center pb-6' : 'justify-end')}
          style={{ paddingTop: insets.top + 24 }}
        >
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            className={cn(
              'w-full max-w-dialog shrink rounded-t-sheet bg-card web:motion-safe:animate-rise',
              desk && 'rounded-b-sheet',
              tall && 'h-[600px]',
            )}
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
              <Text variant="title" level={2} className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                variant="round"
                tone="heading"
                onPress={onClose}
              />
            </View>
            <LayoutContext value={LAYOUT}>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-4 px-5 py-1"
                >
                  {children}
                </ScrollView>
              ) : (
                children
              )}
            </LayoutContext>
            {!!footer && <View className="gap-3 px-5 pt-4">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
