import { Duplex } from 'node:stream';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A device this far behind is better off reconnecting and catching up. */
const MAX_UNSENT_BYTES = 4_000_000;
/** With this many connections to write to at once, more frames are likely to follow in a moment. */
const CROWD = 20;
const CROWD_WAIT_MS = 4;

type Done = (error?: Error | null) => void;

const dueSends: (() => void)[] = [];

function sendSoon(send: () => void): void {
  if (dueSends.push(send) === 1) void sendAllDue();
}

async function sendAllDue(): Promise<void> {
  await nextTurn();
  if (dueSends.length >= CROWD) await sleep(CROWD_WAIT_MS);
  for (const send of dueSends.splice(0)) send();
}

/**
 * A connection that sends all that is written to it in one turn of the event loop with one system
 * call. Those calls are most of what a busy server does, and the busier it is, the more each carries.
 */
export class GatheringStream extends Duplex {
  private gathered: Buffer[] = [];

  constructor(private readonly tcp: Duplex) {
    super();
    tcp
      .on('data', (chunk: Buffer) => this.push(chunk) || tcp.pause())
      .on('end', () => this.push(null))
      .on('error', (error) => this.destroy(error))
      .on('close', () => this.destroy());
  }

  override _read(): void {
    this.tcp.resume();
  }

  override _writev(writes: { chunk: Buffer }[], done: Done): void {
    if (this.gathered.length === 0) sendSoon(() => this.send());
    for (const { chunk } of writes) this.gathered.push(chunk);
    done();
  }

  override _final(done: Done): void {
    this.send();
    this.tcp.end(done);
  }

  override _destroy(error: Error | null, done: Done): void {
    this.send();
    this.tcp.destroy();
    done(error);
  }

  private send(): void {
    const { tcp, gathered } = this;
    this.gathered = [];
    if (tcp.writableLength > MAX_UNSENT_BYTES) tcp.destroy();
    if (tcp.writable && gathered.length > 0) tcp.write(Buffer.concat(gathered));
  }
}
