import type { Notification } from '@learning/core/contract/notifications';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NotificationCard } from '../../components/home/NotificationCard';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { openLink } from '../../navigation/links';
import {
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsInfiniteQuery,
} from '../../services/HomeService';
import { KEEP_CURRENT, useMenuCountsQuery } from '../../services/ShellService';

export default function NotificationsScreen(): ReactElement {
  const query = useNotificationsInfiniteQuery({}, KEEP_CURRENT);
  const unread = useMenuCountsQuery().currentData?.unread ?? 0;
  const [markRead] = useMarkReadMutation();
  const [markAllRead] = useMarkAllReadMutation();

  function open({ id, link, read }: Notification): void {
    if (!read) {
      // The target opens even offline, and the notification then stays unread.
      void markRead({ params: { id } });
    }
    openLink(link);
  }

  return (
    <Screen
      title="Notifications"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      scroll={false}
      action={
        <IconButton
          icon="check-all"
          label="Mark all as read"
          disabled={unread === 0}
          onPress={() => markAllRead().unwrap()}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={item => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            hint="Decisions, reminders and replies appear here."
          />
        }
      />
    </Screen>
  );
}
