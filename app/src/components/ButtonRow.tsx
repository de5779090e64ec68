import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side in equal shares. They wrap where a share would be too narrow. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, child =>
        child ? <View className="grow basis-32">{child}</View> : null,
      )}
    </View>
  );
}
