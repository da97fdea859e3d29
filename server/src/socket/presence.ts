import { randomUUID } from 'node:crypto';
import {
  recordHeartbeat,
  retireProcess,
  retireSilentProcesses,
} from '../actions/presence/processes';
import { recordConnections, type ConnectionChange } from '../actions/presence/recordConnections';
import type { Context } from '../context';
import { Batcher } from '../db/batcher';
import type { Database } from '../db/database';
import { logUnexpected } from '../refusals';

/** Keeps the database told of who is connected to this process. */
export class Presence {
  private readonly processId = randomUUID();
  private readonly connectedIds = new Set<string>();
  /** Each person's latest change, until the database has it. */
  private readonly unrecorded = new Map<string, ConnectionChange>();
  private readonly batcher = new Batcher<string>((uids) => this.record(uids), { pause: 20 });

  /** Retiring a process can take long, so it alone keeps off `eventDb`. */
  constructor(
    private readonly context: Context,
    private readonly eventDb: Database,
  ) {}

  set(uid: string, connected: boolean): void {
    if (connected) this.connectedIds.add(uid);
    else this.connectedIds.delete(uid);
    this.unrecorded.set(uid, { uid, connected, at: Date.now() });
    this.batcher.add(uid);
  }

  async beat(): Promise<void> {
    const wasListed = await recordHeartbeat({ db: this.eventDb }, this.processId);
    for (const uid of this.unrecorded.keys()) this.batcher.add(uid);
    if (!wasListed) for (const uid of this.connectedIds) this.set(uid, true);
    await retireSilentProcesses(this.context);
  }

  async close(): Promise<void> {
    await this.batcher.idle();
    await retireProcess(this.context, this.processId);
  }

  private async record(uids: string[]): Promise<void> {
    const changes = [...new Set(uids)].flatMap((uid) => this.unrecorded.get(uid) ?? []);
    try {
      await this.eventDb.transaction((tx) => recordConnections(tx, this.processId, changes));
      for (const change of changes) {
        if (this.unrecorded.get(change.uid) === change) this.unrecorded.delete(change.uid);
      }
    } catch (error) {
      logUnexpected(error, this.context.log);
    }
  }
}
