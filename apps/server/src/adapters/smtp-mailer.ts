import { SECOND_MS } from '@onhand/core/durations';
import nodemailer from 'nodemailer';
import { type Mailer, RecipientRejectedError } from '../lib/ports';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
/** Excludes 5.7.x, which reports the sender's own relay or login problem. */
const BAD_MAILBOX_REPLY = /^55[013](?![ -]5\.7\.)/;

interface SmtpError extends Error {
  command?: string;
  response?: string;
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: SmtpError) => {
        if (error.command === 'RCPT TO' && BAD_MAILBOX_REPLY.test(error.response ?? '')) {
          throw new RecipientRejectedError('The SMTP server rejected the address in mail.to.');
        }
        throw error;
      });
    },
  };
}
