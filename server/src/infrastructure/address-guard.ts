import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import type { Config } from './config.ts';

export class PrivateAddressError extends Error {
  constructor(host: string) {
    super(`Host "${host}" resolves to a private address, and ALLOW_PRIVATE_ADDRESSES is false.`);
  }
}

/** URL.hostname keeps the brackets of an IPv6 literal. */
function removeBrackets(host: string): string {
  return host.replace(/^\[(.*)\]$/, '$1');
}

export function isLoopbackHost(host: string): boolean {
  const address = removeBrackets(host);
  return address === 'localhost' || (ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback');
}

/**
 * Resolves a host that a user typed, and throws PrivateAddressError unless the server may connect to it.
 * Connect to the returned address, with `host` as the TLS server name: a second lookup could give another answer.
 */
export async function resolveAllowedAddress(config: Config, host: string): Promise<string> {
  const { address } = await lookup(removeBrackets(host));
  const isPublic = ipaddr.process(address).range() === 'unicast';
  if (!isPublic && !config.ALLOW_PRIVATE_ADDRESSES) throw new PrivateAddressError(host);
  return address;
}
