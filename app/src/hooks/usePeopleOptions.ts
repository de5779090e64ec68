import type { Person } from '@learning/core/contract/views';
import { useState } from 'react';
import {
  useColleaguesInfiniteQuery,
  useManagersInfiniteQuery,
  useTeamInfiniteQuery,
} from '../services/PeopleService';
import type { Option, OptionSource } from './useOptions';

export type NamedPerson = Pick<Person, 'id' | 'name'> & Partial<Person>;

export interface PeopleSource {
  /** `team` is the viewer's direct reports, and `below` everyone under them. */
  among?: 'everyone' | 'managers' | 'team' | 'below';
  /** The people behind the values that the picker starts with. */
  known?: readonly (NamedPerson | null | undefined)[];
}

const personOption = ({ id, name, department }: NamedPerson): Option => ({
  value: id,
  label: name,
  description: department,
  avatar: true,
});

/** Spread it into any picker, filter chip or option sheet to choose among people. */
export function usePeopleOptions({
  among = 'everyone',
  known = [],
}: PeopleSource = {}): OptionSource<Person> {
  const [q, setQ] = useState('');
  const everyone = useColleaguesInfiniteQuery({ query: { q } }, { skip: among !== 'everyone' });
  const managers = useManagersInfiniteQuery({ query: { q } }, { skip: among !== 'managers' });
  const team = useTeamInfiniteQuery(
    { query: { q, indirect: among === 'below' } },
    { skip: among !== 'team' && among !== 'below' },
  );
  return {
    options: known.flatMap(person => (person ? personOption(person) : [])),
    remote: {
      query: { everyone, managers, team, below: team }[among],
      toOption: personOption,
      onSearch: setQ,
    },
  };
}
