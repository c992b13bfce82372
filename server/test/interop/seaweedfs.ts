import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { findFreePorts } from './free-ports.ts';

const BUCKET = 'kontor';
const REGION = 'us-east-1';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);

async function spawnServer(directory, ports, { accessKeyId, secretAccessKey }) {
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const configPath = path.join(directory, 's3.json');
  await writeFile(configPath, JSON.stringify({ identities: [{ name: 'kontor', credentials, actions: ['Admin'] }] }));

  const options = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    `-dir=${directory}`,
    '-master.peers=none',
    '-master.telemetry=false',
    '-volume.max=32',
    '-volume.minFreeSpace=0',
    `-filer.localSocket=${directory}/filer.sock`,
    '-s3',
    `-s3.config=${configPath}`,
    `-s3.localSocket=${directory}/s3.sock`,
    '-s3.port.iceberg=0',
  ];
  const child = spawn('weed', ['-logtostderr', 'server', ...options], { cwd: directory, stdio: 'ignore' });
  await once(child, 'spawn').catch((cause) => {
    throw new Error('Cannot run "weed". Install SeaweedFS and add it to PATH.', { cause });
  });
  return child;
}

/** Starts SeaweedFS on loopback with one empty bucket. `environment` holds the server's settings for that bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kontor-seaweedfs-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const credentials = { accessKeyId: 'kontor', secretAccessKey: randomUUID() };
  const child = await spawnServer(directory, ports, credentials);
  const childExit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGKILL');
    await childExit;
    await rm(directory, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}`;
  const client = new S3({ endpoint, credentials, region: REGION, forcePathStyle: true });
  try {
    await vi.waitFor(() => client.createBucket({ Bucket: BUCKET }), { timeout: 50_000, interval: 250 });
  } catch (error) {
    await stopServer();
    throw error;
  }

  return {
    stopServer,
    environment: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_REGION: REGION,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    countObjects: async (company) =>
      (await client.listObjectsV2({ Bucket: BUCKET, Prefix: `${company.id}/` })).Contents?.length ?? 0,
    countMultipartUploads: async () => (await client.listMultipartUploads({ Bucket: BUCKET })).Uploads?.length ?? 0,
  };
}
