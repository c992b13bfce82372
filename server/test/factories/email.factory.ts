import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { superviseMailboxes } from '../../src/modules/email/imap/mailbox-supervisor.ts';
import { createRawEmail, OWN_ADDRESS } from '../email/sample-emails.ts';
import { startSmtpServer } from '../email/smtp-server.ts';
import { server } from '../support/test-server.ts';

/** Creates an email channel that sends to its own SMTP server on loopback, which stops with the test. */
export async function createTestEmailChannel(company, { settings = {}, credentials = {}, smtpOptions = {} } = {}) {
  const smtp = await startSmtpServer(smtpOptions);
  const inboundSecret = randomUUID();
  const input = {
    type: 'email',
    name: 'Support',
    settings: {
      address: OWN_ADDRESS,
      senderName: 'Alder & Oak',
      signature: '',
      smtp: smtp.settings,
      imap: null,
      ...settings,
    },
    credentials: { smtpPassword: smtp.password, inboundSecret, ...credentials },
  };
  const id = randomUUID();
  const path = `/channels/${id}`;
  await company.admin.client.post('/channels', { id, ...input });

  function pipeEmail(raw, token = inboundSecret) {
    const request = supertest(server.url).post(`${path}/inbound-email`);
    return request.auth(token, { type: 'bearer' }).type('message/rfc822').send(raw);
  }

  return { id, path, input, smtp, pipeEmail };
}

/** Returns the company's open conversations, each with its messages, oldest first. */
export async function listThreads({ agent }) {
  const conversations = (await agent.client.get('/conversations?limit=100')).body.items;
  return Promise.all(
    conversations.map(async (conversation) => {
      const path = `/conversations/${conversation.id}`;
      return { ...conversation, path, messages: (await agent.client.get(`${path}/messages`)).body.items.reverse() };
    }),
  );
}

/** For a company without other email conversations. */
export async function createTestEmailConversation(company, channel, headers = {}) {
  await channel.pipeEmail(createRawEmail(headers));
  return (await listThreads(company)).find((thread) => thread.channel === 'email');
}

/** Reads the mailboxes as an instance does, and returns the function that stops reading. */
export function startSupervisor(runtime = server.runtime) {
  const controller = new AbortController();
  const completion = superviseMailboxes(runtime, controller.signal);
  function stopSupervisor() {
    controller.abort();
    return completion;
  }
  onTestFinished(stopSupervisor);
  return stopSupervisor;
}
