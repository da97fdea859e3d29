import { useEffect, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import type { Conversation } from '@/hooks/useConversation';

/** Where the list starts: at a `serverAt`, at the unread divider if there is one, or at its end. */
export type Place = number | 'unread' | 'latest';
export type Destination = Exclude<Place, 'unread'>;

/** A new object each time the Conversation is navigated to, even with the same `at`. */
export interface Opening {
  at?: number;
}

interface Landing {
  place: Place;
  /**
   * Counts the jumps. Each starts a fresh list at its place: scrolling there would cross rows that
   * were never measured, or that belong to another stretch of history.
   */
  jumps: number;
  jump: (place: Destination) => void;
}

export function useLanding(conversation: Conversation, opening: Opening): Landing {
  const [landing, setLanding] = useState<Omit<Landing, 'jump'>>({
    place: opening.at ?? 'unread',
    jumps: 0,
  });

  const { run: jump } = useAction(async (place: Destination) => {
    await conversation.jumpTo(place === 'latest' ? Infinity : place);
    setLanding(({ jumps }) => ({ place, jumps: jumps + 1 }));
  });

  useEffect(() => {
    if (opening.at !== undefined) jump(opening.at);
  }, [opening, jump]);

  return { ...landing, jump };
}
