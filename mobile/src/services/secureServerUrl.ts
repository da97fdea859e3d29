import { invariant } from 'es-toolkit';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The address's origin. Messages are encrypted in transit, so only loopback may go without TLS. */
export function secureServerUrl(address: string): string {
  const { protocol, hostname, origin } = new URL(address);
  invariant(
    protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname)),
    `Linnet talks to its server only over https, and this one is at ${address}.`,
  );
  return origin;
}
