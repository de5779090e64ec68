import { appLink, webLink } from '@learning/core/rules/links';
import type { SendMailOptions } from 'nodemailer';
import type { Settings } from '../../platform/settings';
import type { Batch } from './outbox';

const MAX_LISTED = 50;

/** One plain-text email for all of a person's notices. */
export function compose({ email, notices }: Batch, settings: Settings): SendMailOptions {
  const { COMPANY_NAME, ALLOWED_DOMAINS, MAIL_FROM, PUBLIC_URL } = settings;
  const address = (link: string): string => webLink(link, PUBLIC_URL);
  const paragraphs = notices
    .slice(0, MAX_LISTED)
    .map(({ title, body, link }) => `${title}\n${body}\n${address(link)}`);
  if (notices.length > MAX_LISTED) {
    paragraphs.push(
      `And ${notices.length - MAX_LISTED} more\n${address(appLink('notifications'))}`,
    );
  }
  paragraphs.push(`To stop these emails, turn off “Email me too”:\n${address(appLink('profile'))}`);
  return {
    from: MAIL_FROM ?? { name: COMPANY_NAME, address: `learning@${ALLOWED_DOMAINS[0]}` },
    to: { name: '', address: email },
    subject: notices.length === 1 ? notices[0]?.title : `${notices.length} learning updates`,
    text: paragraphs.join('\n\n'),
    // Keeps out-of-office replies away.
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
