import { once } from 'node:events';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnPort, LOOPBACK_ADDRESS } from './local-servers';

export interface LocalSmtpServer {
  url: string;
  /** Oldest first. */
  listMails: (recipient: string) => ParsedMail[];
  clearMails(): void;
  close(): Promise<unknown>;
}

export async function startSmtpServer(): Promise<LocalSmtpServer> {
  const deliveries: { recipient: string; mail: ParsedMail }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then((mail) => {
        deliveries.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, mail })));
        acknowledge();
      }, acknowledge);
    },
  });
  // Killing the sender during a delivery resets its connection.
  smtpServer.on('error', () => {});

  const port = await listenOnPort(smtpServer.server);
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    listMails: (address) =>
      deliveries.filter(({ recipient }) => recipient === address).map(({ mail }) => mail),
    clearMails() {
      deliveries.length = 0;
    },
    close: () => once(smtpServer.server.close(), 'close'),
  };
}
