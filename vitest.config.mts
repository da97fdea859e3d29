import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['{protocol,server,mobile,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/browser/**'],
    // A file can run three servers, and PostgreSQL allows 100 connections unless told otherwise.
    maxWorkers: 2,
    testTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    hookTimeout: 60_000,
  },
});
