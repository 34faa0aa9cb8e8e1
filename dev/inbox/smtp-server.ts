import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MessageStore } from './MessageStore';

export function createSmtpServer(store: MessageStore): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(store.rejectedRecipients.has(address) ? new Error('Recipient rejected') : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) {
          store.addMessage({
            channel: 'email',
            to: address,
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || null,
            attachmentNames: mail.attachments.map((attachment) => attachment.filename ?? attachment.contentType),
          });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message raises an error event, which must not end the process.
  server.on('error', (error) => console.warn(`Inbox SMTP server: ${error.message}`));
  return server;
}
