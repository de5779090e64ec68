import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons with the space bar, not checkboxes, radios or tabs. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    press();
  },
});
