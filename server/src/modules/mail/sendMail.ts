import { SECOND } from '@learning/core/rules/time';
import { createTransport } from 'nodemailer';
import type { Scope } from '../../platform/scope';
import type { ServerModule } from '../../platform/ServerModule';
import { compose } from './compose';
import { claimNextBatch, closeBatch, dropOlderThan, GIVE_UP_AFTER } from './outbox';

// Leases count from the sweep's start, so the sweep and its last email must end well within one.
const SWEEP_LIMIT = 50 * SECOND;
const PATIENCE = 20 * SECOND;

type SmtpError = Error & { command?: string; responseCode?: number };

/** Whether the mail server refused this one email, and may well take the next. */
const isRefusal = ({ command }: SmtpError): boolean => command === 'RCPT TO' || command === 'DATA';
const isFinal = (error: SmtpError): boolean => isRefusal(error) && (error.responseCode ?? 0) >= 500;

async function sendDueMail(scope: Scope): Promise<void> {
  const url = scope.settings.SMTP_URL;
  await dropOlderThan(scope, url ? GIVE_UP_AFTER : 0);
  if (!url) {
    return;
  }
  const transport = createTransport({
    url,
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  const failures: SmtpError[] = [];
  const timeUp = AbortSignal.timeout(SWEEP_LIMIT);
  while (!timeUp.aborted && failures.every(isRefusal)) {
    const batch = await claimNextBatch(scope);
    if (!batch) {
      break;
    }
    const failure = batch.wanted
      ? await transport.sendMail(compose(batch, scope.settings)).then(
          () => undefined,
          (error: SmtpError) => error,
        )
      : undefined;
    if (failure) {
      failures.push(failure);
    }
    if (!failure || isFinal(failure)) {
      await closeBatch(scope, batch);
    }
  }
  transport.close();
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some email was not sent');
  }
}

export const mailModule: ServerModule = { timedWork: [{ name: 'send-mail', run: sendDueMail }] };
