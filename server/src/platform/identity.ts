/** A person as the sign-in provider knows them. */
export interface Identity {
  issuer: string;
  subject: string;
  /** In lower case. */
  email: string;
  emailVerified: boolean;
  name: string;
}

/** What one trip to the provider is bound to. */
export interface ProviderTrip {
  state: string;
  /** A secret that stays on the server, for the provider's PKCE and nonce checks. */
  verifier: string;
}

export interface IdentityProvider {
  signInUrl(trip: ProviderTrip): Promise<string>;
  /** Reads the provider's answer from the callback's query. Throws a `Refusal` that says why not. */
  identify(answer: URLSearchParams, trip: ProviderTrip): Promise<Identity>;
}
