import type { CalendarItem } from '@learning/core/contract/calendar';
import { reminderMoments, reminderWords } from '@learning/core/rules/reminders';
import { spellMoment } from '@learning/core/rules/wallClock';
import { useEffect } from 'react';
import { showToast } from '../components/Toast';
import { syncDeviceCalendar, uidsOnDevice } from '../device/deviceCalendar';
import { pushChannel } from '../device/pushChannel';
import {
  CAN_REMIND,
  clearReminders,
  forwardNotifications,
  type Reminder,
  replaceReminders,
} from '../device/reminders';
import { api } from '../services/api';
import { itemsOf } from '../services/endpoints';
import { deviceCalendarRead } from '../store/deviceCalendarSlice';
import { listen, signedOut } from '../store/events';
import { useAllPages, useUpcoming } from './useCalendar';
import { useUserStorage } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';
import { useTimeZone } from './useTime';

listen({ actionCreator: signedOut, effect: clearReminders });

const remindersOf = (items: CalendarItem[], zone: string): Reminder[] =>
  items.flatMap(item =>
    reminderMoments(item).map(at => ({
      at,
      link: item.link,
      ...reminderWords(item, at, spellMoment(item.startAt, zone)),
    })),
  );

const warn = (message: string) => () => showToast(message, 'error');

/** Keeps the phone's reminders and calendar entries in step with the person's calendar. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const storage = useUserStorage();
  const zone = useTimeZone();
  const upcoming = useUpcoming({ view: 'mine' }, !CAN_REMIND);
  const { currentData, startedTimeStamp = 0, isFetching, error, hasNextPage } = upcoming;
  // Only the whole list can show that an item has gone.
  useAllPages(
    upcoming,
    useAppSelector(state => state.deviceCalendar.length > 0),
  );
  const whole = isFetching || error || hasNextPage ? undefined : currentData;

  useEffect(() => {
    const stopListening = pushChannel.onMessage(message => {
      showToast(`${message.title}. ${message.body}`, 'info');
      dispatch(api.util.invalidateTags(['Notification', 'Calendar', 'Home']));
    });
    const stopForwarding = forwardNotifications();
    return () => {
      stopListening();
      stopForwarding();
    };
  }, [dispatch]);

  // After every refresh, so that permission given in Settings takes effect and room is refilled.
  useEffect(() => {
    if (currentData && !isFetching) {
      replaceReminders(remindersOf(itemsOf(currentData), zone)).catch(
        warn('Reminders could not be set on this device.'),
      );
    }
  }, [currentData, isFetching, zone]);

  useEffect(() => {
    async function sync() {
      if (whole) {
        await syncDeviceCalendar(storage, itemsOf(whole), startedTimeStamp);
      }
      dispatch(deviceCalendarRead(await uidsOnDevice(storage)));
    }
    sync().catch(warn("Your device's calendar could not be updated."));
  }, [whole, startedTimeStamp, storage, dispatch]);
}
