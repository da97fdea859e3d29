import { directPeerId, limits, type PageQuery } from '@linnet/protocol';
import type { ChatSync } from './chatSync';
import type { Core } from './core';
import { covers, historyOf, newestPageOnly, shownSpan, spanOf } from './history';
import type { History, Span } from './history';

/** Loads the stretch of a chat that its Conversation shows. */
export interface Pages {
  /** Whether `open` would have nothing to do. */
  isReady(chatId: string, at?: number): boolean;
  /** Loads the newest page if need be, and shows the message at the `serverAt` given. */
  open(chatId: string, at?: number): Promise<void>;
  jumpTo(chatId: string, serverAt: number): Promise<void>;
  loadOlder(chatId: string): Promise<void>;
  loadNewer(chatId: string): Promise<void>;
  /** Keeps what was loaded in memory. When the last holder lets go, only the newest page stays. */
  hold(chatId: string): () => void;
}

function hasFullPage({ latest }: History): boolean {
  return !latest.hasOlder || latest.messages.length >= limits.messagePage;
}

export function createPages({ uid, api, link, cache }: Core, sync: ChatSync): Pages {
  const holders: string[] = [];

  function change(
    chatId: string,
    next: (history: History) => History | Promise<History>,
  ): Promise<void> {
    return sync.inTurn(chatId, async () => {
      const history = cache.history(chatId);
      if (history) cache.putHistory(chatId, await next(history));
    });
  }

  function extend(chatId: string, next: (span: Span) => Promise<Span>): Promise<void> {
    return change(chatId, async (history) => ({
      ...history,
      [history.window ? 'window' : 'latest']: await next(shownSpan(history)),
    }));
  }

  async function fetchSpan(chatId: string, place: PageQuery): Promise<Span> {
    const page = await api.page(chatId, place);
    cache.putUsers(page.users);
    return spanOf(page);
  }

  async function loadFirstPage(chatId: string): Promise<void> {
    if (!cache.chat(chatId)) {
      // A direct chat that is not in the list has yet to begin, so it opens without the network.
      const isDirect = directPeerId(chatId, uid) !== null;
      if (!isDirect || !cache.chats()) await sync.catchUp(chatId, Infinity);
      if (!isDirect && !cache.chat(chatId)) return;
    }
    const history = cache.history(chatId) ?? historyOf(cache.chat(chatId));
    if (history) cache.putHistory(chatId, history);
    if (!history || !hasFullPage(history)) await sync.loadNewest(chatId);
  }

  function jumpTo(chatId: string, serverAt: number): Promise<void> {
    return change(chatId, async (history) => {
      if (covers(shownSpan(history), serverAt)) return history;
      if (covers(history.latest, serverAt)) return { ...history, window: undefined };
      return { ...history, window: await fetchSpan(chatId, { around: serverAt }) };
    });
  }

  function trim(chatId: string): void {
    void change(chatId, (history) =>
      holders.includes(chatId) ? history : newestPageOnly(history),
    );
  }

  // A busy chat that nobody opens would otherwise grow for as long as the app runs.
  link.on('message:new', ({ chatId }) => {
    const held = cache.history(chatId)?.latest.messages.length ?? 0;
    if (held >= 2 * limits.messagePage && !holders.includes(chatId)) trim(chatId);
  });

  return {
    isReady(chatId, at = Infinity) {
      const history = cache.history(chatId);
      return history !== undefined && hasFullPage(history) && covers(shownSpan(history), at);
    },
    async open(chatId, at = Infinity) {
      // Both take their turns now, so that closing the Conversation comes after them.
      await Promise.all([sync.inTurn(chatId, () => loadFirstPage(chatId)), jumpTo(chatId, at)]);
    },
    jumpTo,
    loadOlder: (chatId) =>
      extend(chatId, async (span) => {
        if (!span.hasOlder) return span;
        const before = span.messages[0]?.serverAt;
        const { messages, hasOlder } = await fetchSpan(chatId, { before });
        return { ...span, messages: [...messages, ...span.messages], hasOlder };
      }),
    loadNewer: (chatId) =>
      extend(chatId, async (span) => {
        if (!span.hasNewer) return span;
        const after = span.messages.at(-1)?.serverAt;
        const { messages, hasNewer } = await fetchSpan(chatId, { after });
        return { ...span, messages: [...span.messages, ...messages], hasNewer };
      }),
    hold(chatId) {
      holders.push(chatId);
      return () => {
        holders.splice(holders.indexOf(chatId), 1);
        trim(chatId);
      };
    },
  };
}
