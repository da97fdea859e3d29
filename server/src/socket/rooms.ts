import type { DeviceSocket, SocketServer } from './types';

// Each socket is in one room, named by its person's uid. Chats have no rooms: the database says who
// is a member at the moment of each event, so no socket can be left in one by mistake.

export function isHere(io: SocketServer, uid: string): boolean {
  return io.sockets.adapter.rooms.has(uid);
}

export function socketsOf(io: SocketServer, uid: string): DeviceSocket[] {
  const ids = io.sockets.adapter.rooms.get(uid) ?? [];
  return [...ids].flatMap((id) => io.sockets.sockets.get(id) ?? []);
}
