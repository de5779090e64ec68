import type { TextInput } from 'react-native';

export interface Selection {
  start: number;
  end: number;
}

/** A phone reports every move of the selection, so the latest report is right. */
export const selectionOf = (_input: TextInput | null, reported: Selection): Selection => reported;

export function selectText(input: TextInput, { start, end }: Selection): void {
  input.focus();
  input.setSelection(start, end);
}
