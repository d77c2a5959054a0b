import type { Server } from 'node:http';
import { expect, it } from 'vitest';
import { addressesOf } from './network';

const interfaces = () => ({
  lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  wifi: [
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
    { family: 'IPv6', internal: false, address: 'fe80::7' },
  ],
});

it.each([
  ['127.0.0.1', 'http://127.0.0.1:8080', []],
  ['::1', 'http://[::1]:8080', []],
  ['0.0.0.0', 'http://127.0.0.1:8080', ['http://192.0.2.7:8080']],
])('tells where to find a server on %s', (address, own, fromNetwork) => {
  const server = { address: () => ({ address, port: 8080 }) } as Server;
  expect(addressesOf(server, interfaces)).toEqual({ own, fromNetwork });
});
