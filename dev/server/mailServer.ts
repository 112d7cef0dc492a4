import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMail } from './devApi';

export interface MailServer {
  url: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps mail instead of delivering it. */
export async function startMailServer(): Promise<MailServer> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(source => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const to = envelope.rcptTo[0].address;
          mails.unshift({ id: randomUUID(), to, subject, text });
          callback();
        }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
