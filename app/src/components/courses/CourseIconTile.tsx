import type { CourseIcon } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import type { Tone } from '../../config/theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const LOOKS: Record<CourseIcon, { icon: IconName; tone: Tone }> = {
  book: { icon: 'book-open-page-variant', tone: 'brand' },
  headset: { icon: 'headset', tone: 'brand' },
  voice: { icon: 'account-voice', tone: 'accent' },
  chart: { icon: 'chart-timeline-variant', tone: 'info' },
  shield: { icon: 'shield-lock', tone: 'success' },
  mail: { icon: 'email-fast', tone: 'brand' },
  people: { icon: 'account-group', tone: 'accent' },
  safety: { icon: 'hard-hat', tone: 'pending' },
  tools: { icon: 'tools', tone: 'info' },
  money: { icon: 'cash-multiple', tone: 'success' },
  computer: { icon: 'laptop', tone: 'info' },
  idea: { icon: 'lightbulb-on', tone: 'pending' },
};

export function CourseIconTile({ icon, size }: { icon: CourseIcon; size?: number }): ReactElement {
  return <IconTile {...LOOKS[icon]} size={size} />;
}
