import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { acquireMailboxLeases } from '../../src/modules/email/imap/mailboxes.repository.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestEmailChannel, listThreads, startSupervisor } from '../factories/email.factory.ts';
import { simulateFullDisk } from '../support/full-disk.ts';
import { server } from '../support/test-server.ts';
import { startImapServer } from './imap-server.ts';
import { createEmailWithFile } from './sample-emails.ts';

const POLL_OPTIONS = { timeout: 20_000 };

let company;
let imap;
let channel;

beforeEach(async () => {
  company = await createTestCompany();
  imap = await startImapServer();
  channel = await createTestEmailChannel(company, imap.channelOptions);
});

afterEach(() => company.admin.client.post(`${channel.path}/disconnect`));

describe("a mailbox's lease", () => {
  async function acquireChannelIds({ instanceId = randomUUID(), durationSeconds = 60 } = {}) {
    return (await acquireMailboxLeases(server.runtime, instanceId, durationSeconds)).map(({ id }) => id);
  }

  it('goes to one of two instances that ask at once', async () => {
    const channelIdLists = await Promise.all([acquireChannelIds(), acquireChannelIds()]);

    expect(channelIdLists.flat()).toEqual([channel.id]);
  });

  it('is renewed by its holder', async () => {
    const instanceId = randomUUID();
    await acquireChannelIds({ instanceId });

    expect(await acquireChannelIds({ instanceId })).toEqual([channel.id]);
  });

  it('passes to another instance once it has expired', async () => {
    await acquireChannelIds({ durationSeconds: -1 });

    expect(await acquireChannelIds()).toEqual([channel.id]);
  });

  it('is released by a shutdown during a stalled login', async () => {
    imap.stalledCommand = 'LOGIN';
    const stopSupervisor = startSupervisor();
    await vi.waitUntil(() => imap.loginCount > 0, POLL_OPTIONS);

    await stopSupervisor();

    expect(await acquireChannelIds()).toEqual([channel.id]);
  });
});

describe('a mail whose file meets a full disk', () => {
  const getFault = async () => (await company.admin.client.get(channel.path)).body.fault;
  let freeDiskSpace;

  beforeEach(async () => {
    freeDiskSpace = simulateFullDisk();
    startSupervisor();
    await vi.waitUntil(() => imap.searchCount > 0, POLL_OPTIONS);
    imap.deliverEmail(createEmailWithFile());
    await vi.waitUntil(getFault, POLL_OPTIONS);
  });

  it('gives the channel the fault storage_full', async () => {
    expect(await getFault()).toBe('storage_full');
  });

  it('is imported once there is space', async () => {
    freeDiskSpace();

    const expectedThreads = [{ messages: [{ attachments: [{ name: 'order.csv' }] }] }];
    await expect.poll(() => listThreads(company), POLL_OPTIONS).toMatchObject(expectedThreads);
  });
});
