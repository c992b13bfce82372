import { execFileSync, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import sirv from 'sirv';

const SERVER_START_TIMEOUT_MS = 120_000;
const UNLIMITED = '1000000';

function buildBrowserBundles() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', 'export', 'dev/preview', '--platform', 'web'], { env });
  execFileSync('npm', ['run', 'build:web', '--prefix', 'server']);
}

// Below the ephemeral range, where any outgoing connection could take the port before the server binds it.
async function findFreePort() {
  const port = randomInt(20_000, 30_000);
  const probeServer = createServer().listen(port, '127.0.0.1');
  try {
    await once(probeServer, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(probeServer.close(), 'close');
  return port;
}

async function waitUntilHealthy(apiUrl, serverProcess) {
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(200);
  }
  serverProcess.kill();
  throw new Error(`The server did not start at ${apiUrl}.`);
}

/** Starts the dev server on an empty temporary database, and serves the preview's production export. */
export default async function startServers() {
  if (!process.env.E2E_SKIP_BUILD) buildBrowserBundles();

  const previewServer = createServer(sirv('dev/preview/dist', { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${previewServer.address().port}`;

  const port = await findFreePort();
  process.env.E2E_API_URL = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--temporary-database'], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: process.env.E2E_API_URL,
      EMAIL_LINKS_PER_ADDRESS: UNLIMITED,
      LOGIN_ATTEMPTS_PER_ADDRESS: UNLIMITED,
      WEBCHAT_SESSIONS_PER_ADDRESS: UNLIMITED,
    },
  });
  const serverExit = once(serverProcess, 'exit');
  await waitUntilHealthy(process.env.E2E_API_URL, serverProcess);

  return async () => {
    previewServer.close();
    serverProcess.kill();
    await serverExit;
  };
}
