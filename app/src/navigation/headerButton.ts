import { createContext, useContext } from 'react';

export interface HeaderButton {
  kind: 'menu' | 'back';
  onPress(): void;
}

export const HeaderButtonContext = createContext<HeaderButton | null>(null);

/** The header's leading button. Null where there is nowhere to go, or the menu is always open. */
export const useHeaderButton = (): HeaderButton | null => useContext(HeaderButtonContext);
