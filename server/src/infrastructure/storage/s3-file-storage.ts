import { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { FileStorage } from './file-storage.ts';

export interface S3Options {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

const CONNECTION_TIMEOUT_MS = 5000;
const RESPONSE_HEADER_TIMEOUT_MS = 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60_000;
// A download holds a socket until the phone has read it, so the default of 50 would let slow phones block the rest.
const AGENT_OPTIONS = { maxSockets: Infinity };
// Each part in flight holds 5 MB of memory.
const CONCURRENT_PART_COUNT = 2;

function createS3Client({ region, endpoint, credentials }: S3Options): S3Client {
  return new S3Client({
    region,
    endpoint,
    credentials,
    // A self-hosted server rarely has a DNS name for each bucket.
    forcePathStyle: endpoint !== undefined,
    // Not every S3-compatible server implements the checksum headers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: RESPONSE_HEADER_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3FileStorage(options: S3Options): FileStorage {
  const client = createS3Client(options);
  const { bucket } = options;

  return {
    writeObject: async (key, content) => {
      const params = { Bucket: bucket, Key: key, Body: Readable.from(content) };
      await new Upload({ client, params, queueSize: CONCURRENT_PART_COUNT }).done();
    },
    readObject: async (key, range) => {
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      const response = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key, Range: rangeHeader }));
      // The SDK's type also covers browsers. In Node the body is always a Readable.
      return response.Body as Readable;
    },
    deleteObject: async (key) => {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
