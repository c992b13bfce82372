import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { SERVER_DIRECTORY } from '../../../src/infrastructure/config.ts';
import { server } from '../../support/test-server.ts';

async function readPort(output) {
  for await (const line of createInterface(output)) {
    if (line.includes('"Server listening"')) return JSON.parse(line).port;
  }
  throw new Error('The server process exited before it listened.');
}

/** The production entry in a child process, on loopback and on the test file's database. */
export class ServerProcess {
  /** Undefined while the process is not listening. Each start takes a new port. */
  url;
  /** Rejects when the process exits without `kill()`. */
  crash;
  #reportCrash;
  #child;
  #environment;
  #isDisposed = false;
  #applicationName = `kontor-${randomUUID()}`;

  constructor(overrides = {}) {
    const { DATABASE_URL, STORAGE_DIRECTORY } = { ...server.runtime.config, ...overrides };
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.searchParams.set('application_name', this.#applicationName);
    this.#environment = {
      ...process.env,
      PUBLIC_URL: 'https://kontor.example',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ALLOW_PRIVATE_ADDRESSES: 'true',
      // Empty values keep the settings of a developer's .env file from applying.
      SMTP_URL: '',
      S3_BUCKET: '',
      METRICS_PORT: '',
      RUN_JOBS: '',
      ...overrides,
      DATABASE_URL: databaseUrl.href,
      STORAGE_DIRECTORY,
    };
    this.crash = new Promise((_resolve, reject) => (this.#reportCrash = reject));
  }

  async start() {
    if (this.#isDisposed) throw new Error('The server process has been disposed.');
    const child = spawn(process.execPath, ['dist/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: this.#environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.#child = child;
    child.once('exit', (exitCode) => {
      this.url = undefined;
      if (!child.killed) this.#reportCrash(new Error(`A server process exited by itself with code ${exitCode}.`));
    });
    this.url = `http://127.0.0.1:${await readPort(child.stdout)}`;
    child.stdout.resume();
  }

  async kill() {
    this.url = undefined;
    if (this.#child?.kill('SIGKILL')) await once(this.#child, 'exit');
  }

  /** Also prevents a restart by a fault injection that outlives a failed test. */
  dispose() {
    this.#isDisposed = true;
    return this.kill();
  }

  /** Affects only the connections of this process. */
  async terminateDatabaseConnections() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${this.#applicationName}
    `.execute(server.runtime.database);
  }
}

/** Starts a process for the current test. */
export async function startServerProcess(overrides = {}) {
  const serverProcess = new ServerProcess(overrides);
  onTestFinished(() => serverProcess.dispose());
  await serverProcess.start();
  return serverProcess;
}
