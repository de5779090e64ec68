import type { Notification } from '@learning/core/contract/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../config/theme';
import { useDates } from '../../hooks/useTime';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** The first pattern that matches a notification's kind gives its tile. */
const LOOKS: { kinds: RegExp; icon: IconName; tone: Tone }[] = [
  { kinds: /rejected|failed|cancelled|declined/, icon: 'alert-circle', tone: 'danger' },
  { kinds: /approved|completed|fulfilled/, icon: 'check-circle', tone: 'success' },
  { kinds: /approval|delegation|marking/, icon: 'clipboard-clock', tone: 'pending' },
  { kinds: /session|waitlist|reminder/, icon: 'calendar-clock', tone: 'info' },
  { kinds: /badge|redemption/, icon: 'trophy', tone: 'accent' },
  { kinds: /forum|document/, icon: 'forum', tone: 'info' },
];

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: Props): ReactElement {
  const dates = useDates();
  const { kind, title, body, read, at } = notification;
  const look = LOOKS.find(({ kinds }) => kinds.test(kind));
  const when = dates.dayAndTime(at);
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${read ? '' : 'Unread: '}${title}. ${body}. ${when}`}
      className="flex-row items-start p-3.5"
    >
      <IconTile icon={look?.icon ?? 'bell'} tone={look?.tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" className={read ? 'font-normal' : undefined}>
          {title}
        </Text>
        <Text numberOfLines={4}>{body}</Text>
        <Text variant="small">{when}</Text>
      </View>
      {!read && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-info" />}
    </Card>
  );
}
