import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportError } from '../device/crashReports';
import { EmptyState } from './EmptyState';

interface Props {
  /** Takes the broken screen away, and this boundary with it. */
  onLeave: () => void;
  children: ReactNode;
}

/** Keeps a screen that fails to draw from taking the rest of the app with it. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon="alert-circle"
          title="This screen could not be shown"
          hint="What you saved is safe."
          action={{ label: 'Back to Home', icon: 'home', onPress: this.props.onLeave }}
        />
      </View>
    );
  }
}
