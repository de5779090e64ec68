/** Stand-ins for the phone's calendar and notification centre, written from the libraries' source. */

export const phoneCalendar = { permission: 'authorized', events: new Map<string, object>() };
let lastEventId = 0;

export const calendarEvents = {
  requestPermissions: async () => phoneCalendar.permission,
  checkPermissions: async () => phoneCalendar.permission,
  findCalendars: async () => [
    { id: '1', title: 'Holidays', isPrimary: false, allowsModifications: false },
    { id: '7', title: 'Work', isPrimary: true, allowsModifications: true },
  ],
  findEventById: async (id: string) => phoneCalendar.events.get(id) ?? null,
  removeEvent: async (id: string) => phoneCalendar.events.delete(id),
  async saveEvent(title: string, { id = String(++lastEventId), ...details }) {
    phoneCalendar.events.set(id, { ...phoneCalendar.events.get(id), title, ...details });
    return id;
  },
};

interface Request {
  content: { title: string; body: string; data: { link: string } };
  trigger: { date: number };
}

export const notificationCentre = {
  status: 'undetermined',
  pending: [] as Request[],
  lastResponse: null as object | null,
  received: new Set<(notification: object) => void>(),
  tapped: new Set<(response: object) => void>(),
};

const permission = () => ({
  status: notificationCentre.status,
  granted: notificationCentre.status === 'granted',
});

const subscribeTo = (listeners: Set<(event: object) => void>) => (listener: () => void) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined', DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  dismissAllNotificationsAsync: async () => {},
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    notificationCentre.status = 'granted';
    return permission();
  },
  scheduleNotificationAsync: async (request: Request) =>
    String(notificationCentre.pending.push(request)),
  cancelAllScheduledNotificationsAsync: async () => {
    notificationCentre.pending = [];
  },
  addNotificationReceivedListener: subscribeTo(notificationCentre.received),
  addNotificationResponseReceivedListener: subscribeTo(notificationCentre.tapped),
  getLastNotificationResponse: () => notificationCentre.lastResponse,
  clearLastNotificationResponse: () => {
    notificationCentre.lastResponse = null;
  },
};
