import { timing, type ClientEvents, type ServerEvents } from '@linnet/protocol';
import type { AxiosAdapter } from 'axios';
import { io, type Socket } from 'socket.io-client';

export type WireSocket = Socket<ServerEvents, ClientEvents>;

/** How bytes reach the server. */
export interface Transport {
  /** Makes one attempt to connect. */
  openSocket(serverUrl: string, token: string): WireSocket;
  /** Left out, axios picks the platform's own. */
  httpAdapter?: AxiosAdapter;
}

export const internet: Transport = {
  openSocket: (serverUrl, token) =>
    io(serverUrl, {
      auth: { token },
      transports: ['websocket'],
      timeout: timing.requestTimeout,
      forceNew: true,
      reconnection: false,
    }),
};
