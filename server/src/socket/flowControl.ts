import type { DeviceSocket } from './types';

/** A device this far behind is better off reconnecting and catching up. */
const MAX_QUEUED_CHARACTERS = 4_000_000;

export function controlFlow(connection: DeviceSocket['conn']): void {
  const tcp = connection.request.socket;
  let queued = 0;

  connection.on('packetCreate', ({ data = '' }: { data?: string }) => {
    queued += data.length;
    if (queued > MAX_QUEUED_CHARACTERS) tcp.destroy();
  });
  // Corked between these two events, all the frames that were waiting share one system call.
  connection.on('flush', () => {
    queued = 0;
    tcp.cork();
  });
  connection.on('drain', () => tcp.uncork());
}
