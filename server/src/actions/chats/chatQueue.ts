import { Refusal } from '@linnet/protocol';
import sql from 'sql-template-tag';
import type { Pace } from '../../db/batcher';
import type { Database } from '../../db/database';
import type { LockMode } from '../../db/lockMode';
import type { Transaction } from '../../db/transaction';
import { Lane } from './lane';

export interface Attempt {
  mode: LockMode;
  /** The first attempt did not get these jobs' chats: they were held, or do not exist. */
  isRetry: boolean;
}

/** Does many jobs in one transaction, and answers each, in order, with its result or a refusal. */
export type BatchAction<Job, Result> = (
  tx: Transaction,
  jobs: Job[],
  attempt: Attempt,
) => Promise<(Result | Refusal)[]>;

/** Lets one job of a batch be refused while the others go on. */
export function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/**
 * Batches jobs that write to chats, keeping their order within each chat. A job resolves only after
 * its commit. A batch that waits for one chat makes all its jobs wait, so jobs go down four lanes:
 *
 * - `express` skips the chats that someone holds, which is nearly always for a moment;
 * - `brief` waits out that moment;
 * - `sorting` frees the jobs that only shared a batch with a chat that is held for long;
 * - `patient` waits as long as it takes, such as for an account's deletion.
 */
export function createChatQueue<Job extends { chatId: string }, Result>(
  db: Database,
  action: BatchAction<Job, Result>,
  pace: Pace = {},
): (job: Job) => Promise<Result> {
  function lane(
    { lockTimeout, ...attempt }: Attempt & { lockTimeout?: string },
    next?: Lane<Job, Result>,
  ): Lane<Job, Result> {
    const run = (jobs: Job[]): Promise<(Result | Refusal)[]> =>
      db.transaction((tx) => {
        if (lockTimeout) tx.write(sql`select set_config('lock_timeout', ${lockTimeout}, true)`);
        return action(tx, jobs, attempt);
      });
    return new Lane(run, pace, next);
  }

  const patient = lane({ mode: 'wait', isRetry: true });
  const sorting = lane({ mode: 'skip', isRetry: true }, patient);
  const brief = lane({ mode: 'wait', isRetry: true, lockTimeout: '200ms' }, sorting);
  const express = lane({ mode: 'skip', isRetry: false }, brief);

  return (job) =>
    new Promise((resolve, reject) => {
      express.add({
        job,
        settle: (outcome) => (outcome instanceof Error ? reject(outcome) : resolve(outcome)),
      });
    });
}
