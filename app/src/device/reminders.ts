import { type Instant, msBetween } from '@learning/core/rules/time';
import * as Notifications from 'expo-notifications';
import { now } from '../services/clock';
import { takeTurns } from '../services/takeTurns';
import { messageArrived, messageOpened, type PushMessage } from './pushChannel';

export interface Reminder extends PushMessage {
  at: Instant;
}

export const CAN_REMIND: boolean = true;

/** iOS silently drops pending notifications beyond this many. */
const MAX_PENDING = 64;
const CHANNEL = 'reminders';

const toMessage = ({ request: { content } }: Notifications.Notification): PushMessage => ({
  title: content.title ?? '',
  body: content.body ?? '',
  link: String(content.data?.link ?? ''),
});

/** The phone would otherwise offer the same tap again at the next start. */
function taken({ notification }: Notifications.NotificationResponse): PushMessage {
  Notifications.clearLastNotificationResponse();
  return toMessage(notification);
}

/** The link of the reminder whose tap started the app, which is before anything can listen. */
export function launchingReminderLink(): string | null {
  const response = Notifications.getLastNotificationResponse();
  return response && taken(response).link;
}

/** Passes the phone's notifications to the push channel. */
export function forwardNotifications(): () => void {
  Notifications.setNotificationHandler({
    // In the foreground the app shows the message itself.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    Notifications.addNotificationReceivedListener(each => messageArrived.emit(toMessage(each))),
    Notifications.addNotificationResponseReceivedListener(tap => messageOpened.emit(taken(tap))),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Asks once, when there is first something to be reminded of. */
async function mayRemind(): Promise<boolean> {
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await Notifications.getPermissionsAsync();
  return permission.status === Notifications.PermissionStatus.UNDETERMINED
    ? (await Notifications.requestPermissionsAsync()).granted
    : permission.granted;
}

export const remindersAreOff = async (): Promise<boolean> =>
  (await Notifications.getPermissionsAsync()).status === Notifications.PermissionStatus.DENIED;

async function schedule(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const soonest = reminders
    .filter(({ at }) => at > now())
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MAX_PENDING);
  if (soonest.length === 0 || !(await mayRemind())) {
    return;
  }
  for (const { at, title, body, link } of soonest) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { link }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // The phone fires by its own clock, which may be wrong.
        date: Date.now() + msBetween(now(), at),
        channelId: CHANNEL,
      },
    });
  }
}

const inTurn = takeTurns();

export const replaceReminders = (reminders: Reminder[]): Promise<void> =>
  inTurn(() => schedule(reminders));

/** Also takes delivered ones off the lock screen, since the next person may not see them. */
export const clearReminders = (): Promise<void> =>
  inTurn(async () => {
    await schedule([]);
    await Notifications.dismissAllNotificationsAsync();
  });
