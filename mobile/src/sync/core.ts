import type { Message, SignInReply } from '@linnet/protocol';
import type { QueryClient } from '@tanstack/query-core';
import { createApi, type Api } from '@/services/api';
import { createCredentials, type Credentials } from '@/services/credentials';
import { createEmitter, type Emitter } from '@/services/emitter';
import { createHttp } from '@/services/http';
import { createLink, type Link } from '@/services/link';
import type { Services } from '@/services/services';
import type { Transport } from '@/services/transport';
import { createCache, type Cache } from './cache';
import { createQueryClient } from './queryClient';
import { createStorage, type Storage } from './storage';

export interface AccountEvents {
  /** Someone else's message, once, unless its chat is muted or being read. */
  incoming: Message;
  /** The id of a chat that this person is not in any more. */
  chatLost: string;
  /** A sentence about something that went wrong out of sight. */
  problem: string;
  /** The server will not renew this sign-in. */
  expired: void;
  closed: void;
}

/** What every part of a signed-in account works with. */
export interface Core {
  uid: string;
  services: Services;
  credentials: Credentials;
  api: Api;
  link: Link;
  queryClient: QueryClient;
  cache: Cache;
  storage: Storage;
  events: Emitter<AccountEvents>;
}

export function createCore(services: Services, transport: Transport, signIn: SignInReply): Core {
  const { user, ...tokens } = signIn;
  const events = createEmitter<AccountEvents>();
  const http = createHttp(services, transport);
  const credentials = createCredentials(http, tokens, () => events.emit('expired', undefined));
  const queryClient = createQueryClient();
  const cache = createCache(queryClient, user.uid);
  cache.on('chatLost', (chatId) => events.emit('chatLost', chatId));

  return {
    uid: user.uid,
    services,
    credentials,
    api: createApi(http, credentials, services.photoFiles),
    link: createLink(services.serverUrl, transport, credentials),
    queryClient,
    cache,
    storage: createStorage(services.store, user.uid),
    events,
  };
}
