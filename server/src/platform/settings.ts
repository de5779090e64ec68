import moment from 'moment-timezone';
import * as z from 'zod';
import { StartupError } from './StartupError';

const list = z.string().transform(value =>
  value
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'List addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
);

/** Zero is no limit. */
const callsPerMinute = z.coerce.number().int().min(0).default(60_000);

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  /** The proxies whose `X-Forwarded-For` is believed. */
  TRUST_PROXY: list.pipe(z.array(proxyAddress)).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url).origin)
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z
    .string()
    .regex(/^\S{16,200}$/, 'Use 16 to 200 characters, without spaces')
    .optional(),
  RATE_LIMIT_PER_PERSON: callsPerMinute,
  RATE_LIMIT_PER_ADDRESS: callsPerMinute,

  COMPANY_NAME: z.string(),
  TIME_ZONE: z
    .string()
    .refine(name => moment.tz.zone(name), 'Use an IANA zone, such as Europe/London'),
  ALLOWED_DOMAINS: list,
  ADMIN_EMAILS: list,
  SIGN_IN_DAYS: z.coerce.number().positive().max(365).default(14),

  /** The company's TURN server, which carries video between networks. */
  TURN_URLS: list
    .pipe(z.array(z.string().regex(/^turns?:[^/]+$/, 'Use the form turn:turn.example.com:3478')))
    .optional(),
  TURN_SECRET: z.string().optional(),

  /** The company's mail server. Without it no email is sent. */
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@', 'Use an email address').optional(),

  OIDC_ISSUER: z.url().optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_SCOPES: z.string().default('openid email profile'),
  OIDC_PROMPT: z.enum(['login', 'select_account']).optional(),
  /** For a provider that never sends `email_verified`, and whose people cannot set their own address. */
  OIDC_TRUST_EMAIL: z.stringbool().default(false),
  OIDC_CLIENT_SECRET: z.string().optional(),
});

const DEMO_DEFAULTS = {
  RATE_LIMIT_PER_PERSON: '0',
  RATE_LIMIT_PER_ADDRESS: '0',
  COMPANY_NAME: 'Example Company',
  TIME_ZONE: moment.tz.guess(),
  ALLOWED_DOMAINS: 'example.com',
  ADMIN_EMAILS: 'admin@example.com,admin2@example.com',
};

export type Settings = Omit<z.output<typeof environment>, 'PUBLIC_URL'> & {
  /** The address that people open, without a closing slash. */
  PUBLIC_URL: string;
  demo: boolean;
};

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const demo = !given.OIDC_ISSUER;
  // Anyone can be anyone in the demo company, so it never listens beyond this machine.
  const parsed = environment.safeParse(
    demo ? { ...DEMO_DEFAULTS, ...given, HOST: '127.0.0.1' } : given,
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Check these settings:\n${problems.join('\n')}`);
  }
  const { PORT, PUBLIC_URL = `http://127.0.0.1:${PORT}` } = parsed.data;
  return { ...parsed.data, PUBLIC_URL, demo };
}
