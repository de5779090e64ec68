import type { TextInput } from 'react-native';
import type { Selection } from './textSelection';

const elementOf = (input: TextInput): HTMLTextAreaElement => input as unknown as HTMLTextAreaElement;

export const selectionOf = (input: TextInput | null, reported: Selection): Selection =>
  input ? { start: elementOf(input).selectionStart, end: elementOf(input).selectionEnd } : reported;

export function selectText(input: TextInput, { start, end }: Selection): void {
  input.focus();
  elementOf(input).setSelectionRange(start, end);
}
