import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import type { Config } from './config.ts';

export class PrivateAddressError extends Error {
  constructor(host: string) {
    super(`Host "${host}" resolves to a private address, and ALLOW_PRIVATE_ADDRESSES is false.`);
  }
}

/**
 * Resolves a host that a user typed, and throws PrivateAddressError unless the server may connect to it.
 * Connect to the returned address, with `host` as the TLS server name: a second lookup could give another answer.
 */
export async function resolveAllowedAddress(config: Config, host: string): Promise<string> {
  // URL.hostname keeps the brackets of an IPv6 literal.
  const { address } = await lookup(host.replace(/^\[(.*)\]$/, '$1'));
  const isPublic = ipaddr.process(address).range() === 'unicast';
  if (!isPublic && !config.ALLOW_PRIVATE_ADDRESSES) throw new PrivateAddressError(host);
  return address;
}
