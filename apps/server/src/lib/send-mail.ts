import { type Mail, RecipientRejectedError } from './ports';
import type { Services } from './services';

/** For jobs: a rejected recipient is only logged, because a retry would be rejected too. */
export async function sendMailUnlessRejected(
  { mailer, logger }: Services,
  mail: Mail,
): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (err) {
    if (!(err instanceof RecipientRejectedError)) throw err;
    logger.warn({ err }, 'mail dropped');
  }
}
