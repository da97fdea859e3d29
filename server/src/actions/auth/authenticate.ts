import { Refusal } from '@linnet/protocol';
import type { Context } from '../../context';
import { signInAgain, type Session } from '../../tokens';

/** A `newcomer` is signed in, but may not have finished Profile Setup. A `member` has. */
export type Standing = 'newcomer' | 'member';

/** Asks the database every time, so that signing out ends a token at once. */
export async function authenticate(
  { sessions }: Context,
  { sessionId }: Session,
  required: Standing,
): Promise<void> {
  const session = await sessions.load(sessionId);
  if (!session) throw signInAgain();
  if (required === 'member' && session.username === null) {
    throw new Refusal('forbidden', 'Choose a username first');
  }
}
