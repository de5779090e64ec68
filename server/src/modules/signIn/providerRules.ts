import { email as emailField } from '@learning/core/contract/fields';
import { MAX_NAME_LENGTH } from '@learning/core/contract/people';
import { WORK_ACCOUNT_ONLY } from '@learning/core/contract/signIn';
import type { Identity } from '../../platform/identity';
import { forbidden } from '../../platform/refusals';
import type { Settings } from '../../platform/settings';
import { StartupError } from '../../platform/StartupError';

export type Claims = Record<string, unknown> & { iss: string; sub: string };
type Policy = Pick<Settings, 'ALLOWED_DOMAINS' | 'OIDC_TRUST_EMAIL'>;

const ENTRA_HOST =
  /^(login\.microsoftonline\.(com|us)|login\.partner\.microsoftonline\.cn|sts\.windows\.net)$/;
const GOOGLE_HOST = 'accounts.google.com';
const TENANT_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

const isEntra = (issuer: URL): boolean => ENTRA_HOST.test(issuer.hostname);
const tenantOf = (issuer: URL): string => issuer.pathname.split('/')[1]?.toLowerCase() ?? '';

// Providers differ in how they write a boolean claim.
const isYes = (claim: unknown): boolean => ['true', '1'].includes(String(claim).toLowerCase());

export function checkIssuer(issuer: URL): void {
  if (issuer.protocol !== 'https:' && !LOOPBACK.test(issuer.hostname)) {
    throw new StartupError('OIDC_ISSUER must start with https://.');
  }
  // With `common` or `organizations`, anyone could make a tenant and claim any address in it.
  if (isEntra(issuer) && !TENANT_ID.test(tenantOf(issuer))) {
    throw new StartupError(
      'OIDC_ISSUER must name your tenant by its id: https://login.microsoftonline.com/TENANT-ID/v2.0',
    );
  }
}

/** The address that the provider gives, and whether it vouches for it. */
function addressIn(claims: Claims, policy: Policy): [address: unknown, verified: boolean] {
  const issuer = new URL(claims.iss);
  if (isEntra(issuer)) {
    const guest =
      isYes(claims.acct) ||
      (typeof claims.idp === 'string' && !claims.idp.includes(tenantOf(issuer)));
    if (guest || claims.tid !== tenantOf(issuer)) {
      throw forbidden(WORK_ACCOUNT_ONLY, 'unknown_domain');
    }
    return [claims.email ?? claims.preferred_username, !!claims.email && isYes(claims.xms_edov)];
  }
  if (issuer.hostname === GOOGLE_HOST) {
    // A personal Google account can carry a work address, but never `hd`.
    if (
      !isYes(claims.email_verified) ||
      !policy.ALLOWED_DOMAINS.includes(String(claims.hd).toLowerCase())
    ) {
      throw forbidden(WORK_ACCOUNT_ONLY, 'unknown_domain');
    }
    return [claims.email, true];
  }
  const verified = policy.OIDC_TRUST_EMAIL || isYes(claims.email_verified);
  if (!verified && claims.email_verified !== undefined) {
    throw forbidden(
      "Confirm your email address with your company's sign-in, then try again.",
      'email_unverified',
    );
  }
  return [claims.email, verified];
}

const nameIn = ({ name, given_name, family_name }: Claims): string =>
  (name ? [name] : [given_name, family_name])
    .filter(part => typeof part === 'string')
    .join(' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Surrogate}]/gu, '')
    .trim();

/** Who a validated token's claims describe. Refuses an account that is not the company's own. */
export function identityFrom(claims: Claims, policy: Policy): Identity {
  const [address, emailVerified] = addressIn(claims, policy);
  const { data: email } = emailField.safeParse(address);
  if (!email) {
    throw forbidden(
      "Your company's sign-in did not share an email address. Ask your IT team.",
      'no_email',
    );
  }
  return { issuer: claims.iss, subject: claims.sub, email, emailVerified, name: nameIn(claims) };
}
