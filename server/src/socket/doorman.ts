import { Refusal } from '@linnet/protocol';
import { authenticate } from '../actions/auth/authenticate';
import type { Context } from '../context';
import type { Spend } from '../middleware/rateLimits';
import { signInAgain, type Session } from '../tokens';
import { socketsOf } from './rooms';
import type { SocketServer } from './types';

const MAX_SOCKETS_PER_PERSON = 20;

/** Decides on handshakes. */
export class Doorman {
  private readonly waiting = new Set<Session>();

  constructor(
    private readonly io: SocketServer,
    private readonly context: Context,
    private readonly spend: Spend,
  ) {}

  async admit(token: unknown): Promise<Session> {
    const session = this.context.tokens.readSessionToken(typeof token === 'string' ? token : '');
    await this.spend('connections', session.uid);

    this.waiting.add(session);
    try {
      await authenticate(this.context, session, 'member');
      if (!this.waiting.has(session)) throw signInAgain();
    } finally {
      this.waiting.delete(session);
    }

    if (socketsOf(this.io, session.uid).length >= MAX_SOCKETS_PER_PERSON) {
      throw new Refusal('too_fast', `At most ${MAX_SOCKETS_PER_PERSON} devices can be connected`);
    }
    return session;
  }

  /** For a session that ends after the database vouched for it, but before its socket is let in. */
  turnAway(sessionId: string): void {
    for (const session of this.waiting) {
      if (session.sessionId === sessionId) this.waiting.delete(session);
    }
  }
}
