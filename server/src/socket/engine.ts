import type { Server as HttpServer } from 'node:http';
import { limits } from '@linnet/protocol';
import { Server as Engine } from 'engine.io';
import { GatheringStream } from './GatheringStream';

/** Socket.IO's transport, attached by hand so that each connection can be wrapped. */
export function attachEngine(http: HttpServer): Engine {
  const engine = new Engine({
    transports: ['websocket'],
    maxHttpBufferSize: limits.payloadBytes,
    // Together, how long either side takes to notice a dead link.
    pingInterval: 7000,
    pingTimeout: 6000,
  });
  http.on('close', () => engine.close());
  http.on('upgrade', (request, tcp, head) => {
    if (request.url?.startsWith('/socket.io/')) {
      engine.handleUpgrade(request, new GatheringStream(tcp), head);
    } else {
      tcp.destroy();
    }
  });
  return engine;
}
