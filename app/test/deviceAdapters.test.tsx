import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { Skeleton } from '../src/components/Skeleton';
import { DateInput } from '../src/device/DateInput';
import { printFile, saveFile, shareFile } from '../src/device/files';
import { pickFile, pickPhoto } from '../src/device/pickFile';
import { connect } from '../src/services/client';

const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: {
    fs: { dirs: { CacheDir: '/cache' } },
    config: ({ path }) => ({
      fetch: async (...call) => ({ ...mockFetch(...call), path: () => path }),
    }),
  },
}));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CANCELLED = { code: 'OPERATION_CANCELED' };
const pdf = { url: '/api/certificates/1/pdf', name: 'My course.pdf', type: 'application/pdf' };

const answer = (status, body = {}, headers = { 'X-Server-Time': 'now' }) =>
  mockFetch.mockReturnValue({ info: () => ({ status, headers }), json: async () => body });

beforeEach(() => {
  jest.clearAllMocks();
  connect({ server: 'https://learning.example.com', token: 'secret' });
  answer(200);
});

test('a file is fetched with the token and handed to the save dialog', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: null }]).mockRejectedValueOnce(CANCELLED);
  expect(await saveFile(pdf)).toBe(true);
  expect(mockFetch).toHaveBeenCalledWith('GET', `https://learning.example.com${pdf.url}`, {
    Authorization: 'Bearer secret',
  });
  expect(saveDocuments.mock.calls[0][0].sourceUris).toEqual([
    'file:///cache/handover/My%20course.pdf',
  ]);
  expect(await saveFile(pdf)).toBe(false);
});

test('a name cannot lead out of the cache folder', async () => {
  await shareFile({ ...pdf, name: '../../a#b.pdf' });
  expect(Share.open.mock.calls[0][0].url).toBe('file:///cache/handover/__.._a_b.pdf');
});

test("neither a refusal nor a captive portal's page is shared as the file", async () => {
  answer(404, { code: 'not_found', message: 'Content not found' });
  await expect(shareFile(pdf)).rejects.toMatchObject({ status: 404, message: 'Content not found' });
  answer(200, {}, {});
  await expect(shareFile(pdf)).rejects.toMatchObject({ code: 'offline' });
  expect(Share.open).not.toHaveBeenCalled();
});

test('closing the print dialog is no failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' }).mockRejectedValueOnce({});
  await expect(printFile(pdf)).resolves.toBeUndefined();
  await expect(printFile(pdf)).rejects.toMatchObject({ code: 'device' });
});

test('picking gives a file, refuses a large one and allows cancelling', async () => {
  const file = { uri: 'content://1', name: 'a.csv', type: 'text/csv', size: 2048 };
  pick.mockResolvedValue([file]);
  expect(await pickFile({ maxBytes: 2048 })).toEqual(file);
  await expect(pickFile({ maxBytes: 1024 })).rejects.toMatchObject({
    message: 'Choose a file of at most 1 KB.',
  });
  pick.mockRejectedValue(CANCELLED);
  expect(await pickFile()).toBeNull();

  launchImageLibrary
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///p.jpg', fileSize: 9 }] })
    .mockResolvedValueOnce({ didCancel: true });
  expect(await pickPhoto()).toMatchObject({ uri: 'file:///p.jpg', type: 'image/jpeg', size: 9 });
  expect(await pickPhoto()).toBeNull();
});

test('the date picker takes and gives wall-clock text', () => {
  const onChange = jest.fn();
  render(<DateInput mode="date" label="Start" value="2027-03-28" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByLabelText('Start'));
  const picker =
    DateTimePickerAndroid.open.mock.calls[0]?.[0] ?? screen.getByLabelText('Start').props;
  expect(picker.value).toEqual(new Date(2027, 2, 28));
  picker.onValueChange({}, new Date(2027, 11, 31, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});

test('the skeleton renders through the shimmer library', () => {
  render(<Skeleton count={1} height={40} />);
  expect(screen.getByLabelText('Loading')).toBeTruthy();
});
