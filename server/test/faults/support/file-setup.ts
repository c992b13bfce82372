import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { closeSockets } from '../../support/sockets.ts';
import { clock, startTestServer, stopTestServer } from '../../support/test-server.ts';

// The in-process server only serves the factories, and runs no jobs. Its tokens must be valid by the system's clock.
const synchronizeClock = () => clock.setTime(new Date());

beforeAll(startTestServer);
beforeAll(synchronizeClock);

beforeEach(synchronizeClock);

afterEach(closeSockets);

afterAll(stopTestServer);
