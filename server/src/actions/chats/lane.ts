import { Refusal } from '@linnet/protocol';
import { partition } from 'es-toolkit';
import { Batcher, type Pace } from '../../db/batcher';
import { DatabaseUnavailable } from '../../db/query';

interface Ticket<Job, Result> {
  job: Job;
  settle(outcome: Result | Error): void;
}

/** Tries jobs in batches, and passes on to the next lane those that it cannot do. */
export class Lane<Job extends { chatId: string }, Result> {
  private readonly batcher: Batcher<Ticket<Job, Result>>;
  /** While a chat has a job in a later lane, its next jobs follow it there, to keep their order. */
  private readonly lastPassedOn = new Map<string, Ticket<Job, Result>>();

  constructor(
    private readonly attempt: (jobs: Job[]) => Promise<(Result | Refusal)[]>,
    pace: Pace,
    private readonly next?: Lane<Job, Result>,
  ) {
    this.batcher = new Batcher((tickets) => this.run(tickets), pace);
  }

  add(ticket: Ticket<Job, Result>): void {
    this.batcher.add(ticket);
  }

  private async run(tickets: Ticket<Job, Result>[]): Promise<void> {
    const [behind, free] = partition(tickets, ({ job }) => this.lastPassedOn.has(job.chatId));
    behind.forEach((ticket) => this.passOn(ticket));
    if (free.length === 0) return;

    const jobs = free.map(({ job }) => job);
    const outcomes = await this.attempt(jobs).catch((error: Error) => jobs.map(() => error));
    if (!this.next && free.length > 1 && isUnexpected(outcomes[0])) {
      // One bad job fails its whole batch, so each gets a last try of its own.
      for (const ticket of free) await this.run([ticket]);
      return;
    }
    free.forEach((ticket, index) => {
      const outcome = outcomes[index]!;
      const mayBeHeld = outcome instanceof Refusal && outcome.code === 'not_found';
      if (this.next && (mayBeHeld || isUnexpected(outcome))) this.passOn(ticket);
      else ticket.settle(outcome);
    });
  }

  private passOn(ticket: Ticket<Job, Result>): void {
    const { job } = ticket;
    this.lastPassedOn.set(job.chatId, ticket);
    this.next!.add({
      job,
      settle: (outcome) => {
        if (this.lastPassedOn.get(job.chatId) === ticket) this.lastPassedOn.delete(job.chatId);
        ticket.settle(outcome);
      },
    });
  }
}

function isUnexpected(outcome: unknown): boolean {
  return (
    outcome instanceof Error &&
    !(outcome instanceof Refusal || outcome instanceof DatabaseUnavailable)
  );
}
