import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Shimmer({ children }: { children: ReactElement }): ReactElement {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}
