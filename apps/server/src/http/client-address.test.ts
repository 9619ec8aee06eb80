import { expect, test } from '@jest/globals';
import { createClientAddressReader } from './client-address.ts';

test.each([
  ['no proxy', [], '192.0.2.1', '198.51.100.1', '192.0.2.1'],
  [
    'an untrusted peer',
    ['10.0.0.0/8'],
    '192.0.2.1',
    '198.51.100.1',
    '192.0.2.1',
  ],
  [
    'a trusted proxy',
    ['10.0.0.0/8'],
    '10.0.0.2',
    '198.51.100.1',
    '198.51.100.1',
  ],
  [
    'a forged first entry',
    ['loopback'],
    '::1',
    '203.0.113.9, 198.51.100.1',
    '198.51.100.1',
  ],
  [
    'an appended port',
    ['loopback'],
    '127.0.0.1',
    '198.51.100.1:4711',
    '198.51.100.1',
  ],
  ['an IPv4-mapped peer', [], '::ffff:192.0.2.1', undefined, '192.0.2.1'],
  ['an IPv6 peer', [], '2001:db8::1:2:3:4', undefined, '2001:db8:0:0::/64'],
  ['an invalid entry', ['loopback'], '127.0.0.1', 'text', 'unknown'],
  ['a closed socket', [], undefined, undefined, 'unknown'],
])(
  'with %s',
  (_name, trustedProxies, remoteAddress, header, expectedAddress) => {
    const request = {
      socket: { remoteAddress },
      headers: { 'x-forwarded-for': header },
    };
    expect(createClientAddressReader(trustedProxies)(request)).toBe(
      expectedAddress
    );
  }
);
