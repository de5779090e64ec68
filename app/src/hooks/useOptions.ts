import { useState } from 'react';
import type { PagedResult } from '../types/query';

export interface Option {
  value: string;
  label: string;
  description?: string;
  /** Shows the label's initials, for a person. */
  avatar?: boolean;
}

export interface OptionSource<Item> {
  /** The choices. Beside `remote`, they only give the names of values chosen earlier. */
  options?: readonly (Option | string)[];
  /** Choices that the server searches and pages. */
  remote?: {
    query: PagedResult<Item>;
    toOption: (item: Item) => Option;
    onSearch: (text: string) => void;
  };
  /** Offers to use the typed text as a new value. */
  creatable?: boolean;
}

export const toOption = (option: Option | string): Option =>
  typeof option === 'string' ? { value: option, label: option } : option;

interface KnownOptions {
  find: (value: string) => Option;
  remember: (option: Option) => void;
}

/** Names the chosen values, also once a later search no longer lists them. */
export function useOptions<Item>({ options = [], remote }: OptionSource<Item>): KnownOptions {
  const [remembered, setRemembered] = useState<Option[]>([]);
  const loaded = remote?.query.currentData?.pages.flatMap(page => page.items.map(remote.toOption));
  const known = [...options.map(toOption), ...remembered, ...(loaded ?? [])];
  return {
    find: value => known.find(option => option.value === value) ?? toOption(value),
    remember: option => setRemembered(earlier => [option, ...earlier]),
  };
}
