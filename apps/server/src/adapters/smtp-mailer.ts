import { SECOND_MS } from '@onhand/core/durations';
import nodemailer from 'nodemailer';
import { type Mailer, RecipientRejectedError } from '../lib/ports';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
/** Excludes 5.7.x, which reports the sender's own relay or login problem. */
const BAD_MAILBOX_REPLY = /^55[013](?![ -]5\.7\.)/;
const ENHANCED_STATUS_CODE = /^\d{3}[ -](\d\.\d{1,3}\.\d{1,3}) /;

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Keeps only codes, because the error is logged and a server's reply often quotes the address. */
function redactError({ code, command, response = '', responseCode }: SmtpError): SmtpError {
  const statusCode = ENHANCED_STATUS_CODE.exec(response)?.[1];
  const summary = [code, command, responseCode, statusCode].filter(Boolean).join(' ');
  return Object.assign(new Error(`SMTP delivery failed: ${summary}`), { code, responseCode });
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
        throw redactError(error);
      });
    },
  };
}
