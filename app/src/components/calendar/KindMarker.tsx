import type { CalendarKind } from '@learning/core/contract/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KIND_LOOKS } from './itemLooks';

export function KindMarker({ kind }: { kind: CalendarKind }): ReactElement {
  const { marker, tone } = KIND_LOOKS[kind];
  return <View className={`${marker} bg-${tone}`} />;
}
