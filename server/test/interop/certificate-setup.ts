import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a certificate for 127.0.0.1 that only this run's test processes trust. */
export default function createCertificate(project) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kontor-certificate-'));
  const certificate = { keyPath: path.join(directory, 'key.pem'), certificatePath: path.join(directory, 'cert.pem') };
  const options = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...options.split(' '), '-keyout', certificate.keyPath, '-out', certificate.certificatePath],
    {
      stdio: 'pipe',
    },
  );

  process.env.NODE_EXTRA_CA_CERTS = certificate.certificatePath;
  project.provide('certificate', certificate);
  return () => rmSync(directory, { recursive: true });
}
