import { jest } from '@jest/globals';

jest.mock('react-native-calendar-events', () => require('../phoneSchedule').calendarEvents);
jest.mock('expo-notifications', () => require('../phoneSchedule').notifications);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

// A test that scans gives these the behaviour that it needs.
jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: jest.fn(),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ CodeScanner: jest.fn() }));
