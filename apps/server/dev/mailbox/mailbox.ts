import type { Clock, Mail, Mailer } from '../../src/lib/ports';

const MAX_MAIL_COUNT = 50;

export interface ReceivedMail extends Mail {
  receivedAt: Date;
}

export interface Mailbox extends Mailer {
  /** Newest first. */
  listMails(): ReceivedMail[];
}

/** A stand-in mailer that prints each subject and keeps the latest mails in memory. */
export function createMailbox(clock: Clock): Mailbox {
  let mails: ReceivedMail[] = [];
  return {
    listMails: () => mails,
    sendMail(mail) {
      mails = [{ ...mail, receivedAt: clock.now() }, ...mails].slice(0, MAX_MAIL_COUNT);
      console.log(`Mail to ${mail.to}: ${JSON.stringify(mail.subject)}`);
      return Promise.resolve();
    },
  };
}
