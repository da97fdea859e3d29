import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Session } from '../tokens';

// Events are typed where they are parsed and where they are published, not in between.
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Session>;
export type DeviceSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Session>;
