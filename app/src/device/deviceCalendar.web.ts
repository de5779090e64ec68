import { calendarRoutes } from '@learning/core/contract/calendar';
import { routeUrl } from '../services/client';
import type * as Native from './deviceCalendar';
import { saveFile } from './files';

/** A page cannot write to a calendar, so it downloads a file for one, and has no entries to follow. */
export const addToDeviceCalendar: typeof Native.addToDeviceCalendar = async (_storage, item) => {
  await saveFile({
    url: routeUrl(calendarRoutes.download, { params: { id: item.id } }),
    name: `${item.title}.ics`,
    type: 'text/calendar',
  });
  return 'downloaded';
};

export const uidsOnDevice: typeof Native.uidsOnDevice = async () => [];

export const syncDeviceCalendar: typeof Native.syncDeviceCalendar = async () => {};
