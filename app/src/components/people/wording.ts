import type { Role } from '@learning/core/contract/people';
import type { Person } from '@learning/core/contract/views';

export const ROLE_LABELS: Record<Role, string> = {
  learner: 'Learner',
  manager: 'Manager',
  admin: 'Admin',
};

/** An imported person may lack either part. */
export const jobLine = ({ jobRole, department }: Pick<Person, 'jobRole' | 'department'>): string =>
  [jobRole, department].filter(Boolean).join(' · ');

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const peopleCount = (count: number): string => counted(count, 'person', 'people');
