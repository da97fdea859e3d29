import type { Refusal } from '@linnet/protocol';
import type { LockMode } from '../../db/lockMode';
import type { Transaction } from '../../db/transaction';
import { keepRefusal } from './chatQueue';
import { lockChats, requireMember, type ChatState } from './guard';

interface Admission<Job> {
  admitted: { job: Job; chat: ChatState }[];
  /** One entry per job, in order: undefined for those that were admitted. */
  refusals: (Refusal | undefined)[];
}

/** Locks a batch's chats, and puts each job past the membership guard. */
export async function admitJobs<Job extends { uid: string; chatId: string }>(
  tx: Transaction,
  jobs: Job[],
  mode: LockMode,
): Promise<Admission<Job>> {
  const chats = await lockChats(
    tx,
    jobs.map(({ chatId }) => chatId),
    mode,
  );
  const admitted: Admission<Job>['admitted'] = [];
  const refusals = jobs.map((job) => {
    try {
      admitted.push({ job, chat: requireMember(chats.get(job.chatId), job.uid) });
      return undefined;
    } catch (error) {
      return keepRefusal(error);
    }
  });
  return { admitted, refusals };
}
