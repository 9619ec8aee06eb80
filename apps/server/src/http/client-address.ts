import type { IncomingMessage } from 'node:http';
import ipAddress from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/**
 * Reads `X-Forwarded-For` only across `trustedProxies`. An IPv6 client is its
 * /64 prefix, because one subscriber can use every address in it.
 */
export function createClientAddressReader(
  trustedProxies: string[]
): (request: IncomingMessage) => string {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return (request) => {
    // Some proxies append the client's port to an IPv4 address.
    const text = proxyAddress(request, isTrusted)?.replace(
      /(?<=\.\d+):\d+$/,
      ''
    );
    if (!text || !ipAddress.isValid(text)) return 'unknown';
    const address = ipAddress.process(text);
    return 'parts' in address
      ? `${address.toNormalizedString().split(':', 4).join(':')}::/64`
      : address.toString();
  };
}
