import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../backendAddress';
import type {InboxMessage} from '../devApi';
import type {CommandScope} from './runCommand';

/** Starts an SMTP server that delivers nothing; returns its messages, newest first. */
export const startInbox = async (
  scope: CommandScope,
  port: number,
): Promise<readonly InboxMessage[]> => {
  const messages: InboxMessage[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(mail => {
        for (const {address} of envelope.rcptTo) {
          messages.unshift({
            id: messages.length + 1,
            to: address,
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || null,
            receivedAt: Date.now(),
          });
        }
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.error(`SMTP inbox: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  scope.addCleanup(() => new Promise<void>(resolve => server.close(resolve)));
  return messages;
};
