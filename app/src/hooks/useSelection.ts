import { useState } from 'react';

export interface Selection<Item> {
  items: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  replace: (items: Item[]) => void;
}

/** Ticked rows of a list. It keeps the rows themselves, so that they outlast a new search. */
export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [items, replace] = useState<Item[]>([]);
  const has = (item: Item): boolean => items.some(({ id }) => id === item.id);
  return {
    items,
    has,
    replace,
    toggle: item =>
      replace(has(item) ? items.filter(({ id }) => id !== item.id) : [...items, item]),
  };
}
