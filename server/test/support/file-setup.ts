import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { deletePendingJobs } from './jobs.ts';
import { closeSockets } from './sockets.ts';
import { clock, logLines, resetTestServer, server, START_TIME, startTestServer } from './test-server.ts';

beforeAll(() => (server ? resetTestServer() : startTestServer()));

beforeEach(async () => {
  clock.setTime(START_TIME);
  logLines.length = 0;
  await deletePendingJobs();
});

afterEach(closeSockets);

afterAll(() => {
  vi.restoreAllMocks();
});
