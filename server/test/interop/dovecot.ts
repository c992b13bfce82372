import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { inject, onTestFinished, vi } from 'vitest';
import { findFreePorts } from './free-ports.ts';

const MAILDIR_DIRECTORIES = ['mail', 'mail/tmp', 'mail/new', 'mail/cur'];

/** Dovecot refuses to run its workers as root, so root uses the accounts that the package creates. */
function getAccounts() {
  const { uid, gid, username } = userInfo();
  return uid === 0
    ? { user: 'dovecot', group: 'dovecot', loginUser: 'dovenull' }
    : { user: username, group: gid, loginUser: username };
}

/** In the syntax of Dovecot 2.3. */
function createConfiguration({ directory, port, tlsPort, password }) {
  const { user, group, loginUser } = getAccounts();
  const { certificatePath, keyPath } = inject('certificate');
  return `
    protocols = imap
    listen = 127.0.0.1
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = ${directory}/dovecot.log
    mail_location = maildir:${directory}/mail
    ssl_cert = <${certificatePath}
    ssl_key = <${keyPath}
    default_internal_user = ${user}
    default_internal_group = ${group}
    default_login_user = ${loginUser}
    first_valid_uid = 1
    auth_failure_delay = 0
    passdb {
      driver = static
      args = password=${password}
    }
    userdb {
      driver = static
      args = uid=${user} gid=${group} home=${directory}/mail
    }
    service anvil {
      chroot =
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = ${tlsPort}
      }
    }
  `;
}

async function assertPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'data').finally(() => socket.destroy());
}

/** Starts Dovecot on loopback for the current test, with one empty mailbox in a temporary directory. */
export async function startDovecot() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kontor-dovecot-'));
  const resolvePath = (...segments) => path.join(directory, ...segments);
  const [port, tlsPort] = await findFreePorts(2);
  const password = randomUUID();

  await chmod(directory, 0o755);
  for (const name of MAILDIR_DIRECTORIES) {
    await mkdir(resolvePath(name));
    await chmod(resolvePath(name), 0o777);
  }
  await writeFile(resolvePath('dovecot.conf'), createConfiguration({ directory, port, tlsPort, password }));

  let master;

  async function startServer() {
    const env = { PATH: `${process.env.PATH}:/usr/sbin` };
    master = spawn('dovecot', ['-F', '-c', resolvePath('dovecot.conf')], { env, stdio: 'inherit', detached: true });
    await once(master, 'spawn').catch((cause) => {
      throw new Error('Cannot run "dovecot". Install Dovecot 2.3 (Debian: dovecot-imapd).', { cause });
    });
    await vi.waitFor(() => assertPortOpen(port), { timeout: 15_000 });
  }

  async function deleteMailboxFiles(namePattern) {
    const names = (await readdir(resolvePath('mail'))).filter((name) => namePattern.test(name));
    await Promise.all(names.map((name) => rm(resolvePath('mail', name), { force: true })));
  }

  /** Kills the master's whole process group, as a crash would: open IMAP sessions outlive the master alone. */
  async function killServer() {
    if (!master.pid || master.exitCode !== null || master.signalCode !== null) return;
    process.kill(-master.pid, 'SIGKILL');
    await once(master, 'exit');
    await rm(resolvePath('run'), { recursive: true });
    // Dovecot would wait minutes before it treats a killed process's lock file as stale.
    await deleteMailboxFiles(/lock$/);
  }

  onTestFinished(async () => {
    await killServer();
    await rm(directory, { recursive: true, maxRetries: 3 });
  });
  await startServer();

  return {
    password,
    startServer,
    killServer,
    getSettings: (security) => ({
      host: '127.0.0.1',
      port: security === 'tls' ? tlsPort : port,
      security,
      username: 'support',
    }),
    /** Delivers to the Maildir as a mail server does, which also works while Dovecot is down. */
    deliverEmail: async (raw) => {
      const fileName = `${Math.floor(Date.now() / 1000)}.${randomUUID()}`;
      await writeFile(resolvePath('mail/tmp', fileName), raw);
      await rename(resolvePath('mail/tmp', fileName), resolvePath('mail/new', fileName));
      return resolvePath('mail/new', fileName);
    },
    /** Makes the stopped server number the mails anew, under another UIDVALIDITY. */
    resetUids: async () => {
      await deleteMailboxFiles(/^dovecot/);
      await writeFile(resolvePath('mail/dovecot-uidlist'), '3 V7 N1\n');
      await chmod(resolvePath('mail/dovecot-uidlist'), 0o666);
    },
    countLogins: async () => (await readFile(resolvePath('dovecot.log'), 'utf8')).split(' Login: ').length - 1,
    listUnseenFileNames: () => readdir(resolvePath('mail/new')),
  };
}
