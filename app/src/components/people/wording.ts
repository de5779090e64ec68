import type { Role } from '@learning/core/contract/people';
import type { Person } from '@learning/core/contract/views';
import { countOf } from '../../services/wording';

export const ROLE_LABELS: Record<Role, string> = {
  learner: 'Learner',
  manager: 'Manager',
  admin: 'Training admin',
};

/** An imported person may lack either part. */
export const jobLine = ({ jobRole, department }: Pick<Person, 'jobRole' | 'department'>): string =>
  [jobRole, department].filter(Boolean).join(' · ');

export const peopleCount = (count: number): string => countOf(count, 'person', 'people');
