import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH = 500;

/**
 * Hands jobs to `run` in order, one batch at a time. Jobs gather while a batch is in flight and for
 * `pause` ms after it, so a lone job waits for no timer.
 */
export class Batcher<Job> {
  private readonly waiting: Job[] = [];
  private draining?: Promise<void>;

  constructor(
    private readonly run: (jobs: Job[]) => Promise<void>,
    private readonly pause: number = 0,
  ) {}

  add(job: Job): void {
    this.waiting.push(job);
    this.draining ??= this.drain();
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    do {
      await this.run(this.waiting.splice(0, MAX_BATCH));
      await (this.pause > 0 ? sleep(this.pause) : nextTurn());
    } while (this.waiting.length > 0);
    this.draining = undefined;
  }
}
