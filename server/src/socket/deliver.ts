import type { ServerEvents } from '@linnet/protocol';
import { chatAsSeenBy } from '../actions/chats/chatRecords';
import type { Notice, Payload } from '../actions/notices';
import { userAsSeenBy } from '../actions/users/userRecords';
import { isHere, socketsOf } from './rooms';
import type { SocketServer } from './types';

/** Carries out a notice for those of its recipients who are connected to this process. */
export function deliver(io: SocketServer, notice: Notice): void {
  const here = notice.to.filter((uid) => isHere(io, uid));
  // To Socket.IO, an empty list of rooms means everyone.
  if (here.length === 0) return;

  switch (notice.kind) {
    case 'event':
      return send(io, here, notice.event, notice.payload);
    case 'chat':
      return here.forEach((uid) =>
        send(io, uid, 'chat:update', {
          chatId: notice.chat.id,
          chat: chatAsSeenBy(uid, notice.chat),
          users: notice.users.map((user) => userAsSeenBy(uid, user)),
          changedAt: notice.chat.changedAt,
        }),
      );
    case 'user':
      return here.forEach((uid) => send(io, uid, 'user:update', userAsSeenBy(uid, notice.user)));
    case 'signOut':
      return here
        .flatMap((uid) => socketsOf(io, uid))
        .filter((socket) => socket.data.sessionId === notice.sessionId)
        .forEach((socket) => socket.disconnect(true));
  }
}

function send<Event extends keyof ServerEvents>(
  io: SocketServer,
  to: string | string[],
  event: Event,
  payload: Payload<Event>,
): void {
  io.to(to).emit<string>(event, payload);
}
