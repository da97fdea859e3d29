import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { Notice } from '../actions/notices';
import { HEARTBEAT_INTERVAL } from '../actions/presence/processes';
import type { Context } from '../context';
import { openDatabase } from '../db/database';
import { Listener } from '../db/listener';
import { metrics } from '../metrics';
import type { Spend } from '../middleware/rateLimits';
import { repeat } from '../process/repeat';
import { logUnexpected, toRefusal, unavailable } from '../refusals';
import { deliver } from './deliver';
import { createDispatcher } from './dispatcher';
import { Doorman } from './doorman';
import { attachEngine } from './engine';
import { Presence } from './presence';
import { isHere } from './rooms';
import type { SocketServer } from './types';

/**
 * Events have a pool of their own, which no pile of waiting REST calls can empty. It gives up on a
 * statement before the app gives up on its send.
 */
const EVENT_POOL = { connections: 8, deadline: 7000 };

interface Realtime {
  attach(http: HttpServer): void;
  close(): Promise<void>;
}

export async function openRealtime(
  context: Context,
  databaseUrl: string,
  spend: Spend,
): Promise<Realtime> {
  const io: SocketServer = new Server({ connectTimeout: 20_000 });
  const doorman = new Doorman(io, context, spend);
  const db = openDatabase(databaseUrl, context.log, EVENT_POOL);
  const dispatcher = createDispatcher({ ...context, db }, spend);
  const presence = new Presence(context, db);

  // Devices reconnect by themselves, and catch up by each chat's clock.
  const dropEveryone = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());

  const listener = new Listener<Notice>(databaseUrl, context.log, {
    hear(notice) {
      if (notice.kind === 'signOut') doorman.turnAway(notice.sessionId);
      deliver(io, notice);
    },
    deafened: dropEveryone,
  });

  io.use((socket, next) => {
    doorman
      .admit(socket.handshake.auth.token)
      .then((session) => {
        if (!listener.isListening) throw unavailable();
        socket.data = session;
        next();
      })
      .catch((error: unknown) => {
        const { message, body } = toRefusal(error, context.log);
        next(Object.assign(new Error(message), { data: body }));
      });
  });

  io.on('connection', (socket) => {
    const { uid } = socket.data;
    void socket.join(uid);
    dispatcher.attend(socket);
    presence.set(uid, true);
    metrics.connections.inc();
    socket.on('disconnect', () => {
      presence.set(uid, isHere(io, uid));
      metrics.connections.dec();
      // A client that only says goodbye would otherwise keep its connection, uncounted.
      socket.conn.close();
    });
  });

  await listener.open();
  const stopHeartbeat = await repeat(HEARTBEAT_INTERVAL, context.log, () => presence.beat());

  return {
    attach: (http) => io.bind(attachEngine(http)),

    async close() {
      await dispatcher.drain();
      await listener.close();
      dropEveryone();
      await stopHeartbeat();
      await presence.close().catch((error: unknown) => logUnexpected(error, context.log));
      await db.close();
    },
  };
}
