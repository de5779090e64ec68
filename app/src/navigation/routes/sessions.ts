import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const sessionScreens = {
  Calendar: screen({
    path: LINK_PATHS.calendar,
    title: 'Calendar',
    load: () => import('../../screens/calendar/CalendarScreen'),
  }),
  SessionDetail: screen<{ id: string }>({
    path: LINK_PATHS.session,
    title: 'Session',
    load: () => import('../../screens/sessions/SessionDetailScreen'),
  }),
  Scanner: screen<{ sessionId: string }>({
    path: 'scan/:sessionId',
    title: 'Scan attendance',
    onDemand: true,
    load: () => import('../../screens/sessions/ScannerScreen'),
  }),
  AttendanceCode: screen<{ id: string }>({
    path: 'admin/session/:id/code',
    title: 'Attendance code',
    access: 'admin',
    load: () => import('../../screens/sessions/AttendanceCodeScreen'),
  }),
  Roster: screen<{ id: string }>({
    path: 'admin/session/:id/roster',
    title: 'Roster',
    access: 'admin',
    load: () => import('../../screens/sessions/RosterScreen'),
  }),
  AdminSessions: screen({
    path: 'admin/sessions',
    title: 'Sessions',
    access: 'admin',
    console: { icon: 'calendar-edit', hint: 'Schedule, rosters and QR codes' },
    load: () => import('../../screens/sessions/AdminSessionsScreen'),
  }),
  SessionEditor: screen<{ id?: string; courseId?: string } | undefined>({
    path: 'admin/session/:id?',
    title: 'Session editor',
    access: 'admin',
    load: () => import('../../screens/sessions/SessionEditorScreen'),
  }),
};
