import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export interface Pace {
  /** How long jobs go on gathering after a batch, in milliseconds. */
  pause?: number;
  maxBatch?: number;
}

/**
 * Hands jobs to `run` in order, one batch at a time. Jobs gather while a batch is in flight and in
 * the pause after it, so a lone job waits for no timer.
 */
export class Batcher<Job> {
  private readonly waiting: Job[] = [];
  private draining?: Promise<void>;

  constructor(
    private readonly run: (jobs: Job[]) => Promise<void>,
    private readonly pace: Pace = {},
  ) {}

  add(job: Job): void {
    this.waiting.push(job);
    this.draining ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    const { pause, maxBatch = 500 } = this.pace;
    // Jobs that are added in one go belong in one batch.
    await Promise.resolve();
    do {
      await this.run(this.waiting.splice(0, maxBatch));
      await (pause ? sleep(pause) : nextTurn());
    } while (this.waiting.length > 0);
    this.draining = undefined;
  }
}
