import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { deletePendingJobs } from './jobs.ts';
import { closeSockets } from './sockets.ts';
import { clock, logLines, START_TIME, startTestServer, stopTestServer } from './test-server.ts';

beforeAll(startTestServer);

beforeEach(async () => {
  clock.setTime(START_TIME);
  logLines.length = 0;
  await deletePendingJobs();
});

afterEach(closeSockets);

afterAll(stopTestServer);
