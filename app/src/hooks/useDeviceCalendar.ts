import { type EventSource, eventUid } from '@learning/core/rules/calendarEvent';
import { showToast } from '../components/Toast';
import { type AddOutcome, addToDeviceCalendar, uidsOnDevice } from '../device/deviceCalendar';
import { deviceCalendarRead } from '../store/deviceCalendarSlice';
import { useUserStorage } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

const MESSAGES: Record<AddOutcome, string> = {
  added: 'Added to your calendar',
  present: 'Already in your calendar',
  downloaded: 'Open the downloaded file to add it to your calendar',
  refused: 'Calendar access is off, so this stays in the app only. You can allow it in Settings.',
};

export function useDeviceCalendar(item: EventSource): { added: boolean; add: () => Promise<void> } {
  const storage = useUserStorage();
  const dispatch = useAppDispatch();
  return {
    added: useAppSelector(state => state.deviceCalendar.includes(eventUid(item))),
    async add() {
      const outcome = await addToDeviceCalendar(storage, item);
      dispatch(deviceCalendarRead(await uidsOnDevice(storage)));
      showToast(MESSAGES[outcome], outcome === 'refused' ? 'info' : 'success');
    },
  };
}
