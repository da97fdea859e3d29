import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionConfig } from './connection';
import { CHANNEL, joinPieces } from './notifications';

const RETRY_DELAY = 250;
const PROBE_INTERVAL = 4000;

interface Subscriber<Notice> {
  hear(notice: Notice): void;
  /** Notices may be missed from now on, until `isListening` is true again. */
  deafened(): void;
}

/** Hears what transactions publish, in commit order, and reconnects for as long as it takes. */
export class Listener<Notice> {
  isListening = false;
  private closed = false;
  private client?: pg.Client;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
    private readonly subscriber: Subscriber<Notice>,
  ) {}

  async open(): Promise<void> {
    while (!this.closed && !this.isListening) {
      await this.listen().catch(() => sleep(RETRY_DELAY));
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }

  private async listen(): Promise<void> {
    const config = { ...connectionConfig(this.databaseUrl), query_timeout: PROBE_INTERVAL };
    const client = (this.client = new pg.Client(config));
    const onPiece = joinPieces((text) => {
      for (const notice of JSON.parse(text) as Notice[]) this.subscriber.hear(notice);
    });
    client.on('error', noop).on('notification', ({ payload = '' }) => onPiece(payload));
    const lost = once(client, 'end').catch(noop);

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    this.isListening = true;
    void this.watch(client, lost);
  }

  private async watch(client: pg.Client, lost: Promise<unknown>): Promise<void> {
    // A link that died silently looks just like a quiet one, until it is asked something.
    const probe = setInterval(
      () => void client.query('select').catch(() => client.end()),
      PROBE_INTERVAL,
    );
    await lost;
    clearInterval(probe);
    this.isListening = false;
    if (this.closed) return;

    void client.end();
    this.log.warn('Lost the database; devices are disconnected until it is back');
    this.subscriber.deafened();
    await this.open();
    this.log.info('The database is back');
  }
}
