import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

function formatFetchResponse(uid, rawEmail) {
  const content = `BODY[]<0> {${Buffer.byteLength(rawEmail)}}\r\n${rawEmail}`;
  return `${uid} FETCH (UID ${uid} INTERNALDATE "12-Jan-2027 09:00:00 +0000" ${content})`;
}

/**
 * Starts an IMAP server on loopback for the current test. It has one mailbox, accepts any login, and answers only
 * what the reader asks; test/interop checks the protocol against Dovecot. `stalledCommand` gets no answer.
 */
export async function startImapServer() {
  const rawEmails = [];
  const sockets = new Set();
  const imap = { loginCount: 0, searchCount: 0, stalledCommand: undefined, deliverEmail };

  function deliverEmail(rawEmail) {
    rawEmails.push(rawEmail);
    for (const socket of sockets) socket.write(`* ${rawEmails.length} EXISTS\r\n`);
  }

  /** Returns the untagged responses. A mail's UID is its index plus one. */
  function executeCommand(command, argument) {
    switch (command) {
      case 'CAPABILITY':
        return ['CAPABILITY IMAP4rev1'];
      case 'LOGIN':
        imap.loginCount += 1;
        return [];
      case 'LIST':
        return ['LIST () "/" INBOX'];
      case 'EXAMINE':
        return [`${rawEmails.length} EXISTS`, 'OK [UIDVALIDITY 1] Done', `OK [UIDNEXT ${rawEmails.length + 1}] Done`];
      case 'SEARCH':
        imap.searchCount += 1;
        return [['SEARCH', ...rawEmails.map((_rawEmail, index) => index + 1)].join(' ')];
      case 'FETCH':
        return [formatFetchResponse(argument, rawEmails[argument - 1])];
      default:
        return [];
    }
  }

  function handleConnection(socket) {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).write('* OK Ready\r\n');
    const lines = createInterface({ input: socket, crlfDelay: Infinity }).on('error', () => socket.destroy());
    lines.on('line', (line) => {
      const [tag, command, argument] = line.replace(/^(\w+) UID/, '$1').split(' ');
      const responses = executeCommand(command, argument).map((response) => `* ${response}\r\n`);
      if (command !== imap.stalledCommand) socket.write(`${responses.join('')}${tag} OK Done\r\n`);
    });
  }

  const listener = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });

  const settings = { host: '127.0.0.1', port: listener.address().port, security: 'none', username: 'support' };
  const channelOptions = { settings: { imap: settings }, credentials: { imapPassword: randomUUID() } };
  return Object.assign(imap, { channelOptions });
}
