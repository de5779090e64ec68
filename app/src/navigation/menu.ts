import type { Role } from '@learning/core/contract/people';
import type { IconName } from '../components/Icon';
import { mayOpen } from './screen';
import { SCREENS, type ScreenName } from './screens';

export interface MenuCounts {
  unread: number;
  toApprove: number;
}

export interface MenuEntry {
  screen: ScreenName;
  icon: IconName;
  count?: keyof MenuCounts;
}

export interface MenuGroup {
  label: string;
  entries: MenuEntry[];
}

const GROUPS: MenuGroup[] = [
  {
    label: 'Learn',
    entries: [
      { screen: 'Catalog', icon: 'book-open-page-variant' },
      { screen: 'MyCourses', icon: 'school' },
      { screen: 'Calendar', icon: 'calendar-month' },
      { screen: 'Certificates', icon: 'certificate' },
      { screen: 'Downloads', icon: 'download' },
    ],
  },
  {
    label: 'My team',
    entries: [
      { screen: 'Approvals', icon: 'clipboard-check', count: 'toApprove' },
      { screen: 'Team', icon: 'account-multiple' },
    ],
  },
  { label: 'Admin', entries: [{ screen: 'AdminConsole', icon: 'shield-crown' }] },
  {
    label: 'More',
    entries: [
      { screen: 'Reports', icon: 'chart-bar' },
      { screen: 'Achievements', icon: 'trophy' },
      { screen: 'Community', icon: 'forum' },
      { screen: 'Notifications', icon: 'bell', count: 'unread' },
    ],
  },
];

export const MENU_SCREENS: string[] = [
  'Home',
  ...GROUPS.flatMap(group => group.entries.map(entry => entry.screen)),
];

export function menuFor(role: Role, counts: MenuCounts): MenuGroup[] {
  // A learner can be a named approver or a delegate, and then needs the way in too.
  const approves = role !== 'learner' || counts.toApprove > 0;
  const offered = ({ screen }: MenuEntry) =>
    mayOpen(SCREENS[screen], role) && (screen !== 'Approvals' || approves);
  return GROUPS.map(group => ({ ...group, entries: group.entries.filter(offered) })).filter(
    group => group.entries.length > 0,
  );
}
