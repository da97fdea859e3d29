import { timing } from '@linnet/protocol';
import type { Core } from './core';

/** Tells the others that this person is typing. */
export interface Typing {
  keyPressed(chatId: string): void;
  stop(chatId: string): void;
}

export function createTyping({ link }: Core): Typing {
  // By `performance.now()`, which runs on when the phone's clock is set.
  const announcedAt = new Map<string, number>();

  return {
    keyPressed(chatId) {
      const now = performance.now();
      if (now - (announcedAt.get(chatId) ?? -Infinity) < timing.typingInterval) return;
      announcedAt.set(chatId, now);
      link.sendTyping({ chatId });
    },
    stop(chatId) {
      if (announcedAt.delete(chatId)) link.sendTyping({ chatId, stop: true });
    },
  };
}
