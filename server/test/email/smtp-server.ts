import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

function createRefusal(reply) {
  return reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/**
 * Starts an SMTP server on loopback for the current test. A test changes its behaviour through the result:
 * `recipientReplies` by address and `dataReply` are refusals such as "550 5.1.1 Unknown", and
 * `isDroppingAfterData` closes the connection in place of the final reply.
 */
export async function startSmtpServer({ security = 'none', ...serverOptions } = {}) {
  const smtp = { password: randomUUID(), emails: [], recipientReplies: {}, isDroppingAfterData: false };
  const sockets = [];
  const closeSockets = () => sockets.forEach((socket) => socket.destroy());

  const smtpServer = new SMTPServer({
    secure: security === 'tls',
    disabledCommands: security === 'starttls' ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    logger: false,
    ...serverOptions,
    onAuth: ({ password }, _session, respond) =>
      password === smtp.password ? respond(null, { user: 'support' }) : respond(createRefusal('535 Bad password')),
    onRcptTo: ({ address }, _session, respond) => respond(createRefusal(smtp.recipientReplies[address])),
    onData: async (stream, session, respond) => {
      const email = await simpleParser(stream);
      if (!smtp.dataReply) smtp.emails.push({ ...email, isEncrypted: session.secure });
      if (smtp.isDroppingAfterData) closeSockets();
      else respond(createRefusal(smtp.dataReply));
    },
  });
  // A client that rejects the certificate ends the handshake, which the server reports as an error.
  smtpServer.on('error', closeSockets);
  const listener = smtpServer.listen(0, '127.0.0.1').on('connection', (socket) => sockets.push(socket));
  await once(listener, 'listening');

  function stopServer() {
    closeSockets();
    return new Promise((resolve) => listener.close(resolve));
  }

  onTestFinished(stopServer);
  const settings = { host: '127.0.0.1', port: listener.address().port, security, username: 'support' };
  return Object.assign(smtp, { settings, listener });
}
