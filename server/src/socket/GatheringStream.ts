import { Duplex } from 'node:stream';

/** A device this far behind is better off reconnecting and catching up. */
const MAX_UNSENT_BYTES = 4_000_000;

type Done = (error?: Error | null) => void;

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
    if (this.gathered.length === 0) setImmediate(() => this.send());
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
