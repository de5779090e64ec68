import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { useDates, useNow } from '../../hooks/useTime';
import { Card } from '../Card';
import { Text } from '../Text';

function greetingAt(time: string): string {
  if (time < '12:00') {
    return 'Good morning';
  }
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function Greeting(): ReactElement {
  const { name } = useUser();
  const now = useNow(60_000);
  const dates = useDates();
  return (
    <Card className="gap-0.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone="success" className="font-bold">
          {greetingAt(dates.time(now))}
        </Text>
        <Text variant="small">{dates.longDay(now)}</Text>
      </View>
      <Text variant="headline" tone="brand">
        {name}
      </Text>
    </Card>
  );
}
