import { EventEmitter } from 'node:events';
import type { RefusalBody } from '@linnet/protocol';
import type { WireSocket } from '@/services/transport';

/** Resolves to the ack. Rejecting stands for a timeout that has already run out. */
type Answerer = (event: string, payload: unknown) => Promise<unknown>;

/** An in-memory stand-in for a Socket.IO client socket, with its far end in the test's hands. */
export class FakeSocket {
  connected = false;
  private closed = false;
  private readonly heard = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly answer: Answerer,
    private readonly onClose = () => {},
  ) {}

  // The app's end.

  on(event: string, listener: (...args: unknown[]) => void) {
    this.heard.on(event, listener);
  }

  onAny(listener: (event: string, payload: unknown) => void) {
    this.heard.on('any', listener);
  }

  emit(event: string, payload: unknown) {
    this.answer(event, payload).catch(() => {});
  }

  timeout(wait: number) {
    const emitWithAck = (event: string, payload: unknown) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(reject, wait);
        this.heard.once('disconnect', reject);
        this.answer(event, payload)
          .then(resolve, reject)
          .finally(() => {
            clearTimeout(timer);
            this.heard.off('disconnect', reject);
          });
      });
    return { emitWithAck };
  }

  disconnect() {
    const { connected, closed } = this;
    this.connected = false;
    this.closed = true;
    if (!closed) this.onClose();
    if (connected) this.heard.emit('disconnect');
  }

  asWireSocket() {
    return this as unknown as WireSocket;
  }

  // The server's end.

  accept() {
    if (this.closed) return;
    this.connected = true;
    this.heard.emit('connect');
  }

  push(event: string, payload: unknown) {
    if (this.connected) this.heard.emit('any', event, payload);
  }

  /** Ends the connection, or turns down the handshake. */
  hangUp(refusal?: RefusalBody) {
    const wasConnecting = !this.connected && !this.closed;
    this.disconnect();
    if (wasConnecting) this.heard.emit('connect_error', { data: refusal });
  }
}
