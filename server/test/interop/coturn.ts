import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { findFreePorts } from './free-ports.ts';

async function assertPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect').finally(() => socket.destroy());
}

/** Sends packets between two relay allocations with coturn's own client, and returns its output. */
async function relayPackets(port, { username, credential }) {
  const options = ['-y', '-c', '-n', '3', '-L', '127.0.0.1', '-p', String(port), '-u', username, '-w', credential];
  const { stdout, stderr } = await promisify(execFile)('turnutils_uclient', [...options, '127.0.0.1']).catch(
    (error) => error,
  );
  return stdout + stderr;
}

/** Starts coturn on loopback for the current test. */
export async function startCoturn(secret) {
  const directory = await mkdtemp(path.join(tmpdir(), 'kontor-coturn-'));
  const [port] = await findFreePorts(1);
  const options = [
    '-n',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=kontor.example',
    '--listening-ip=127.0.0.1',
    '--relay-ip=127.0.0.1',
    `--listening-port=${port}`,
    '--allow-loopback-peers',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--pidfile=${directory}/turnserver.pid`,
    `--userdb=${directory}/turndb`,
  ];
  const turnServer = spawn('turnserver', options, { stdio: 'ignore' });
  await once(turnServer, 'spawn').catch((cause) => {
    throw new Error('Cannot run "turnserver". Install coturn.', { cause });
  });
  const serverExit = once(turnServer, 'exit');
  onTestFinished(async () => {
    turnServer.kill('SIGKILL');
    await serverExit;
    await rm(directory, { recursive: true });
  });
  await vi.waitFor(() => assertPortOpen(port), { timeout: 15_000 });

  return { url: `turn:127.0.0.1:${port}`, relayPackets: (iceServer) => relayPackets(port, iceServer) };
}
