import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Socket } from 'socket.io-client';
import { refusalIn } from '@/services/errors';
import { internet, type Transport } from '@/services/transport';
import { FakeSocket } from './fakeSocket';

/** How many of the next of each to lose. */
const NO_LOSSES = { sends: 0, acks: 0, messageEvents: 0, requests: 0, replies: 0 };
export type Loss = keyof typeof NO_LOSSES;

const overHttp = getAdapter('http');

/** One device's way to the real servers, on which a test makes things go missing. */
export class FaultyWire implements Transport {
  lose = { ...NO_LOSSES };
  /** While true, the socket still sends but hears no event. The next connection hears again. */
  isDeaf = false;
  inFlight = 0;
  /** Every request made ("GET /chats"), in order. */
  readonly requests: string[] = [];
  /** Answers that a working server never gives to a working app. */
  readonly surprises: string[] = [];
  /** Chats whose latest event was lost, so that nothing has told the device yet. */
  private readonly unnoticed = new Set<string>();
  private readonly expiredTokens = new Set<string>();
  private socket?: FakeSocket;
  private turn = 0;

  /** Calls go to each of `serverUrls` in turn, as behind a load balancer. */
  constructor(private readonly serverUrls: string[]) {}

  cut() {
    this.socket?.hangUp();
  }

  /** From now on the token reaches the server spoilt, and is refused just as an old one is. */
  expire(token: string) {
    this.expiredTokens.add(token);
  }

  /** Ends the faults. A real link that has lost an event never goes on as if it had not. */
  heal() {
    this.lose = { ...NO_LOSSES };
    if (this.isDeaf || this.unnoticed.size > 0) this.cut();
  }

  openSocket = (_serverUrl: string, token: string) => {
    const real: Socket = internet.openSocket(this.nextServer(), this.present(token));
    const socket = new FakeSocket(
      (event, payload) => this.relay(real, event, payload),
      () => real.disconnect(),
    );
    this.socket = socket;
    this.isDeaf = false;
    this.unnoticed.clear();
    real.on('connect', () => socket.accept());
    real.on('disconnect', () => socket.hangUp());
    real.on('connect_error', (error: Error & { data?: never }) => socket.hangUp(error.data));
    real.onAny((event: string, payload: { chatId: string }) => {
      if (event.startsWith('message:')) {
        if (this.loses('messageEvents')) return void this.unnoticed.add(payload.chatId);
        this.unnoticed.delete(payload.chatId);
      }
      if (!this.isDeaf) socket.push(event, payload);
    });
    return socket.asWireSocket();
  };

  httpAdapter = async (config: InternalAxiosRequestConfig) => {
    const name = `${config.method!.toUpperCase()} ${config.url}`;
    this.requests.push(name);
    if (this.loses('requests')) throw new AxiosError('The request was lost');
    const token = String(config.headers.Authorization ?? '').replace('Bearer ', '');
    if (token) config.headers.Authorization = `Bearer ${this.present(token)}`;
    const response = await this.track(overHttp({ ...config, baseURL: this.nextServer() })).catch(
      (error: AxiosError) => {
        if ((error.status ?? 0) >= 500) this.surprises.push(`${name} answered ${error.status}`);
        throw error;
      },
    );
    // A token that is made again within the same second comes out the same.
    this.expiredTokens.delete(JSON.parse(response.data || '{}').token);
    if (this.loses('replies')) throw new AxiosError('The reply was lost');
    return response;
  };

  private async relay(real: Socket, event: string, payload: unknown) {
    const isMessage = event === 'message:send';
    if (isMessage && this.loses('sends')) throw new Error('The send was lost');
    const ack = this.track(real.emitWithAck(event, payload)).then((answer) => {
      const code = refusalIn(answer)?.code;
      if (code === 'conflict' || code === 'unavailable') this.surprises.push(`${event}: ${code}`);
      return answer;
    });
    if (!isMessage || !this.loses('acks')) return ack;
    ack.catch(() => {});
    throw new Error('The ack was lost');
  }

  private track<Result>(call: Promise<Result>) {
    this.inFlight += 1;
    return call.finally(() => (this.inFlight -= 1));
  }

  private loses(kind: Loss) {
    return this.lose[kind] > 0 && this.lose[kind]-- > 0;
  }

  private present(token: string) {
    return this.expiredTokens.has(token) ? `${token}-expired` : token;
  }

  private nextServer() {
    return this.serverUrls[this.turn++ % this.serverUrls.length]!;
  }
}
