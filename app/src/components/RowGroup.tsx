import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="gap-0 py-0.5">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          <View className="py-2.5">{row}</View>
        </>
      ))}
    </Card>
  );
}
