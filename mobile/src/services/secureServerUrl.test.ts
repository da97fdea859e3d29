import { expect, test } from 'vitest';
import { secureServerUrl } from './secureServerUrl';

test.each([
  ['https://chat.example.org/', 'https://chat.example.org'],
  ['HTTPS://Chat.Example.org:8443', 'https://chat.example.org:8443'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['http://127.0.0.1:4000', 'http://127.0.0.1:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
])('a release accepts %s', (address, origin) => {
  expect(secureServerUrl(address)).toBe(origin);
});

test.each([
  'http://chat.example.org',
  'http://192.168.1.20:4000',
  'http://localhost.example.org',
  'http://localhost@example.org',
  'ws://localhost:4000',
])('a release refuses %s', (address) => {
  expect(() => secureServerUrl(address)).toThrow('only over https');
});
