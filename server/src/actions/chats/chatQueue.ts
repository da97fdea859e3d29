import { Refusal } from '@linnet/protocol';
import { partition } from 'es-toolkit';
import { Batcher, type Pace } from '../../db/batcher';
import type { Database } from '../../db/database';
import { DatabaseUnavailable } from '../../db/query';
import type { Transaction } from '../../db/transaction';
import type { LockMode } from './guard';

/** Does many jobs in one transaction, and answers each, in order, with its result or a refusal. */
export type BatchAction<Job, Result> = (
  tx: Transaction,
  jobs: Job[],
  mode: LockMode,
) => Promise<(Result | Refusal)[]>;

interface Ticket<Job, Result> {
  job: Job;
  settle(outcome: Result | Error): void;
}

/** Lets one job of a batch be refused while the others go on. */
export function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/**
 * Batches jobs that write to chats, keeping their order within each chat. The express lane never
 * waits for a lock: what it cannot do moves to the patient lane, so a busy chat holds up no other.
 */
export class ChatQueue<Job extends { chatId: string }, Result> {
  private readonly express: Batcher<Ticket<Job, Result>>;
  private readonly patient: Batcher<Ticket<Job, Result>>;
  private readonly lastPatientTicket = new Map<string, Ticket<Job, Result>>();

  constructor(
    private readonly db: Database,
    private readonly action: BatchAction<Job, Result>,
    pace?: Pace,
  ) {
    this.express = new Batcher((tickets) => this.runExpress(tickets), pace);
    this.patient = new Batcher((tickets) => this.runPatient(tickets), { ...pace, pause: 0 });
  }

  /** Resolves only after the job's transaction has committed. */
  submit(job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.express.add({
        job,
        settle: (outcome) => (outcome instanceof Error ? reject(outcome) : resolve(outcome)),
      });
    });
  }

  private async runExpress(tickets: Ticket<Job, Result>[]): Promise<void> {
    const [behind, free] = partition(tickets, ({ job }) => this.lastPatientTicket.has(job.chatId));
    behind.forEach((ticket) => this.divert(ticket));
    if (free.length === 0) return;

    const outcomes = await this.attempt(free, 'skip');
    free.forEach((ticket, index) => {
      const outcome = outcomes[index]!;
      const mayBeLocked = outcome instanceof Refusal && outcome.code === 'not_found';
      if (mayBeLocked || isUnexpected(outcome)) this.divert(ticket);
      else ticket.settle(outcome);
    });
  }

  private divert(ticket: Ticket<Job, Result>): void {
    this.lastPatientTicket.set(ticket.job.chatId, ticket);
    this.patient.add(ticket);
  }

  private async runPatient(tickets: Ticket<Job, Result>[]): Promise<void> {
    const outcomes = await this.attempt(tickets, 'wait');
    if (tickets.length > 1 && isUnexpected(outcomes[0])) {
      // One bad job fails its whole batch, so each gets a try of its own.
      for (const ticket of tickets) await this.runPatient([ticket]);
      return;
    }
    tickets.forEach((ticket, index) => {
      const { chatId } = ticket.job;
      if (this.lastPatientTicket.get(chatId) === ticket) this.lastPatientTicket.delete(chatId);
      ticket.settle(outcomes[index]!);
    });
  }

  private attempt(tickets: Ticket<Job, Result>[], mode: LockMode): Promise<(Result | Error)[]> {
    const jobs = tickets.map(({ job }) => job);
    return this.db
      .transaction((tx) => this.action(tx, jobs, mode))
      .catch((error: Error) => jobs.map(() => error));
  }
}

function isUnexpected(outcome: unknown): boolean {
  return (
    outcome instanceof Error &&
    !(outcome instanceof Refusal || outcome instanceof DatabaseUnavailable)
  );
}
