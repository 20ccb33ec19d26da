import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * A real SMTP server on loopback, reset before each test. `messages` holds the parsed mails.
 * A test simulates a failure by setting a hook that throws an error with a `responseCode`.
 */
export const smtpListener = {
  messages: [],
  /** Called with the recipient's address at RCPT TO. */
  onRecipient: null,
  /** Called with the parsed mail after DATA, before the server replies. */
  onMessage: null,

  async start() {
    server.listen(0, '127.0.0.1');
    await once(server.server, 'listening');
    return `smtp://127.0.0.1:${server.server.address().port}`;
  },

  reset() {
    Object.assign(this, {messages: [], onRecipient: null, onMessage: null});
  },

  dropConnections() {
    sockets.forEach(socket => socket.destroy());
  },

  stop() {
    this.dropConnections();
    return new Promise(resolve => server.close(resolve));
  },
};

async function receiveRecipient({address}) {
  await smtpListener.onRecipient?.(address);
}

async function receiveMessage(stream) {
  const message = await simpleParser(stream, {skipImageLinks: true});
  smtpListener.messages.push(message);
  await smtpListener.onMessage?.(message);
}

const sockets = new Set();
const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (recipient, _session, callback) => receiveRecipient(recipient).then(callback, callback),
  onData: (stream, _session, callback) => receiveMessage(stream).then(callback, callback),
});
server.server.on('connection', socket => sockets.add(socket));
