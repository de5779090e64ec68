import type { Role } from '@learning/core/contract/people';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';

/** Params travel in links, so they are strings. A screen receives them as its props. */
type Params = Record<string, string | undefined>;

export interface ScreenEntry<Props extends Params | undefined = Params | undefined> {
  /** After `app://` or the server's address. Params that it does not name go in the query. */
  path: string;
  /** For the browser tab, the menu and the admin console. */
  title: string;
  /** Hides the way in and shows the denied state. The server checks every call regardless. */
  access?: 'manager' | 'admin';
  /** Lists the screen in the admin console. */
  console?: { icon: IconName; hint: string };
  /** In a browser, fetch its code only when it opens. Admin screens always wait for that. */
  onDemand?: boolean;
  load: () => Promise<{ default: ComponentType<Props extends undefined ? {} : Props> }>;
}

declare const paramsType: unique symbol;

export type Screen<Props> = Omit<ScreenEntry, 'load'> & {
  load: () => Promise<{ default: ComponentType }>;
  [paramsType]?: [Props];
};

export const screen = <Props extends Params | undefined = undefined>(
  entry: ScreenEntry<Props>,
): Screen<Props> => entry as Screen<Props>;

export const mayOpen = ({ access }: Pick<ScreenEntry, 'access'>, role: Role): boolean =>
  !access || role === 'admin' || role === access;
