import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  text: string;
  link?: string;
  code?: string;
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

/** A real SMTP server that keeps what it is sent, newest first. */
export async function openMailbox() {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        received.unshift({
          to,
          text,
          link: /https?:\S+/.exec(text)?.[0],
          code: /: ([A-Z0-9]{8})$/m.exec(text)?.[1],
        });
        done();
      }, done);
    },
  });
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));
  return {
    received,
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
