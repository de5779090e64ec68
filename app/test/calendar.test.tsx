import { beforeEach, expect, jest, test } from '@jest/globals';
import { attendanceRoutes } from '@learning/core/contract/attendance';
import { bookingRoutes, sessionRoutes } from '@learning/core/contract/sessions';
import { DAY, HOUR, MINUTE, shift, toInstant } from '@learning/core/rules/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { CodeScanner } from 'react-native-vision-camera-barcode-scanner';
import * as toasts from '../src/components/Toast';
import { messageArrived } from '../src/device/pushChannel';
import { clearReminders, replaceReminders } from '../src/device/reminders';
import { renderApp, restartApp, setOnline, tap } from './support/app';
import { notificationCentre, phoneCalendar } from './support/phoneSchedule';
import { newLearner, signInAs } from './support/server';

beforeEach(() => {
  phoneCalendar.permission = 'authorized';
  phoneCalendar.events.clear();
});

// A toast can come and go while a cold run compiles the screens that the app preloads.
const showToast = jest.spyOn(toasts, 'showToast');
const toasted = (words: string) =>
  waitFor(() => expect(showToast.mock.calls.join()).toContain(words));

const fromNow = (ms: number) => toInstant(Date.now() + ms);

/** A session that only this learner has booked, since all the test files share one company. */
async function givenBooking(startsIn: number) {
  const [admin, learner] = [await signInAs('admin@example.com'), await newLearner()];
  const startAt = fromNow(startsIn);
  const session = await admin.call(sessionRoutes.create, {
    body: {
      title: 'Fire drill',
      type: 'in_person',
      roomName: 'Yard',
      startAt,
      endAt: shift(startAt, HOUR),
      capacity: 5,
      bookingRequired: true,
    },
  });
  const params = { id: session.id };
  await learner.call(bookingRoutes.book, { params });
  return { admin, learner, session, params, link: `app://session/${session.id}` };
}

async function reconnect() {
  await setOnline(false);
  await setOnline(true);
}

/** The minutes before `startAt` at which the phone will ring for a link. */
const ringsBefore = (link: string, startAt: string) =>
  notificationCentre.pending
    .filter(({ content }) => content.data.link === link)
    .map(({ trigger }) => Math.round((Date.parse(startAt) - trigger.date) / MINUTE));

test('one calendar entry and two reminders follow a session through a move and a cancellation', async () => {
  const { admin, learner, session, params, link } = await givenBooking(3 * DAY);
  await renderApp({ as: learner, link });
  phoneCalendar.permission = 'denied';
  await tap('Add to device calendar');
  await toasted('stays in the app only');
  expect(phoneCalendar.events.size).toBe(0);

  phoneCalendar.permission = 'authorized';
  await tap('Add to device calendar');
  await tap('In your device calendar');
  await toasted('Already in your calendar');
  const entries = () => [...phoneCalendar.events.values()];
  expect(entries()).toMatchObject([
    { title: 'Fire drill', location: 'Yard', calendarId: '7', startDate: session.startAt },
  ]);
  await waitFor(() => expect(ringsBefore(link, session.startAt)).toEqual([24 * 60, 15]));

  const { startAt } = await admin.call(sessionRoutes.change, {
    params,
    body: { startAt: fromNow(5 * HOUR) },
  });
  await restartApp();
  await waitFor(() => expect(entries()).toMatchObject([{ startDate: startAt }]));
  await waitFor(() => expect(ringsBefore(link, startAt)).toEqual([15]));

  await admin.call(sessionRoutes.cancel, { params, body: {} });
  await reconnect();
  await waitFor(() => expect(entries()).toEqual([]));
  await waitFor(() => expect(ringsBefore(link, startAt)).toEqual([]));
});

test('a tapped reminder opens its session, also from a cold start; a message shows, and sign-out clears the rest', async () => {
  const { learner, session, link } = await givenBooking(3 * DAY);
  notificationCentre.lastResponse = { notification: { request: { content: { data: { link } } } } };
  await renderApp({ as: learner });
  await screen.findByText('Scan the code in the room to check in');
  await waitFor(() => expect(ringsBefore(link, session.startAt)).toHaveLength(2));

  await act(async () => messageArrived.emit({ title: 'Starting soon', body: 'In the yard', link }));
  await screen.findByText('Starting soon. In the yard');

  await tap('Back');
  const notification = { request: { content: { data: { link } } } };
  await act(async () => notificationCentre.tapped.forEach(listener => listener({ notification })));
  await screen.findByText('Scan the code in the room to check in');

  await tap('Back');
  await tap('Open menu');
  await tap('Sign out');
  await waitFor(() => expect(notificationCentre.pending).toEqual([]));
});

test('only the soonest 64 reminders are scheduled, and a sign-out that overtakes them wins', async () => {
  const reminders = Array.from({ length: 100 }, (_, index) => ({
    at: fromNow((90 - index) * HOUR - MINUTE),
    title: `${90 - index}`,
    body: '',
    link: '',
  }));
  await replaceReminders(reminders);
  expect(notificationCentre.pending.map(({ content }) => Number(content.title))).toEqual(
    Array.from({ length: 64 }, (_, index) => index + 1),
  );
  await Promise.all([replaceReminders(reminders), clearReminders()]);
  expect(notificationCentre.pending).toEqual([]);
});

test('the scanner leads to Settings when denied, needs a back camera, and sends a code once', async () => {
  const { admin, learner, params } = await givenBooking(0);
  const link = `app://scan/${params.id}`;
  const camera = (hasPermission: boolean, device?: object) => {
    jest
      .mocked(useCameraPermission)
      .mockReturnValue({ hasPermission, canRequestPermission: false } as never);
    jest.mocked(useCameraDevice).mockReturnValue(device as never);
  };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  camera(false, {});
  await renderApp({ as: learner, link });
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  camera(true);
  await restartApp({ link });
  await screen.findByText('No camera found');
  expect(CodeScanner).not.toHaveBeenCalled();

  camera(true, {});
  await restartApp({ link });
  await screen.findByText(/Point at the code/);
  const { payload } = await admin.call(attendanceRoutes.code, { params });
  const { onBarcodeScanned, barcodeFormats } = screen.UNSAFE_getByType(CodeScanner).props;
  expect(barcodeFormats).toEqual(['qr-code']);
  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned([{ rawValue: payload }])));
  await screen.findByText('Attendance recorded');
  expect(screen.queryByText('Already marked')).toBeNull();
});
