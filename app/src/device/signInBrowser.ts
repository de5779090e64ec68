import { SIGN_IN_RETURN } from '@learning/core/contract/signIn';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface SignInBrowser {
  client: keyof typeof SIGN_IN_RETURN;
  /** Resolves with the address that the browser came back to, or null if the person left it. */
  open(url: string): Promise<string | null>;
}

export const signInBrowser: SignInBrowser = {
  client: 'phone',
  async open(url) {
    const result = await openAuthSessionAsync(url, SIGN_IN_RETURN.phone);
    return result.type === 'success' ? result.url : null;
  },
};
