import type { SignInBrowser } from './signInBrowser';

export const signInBrowser: SignInBrowser = {
  client: 'web',
  // A finished sign-in loads the app anew. This page is shown again only after Back.
  open: url =>
    new Promise(resolve => {
      window.addEventListener('pageshow', () => resolve(null), { once: true });
      window.location.assign(url);
    }),
};
