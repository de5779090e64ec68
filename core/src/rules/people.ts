import type { ListKind } from '../contract/lists';
import type { Role } from '../contract/people';
import { fold } from './search';

export const domainOf = (email: string): string => email.slice(email.lastIndexOf('@') + 1);

export const canManage = ({ active, role }: { active: boolean; role: Role }): boolean =>
  active && role !== 'learner';

export const singleSpaced = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** Two spellings with one key are the same department, job role or tag. */
export const listKey = (name: string): string => fold(singleSpaced(name));

const LIST_NAMES: Record<ListKind, string> = {
  departments: 'departments',
  jobRoles: 'job roles',
  kpiTags: 'KPI tags',
};

export const notInList = (kind: ListKind, name: string): string =>
  `“${name}” is not in the list of ${LIST_NAMES[kind]}, which is closed.`;

const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** The words to look for. A domain is left out, since nearly everyone shares it. */
export const queryWords = (text: string): string[] =>
  fold(text)
    .replace(/@\S*/g, '')
    .replace(/'/g, '')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** The words whose start finds a person. */
export function nameWords(text: string): string[] {
  // O'Neil is found by "oneil" and by "neil".
  const words = /['’]/.test(text)
    ? [...queryWords(text), ...queryWords(text.replace(/['’]/g, ' '))]
    : queryWords(text);
  // Without spaces to show where a given name starts, it may start anywhere.
  const starts = words.flatMap(word =>
    UNSPACED_SCRIPT.test(word)
      ? Array.from(word, (_, index) => Array.from(word).slice(index).join(''))
      : word,
  );
  return [...new Set(starts)];
}
