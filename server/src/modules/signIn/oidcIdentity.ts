import { signInRoutes } from '@learning/core/contract/signIn';
import * as oidc from 'openid-client';
import type { IdentityProvider, ProviderTrip } from '../../platform/identity';
import { Refusal } from '../../platform/refusals';
import { digest } from '../../platform/secrets';
import type { Settings } from '../../platform/settings';
import { StartupError } from '../../platform/StartupError';
import { checkIssuer, type Claims, identityFrom } from './providerRules';

const TIMEOUT_SECONDS = 15;

const nonceOf = ({ verifier }: ProviderTrip): string => digest(`nonce:${verifier}`);

/** In the body where the provider allows it: some don't undo the escaping that Basic calls for. */
const proveClient =
  (secret: string | undefined): oidc.ClientAuth =>
  (server, ...request) => {
    const inBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const method = !secret ? oidc.None : inBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic;
    return method(secret)(server, ...request);
  };

/** What to tell the person. The cause is for the operator's log. */
function explain(cause: unknown): Refusal {
  const denied =
    cause instanceof oidc.AuthorizationResponseError && cause.error === 'access_denied';
  const unreachable =
    cause instanceof TypeError ||
    (cause instanceof oidc.ClientError && cause.code === 'OAUTH_TIMEOUT');
  const [code, message] = denied
    ? ['cancelled', "Sign-in was cancelled, or your company hasn't given you this app."]
    : unreachable
      ? ['provider_unreachable', "Your company's sign-in can't be reached. Try again in a moment."]
      : [
          'provider_failed',
          "Your company's sign-in did not complete. Try again, or ask your IT team.",
        ];
  return Object.assign(new Refusal(400, code, message), { cause });
}

const explained = <Result>(work: Promise<Result>): Promise<Result> =>
  work.catch((error: unknown) => Promise.reject(explain(error)));

/** The authorization code flow, with PKCE and a nonce, against any OpenID Connect provider. */
export function oidcIdentity(settings: Settings): IdentityProvider {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = settings;
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) {
    throw new StartupError('Company sign-in needs both OIDC_ISSUER and OIDC_CLIENT_ID.');
  }
  const issuer = new URL(OIDC_ISSUER);
  checkIssuer(issuer);
  const callback = (): string => `${settings.PUBLIC_URL}/api${signInRoutes.callback.path}`;

  // Fetched at the first sign-in, so that a provider's outage never stops the server from starting.
  let discovered: Promise<oidc.Configuration> | undefined;
  const configuration = (): Promise<oidc.Configuration> =>
    (discovered ??= oidc
      .discovery(issuer, OIDC_CLIENT_ID, undefined, proveClient(OIDC_CLIENT_SECRET), {
        timeout: TIMEOUT_SECONDS,
        execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      })
      .catch((error: unknown) => {
        discovered = undefined;
        throw error;
      }));

  async function readClaims(answer: URLSearchParams, trip: ProviderTrip): Promise<Claims> {
    const config = await configuration();
    const tokens = await oidc.authorizationCodeGrant(config, new URL(`${callback()}?${answer}`), {
      pkceCodeVerifier: trip.verifier,
      expectedState: trip.state,
      expectedNonce: nonceOf(trip),
    });
    // Expecting a nonce makes the library insist on an ID token.
    const claims = tokens.claims() as oidc.IDToken;
    if (claims.email || !config.serverMetadata().userinfo_endpoint) {
      return claims;
    }
    return { ...(await oidc.fetchUserInfo(config, tokens.access_token, claims.sub)), ...claims };
  }

  return {
    signInUrl: async trip =>
      oidc.buildAuthorizationUrl(await explained(configuration()), {
        redirect_uri: callback(),
        scope: settings.OIDC_SCOPES,
        state: trip.state,
        nonce: nonceOf(trip),
        code_challenge: digest(trip.verifier),
        code_challenge_method: 'S256',
        // On a shared tablet the provider still remembers the last person.
        ...(settings.OIDC_PROMPT && { prompt: settings.OIDC_PROMPT }),
      }).href,

    identify: async (answer, trip) =>
      identityFrom(await explained(readClaims(answer, trip)), settings),
  };
}
