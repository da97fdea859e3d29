import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartError } from './StartError';

const CLOSING_GRACE = 8000;

export interface Running {
  /** Where this machine reaches the server. */
  url: string;
  /** Finishes the work in hand first. */
  close(): Promise<void>;
}

/** Resolves to the server's address. `prefix` is what the host's and port's settings start with. */
export async function listen(
  server: Server,
  host: string,
  port: number,
  prefix: string = '',
): Promise<string> {
  try {
    // The backlog has room for thousands of devices that reconnect at once.
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the program that has it, or set ${prefix}PORT to another`
        : `Cannot listen on ${host}:${port} (${code}): check ${prefix}HOST and ${prefix}PORT`,
    );
  }
  return localUrl(host, (server.address() as AddressInfo).port);
}

/** Waits for the requests in hand, but not for ever on a client that has gone quiet. */
export async function stopListening(server: Server): Promise<void> {
  const sweeper = setInterval(() => server.closeIdleConnections(), 50);
  const signal = AbortSignal.timeout(CLOSING_GRACE);
  await once(server.close(), 'close', { signal }).catch(() => server.closeAllConnections());
  clearInterval(sweeper);
}

export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://127.0.0.1:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
