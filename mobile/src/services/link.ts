import {
  timing,
  type ReceiptPayload,
  type RefusalBody,
  type SendPayload,
  type Sent,
  type ServerEvents,
  type TypingPayload,
} from '@linnet/protocol';
import { backoff } from './backoff';
import type { Credentials } from './credentials';
import { createEmitter, type Emitter } from './emitter';
import { noAnswer, Offline, refusalIn } from './errors';
import type { Transport, WireSocket } from './transport';

type Heard = { [Name in keyof ServerEvents]: Parameters<ServerEvents[Name]>[0] };
type LinkEvents = Heard & { up: void; down: void };

/** The live connection to the server. */
export interface Link extends Pick<Emitter<LinkEvents>, 'on'> {
  isUp(): boolean;
  /** While it is wanted, the link keeps itself connected. */
  setWanted(wanted: boolean): void;
  sendMessage(payload: SendPayload): Promise<Sent>;
  sendReceipt(payload: ReceiptPayload): Promise<unknown>;
  sendTyping(payload: TypingPayload): void;
}

/**
 * Socket.IO's own reconnection skips a refused handshake and a disconnect by the server, and
 * replays what was emitted while offline. So each attempt here is a new socket, on one retry path.
 */
export function createLink(
  serverUrl: string,
  transport: Transport,
  credentials: Credentials,
): Link {
  const events = createEmitter<LinkEvents>();
  /** The latest attempt, connected or not; undefined while the link is not wanted. */
  let current: WireSocket | undefined;
  let failures = 0;

  function connect(): void {
    const { token } = credentials.tokens.getState();
    const socket = transport.openSocket(serverUrl, token);
    current = socket;

    function retry(wait = backoff(failures + 1)): void {
      failures += 1;
      setTimeout(() => socket === current && connect(), wait);
    }

    socket.onAny((name: keyof Heard, payload: Heard[keyof Heard]) => events.emit(name, payload));
    socket.on('connect', () => {
      failures = 0;
      events.emit('up', undefined);
    });
    socket.on('disconnect', () => {
      events.emit('down', undefined);
      retry();
    });
    socket.on('connect_error', ({ data }: Error & { data?: unknown }) => {
      if (refusalIn(data)?.code !== 'bad_token') return retry();
      // An old token is how most starts begin, so that alone is no reason to wait.
      void credentials.renew(token).then(
        () => retry(failures === 0 ? 0 : undefined),
        () => retry(),
      );
    });
  }

  async function ask<Answer>(
    emit: (socket: ReturnType<WireSocket['timeout']>) => Promise<Answer | RefusalBody>,
  ): Promise<Answer> {
    const socket = current;
    if (!socket?.connected) throw new Offline();
    const answer = await emit(socket.timeout(timing.requestTimeout)).catch(() => {
      throw socket.connected ? noAnswer() : new Offline();
    });
    const refusal = refusalIn(answer);
    if (refusal) throw refusal;
    return answer as Answer;
  }

  return {
    on: events.on,
    isUp: () => current?.connected === true,
    setWanted(wanted) {
      if (wanted && current?.connected) return;
      current?.disconnect();
      current = undefined;
      failures = 0;
      if (wanted) connect();
    },
    sendMessage: (payload) => ask<Sent>((socket) => socket.emitWithAck('message:send', payload)),
    sendReceipt: (payload) => ask((socket) => socket.emitWithAck('receipt', payload)),
    sendTyping(payload) {
      if (current?.connected) current.emit('typing', payload);
    },
  };
}
