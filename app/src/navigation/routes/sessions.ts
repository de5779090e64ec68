import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const sessionScreens = {
  Calendar: screen({
    path: LINK_PATHS.calendar,
    title: 'Calendar',
  }),
  SessionDetail: screen<{ id: string }>({
    path: LINK_PATHS.session,
    title: 'Session',
  }),
  Scanner: screen<{ sessionId: string }>({
    path: 'scan/:sessionId',
    title: 'Scan attendance',
    onDemand: true,
  }),
  AdminSessions: screen({
    path: 'admin/sessions',
    title: 'Sessions',
    access: 'admin',
    console: { icon: 'calendar-edit', hint: 'Schedule, rosters and QR codes' },
  }),
  SessionEditor: screen<{ id?: string; courseId?: string } | undefined>({
    path: 'admin/session/:id?',
    title: 'Session editor',
    access: 'admin',
  }),
};
