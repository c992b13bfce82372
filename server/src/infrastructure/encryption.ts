import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Config } from './config.ts';

const KEY_LENGTH_BYTES = 32;

function deriveKey(config: Config): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', config.ENCRYPTION_SECRET, '', 'stored secrets', KEY_LENGTH_BYTES));
}

/** Encrypts a secret that the server must read again, such as a mailbox password, with AES-256-GCM. */
export function encryptSecret(config: Config, plaintext: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config));
}

/** Rejects when `ciphertext` was altered, or was encrypted with another ENCRYPTION_SECRET. */
export async function decryptSecret(config: Config, ciphertext: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, deriveKey(config));
  return new TextDecoder().decode(plaintext);
}
