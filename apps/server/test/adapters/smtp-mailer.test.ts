import { inspect } from 'node:util';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { RecipientRejectedError } from '../../src/lib/ports';
import { listenDuringTest } from '../support/local-server';

const MAIL = { to: 'ines@example.com', subject: 'Chez Paul vous a écrit', text: 'À ce soir 😀\n' };

async function startSmtpServer(options: SMTPServerOptions = {}, timeoutMs?: number) {
  const mails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const smtpUrl = `smtp://user:password@${await listenDuringTest(smtpServer.server)}`;
  return { mails, mailer: createSmtpMailer(smtpUrl, 'hello@onhand.test', timeoutMs) };
}

function createRefusalHook(responseCode: number, message: string) {
  return (_input, _session, callback) =>
    callback(Object.assign(new Error(message), { responseCode }));
}

test('a mail arrives with its sender, text and headers', async () => {
  const { mailer, mails } = await startSmtpServer();
  const url = `https://onhand.test/unsubscribe?token=${'a'.repeat(80)}`;
  await mailer.sendMail({ ...MAIL, headers: { 'List-Unsubscribe': `<${url}>` } });
  expect(mails).toMatchObject([
    { from: { text: 'hello@onhand.test' }, subject: MAIL.subject, text: MAIL.text },
  ]);
  expect(mails[0].headers.get('list')).toEqual({ unsubscribe: { url } });
});

test('a line break in the subject adds no header', async () => {
  const { mailer, mails } = await startSmtpServer();
  await mailer.sendMail({ ...MAIL, subject: 'Hello\r\nX-Injected: yes' });
  expect(mails[0].headers.has('x-injected')).toBe(false);
});

test('an unknown mailbox rejects with RecipientRejectedError', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: createRefusalHook(550, '5.1.1 No such user'),
  });
  await expect(mailer.sendMail(MAIL)).rejects.toBeInstanceOf(RecipientRejectedError);
});

test.each([
  ['onRcptTo', 451, '4.3.0 Try again later'],
  ['onRcptTo', 550, '5.7.1 Relaying denied'],
  ['onAuth', 535, '5.7.8 Bad credentials'],
])('%s answering %i %s does not blame the recipient', async (hookName, responseCode, message) => {
  const { mailer } = await startSmtpServer({
    [hookName]: createRefusalHook(responseCode, message),
  });
  await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ responseCode });
});

test("an error keeps the reply's codes, but not the address that it quotes", async () => {
  const onRcptTo = createRefusalHook(452, `4.2.2 <${MAIL.to}> is over quota`);
  const { mailer } = await startSmtpServer({ onRcptTo });
  const error = await mailer.sendMail(MAIL).catch((reason) => reason);
  expect(error.message).toBe('SMTP delivery failed: EENVELOPE RCPT TO 452 4.2.2');
  expect(inspect(error)).not.toContain(MAIL.to);
});

test.each(['onConnect', 'onRcptTo', 'onData'])(
  'a server that hangs in %s times out',
  async (hookName) => {
    const { mailer } = await startSmtpServer({ [hookName]: () => {} }, 500);
    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  },
);
