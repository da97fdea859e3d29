import { z } from 'zod';

const SECURE = /^https:|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** A server's origin. Messages are encrypted in transit, so only loopback may go without TLS. */
export const secureServerUrl = z
  .url('SERVER_URL must be an address, such as https://chat.example.org')
  .transform((url) => new URL(url).origin)
  .refine((origin) => SECURE.test(origin), 'Linnet only talks to a server over https');
