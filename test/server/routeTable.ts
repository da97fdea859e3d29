import { randomUUID } from 'node:crypto';
import { routes } from '@linnet/server/routes/router';
import { events } from '@linnet/server/socket/events';
import { photoForm, type Client } from '../support/client';
import { jpeg } from '../support/pictures';

/** Everything that the server answers, by its own account. */
export const everyCall = [...routes.map(({ name }) => name), ...Object.keys(events)];

/**
 * Who may make each call on Ana's group and her message in it, and a good input for it. Each
 * audience takes in the ones after it: anyone, signed in, has a username, in the chat, Ana.
 */
export const routeTable = {
  'GET /health': ['anyone'],
  'POST /auth/google': ['anyone', () => ({ idToken: 'test:someone@example.com' })],
  'POST /auth/refresh': ['signedIn', ({ caller }) => ({ refreshToken: caller.refreshToken })],
  'POST /auth/sign-out': ['signedIn'],
  'GET /me': ['signedIn'],
  'PUT /me': [
    'signedIn',
    () => ({ bio: 'Hello', displayName: 'Someone', photoUrl: null, username: undefined }),
  ],
  'DELETE /me': ['signedIn'],
  'GET /users/check': ['signedIn', () => ({ u: 'someone' })],
  'POST /media': ['signedIn', ({ picture }) => photoForm(picture)],
  'PUT /me/device': ['named', () => ({ token: randomUUID(), platform: 'ios' })],
  'GET /me/export': ['named'],
  'GET /me/blocks': ['named'],
  'PUT /me/blocks/:uid': ['named'],
  'DELETE /me/blocks/:uid': ['named'],
  'GET /users/search': ['named', () => ({ prefix: 'an' })],
  'GET /users/by-username/:username': ['named'],
  'GET /users/:uid': ['named'],
  'GET /chats': ['named'],
  'POST /chats': [
    'named',
    ({ uid, thirdId }) => ({
      id: randomUUID(),
      title: 'New',
      memberIds: [uid, thirdId],
      photoUrl: null,
    }),
  ],
  'GET /chats/:chatId': ['member'],
  'PUT /chats/:chatId/mute': ['member', () => ({ until: null })],
  'GET /chats/:chatId/messages': ['member', () => ({ limit: '50', before: '9999999999999' })],
  'GET /chats/:chatId/changes': ['member', () => ({ after: '0' })],
  'PUT /chats/:chatId/messages/:messageId/reaction': ['member', () => ({ emoji: '👍' })],
  'DELETE /chats/:chatId/messages/:messageId/reaction': ['member'],
  'GET /messages/search': [
    'member',
    ({ chatId }) => ({ q: 'look', chatId, before: '9999999999999' }),
  ],
  'GET /media/:file': ['viewer'],
  'POST /reports': [
    'member',
    ({ uid, cleosMessageId }) => ({ uid, messageId: cleosMessageId, reason: 'Spam' }),
  ],
  'message:send': [
    'member',
    ({ chatId, messageId }) => ({
      id: randomUUID(),
      chatId,
      text: 'hi',
      clientAt: 1,
      replyToId: messageId,
      photoUrl: undefined,
    }),
  ],
  receipt: ['member', ({ chatId }) => ({ chatId, deliveredUpTo: 1, readUpTo: 1 })],
  typing: ['member', ({ chatId }) => ({ chatId, stop: false })],
  'PATCH /chats/:chatId': ['ana', () => ({ title: 'Renamed', photoUrl: null })],
  'POST /chats/:chatId/members': ['ana', ({ thirdId }) => ({ uids: [thirdId] })],
  'DELETE /chats/:chatId/members/:uid': ['ana'],
  'PUT /chats/:chatId/admins/:uid': ['ana'],
  'GET /chats/:chatId/messages/:messageId/receipts': ['ana'],
  'PATCH /chats/:chatId/messages/:messageId': ['ana', () => ({ text: 'edited' })],
  'DELETE /chats/:chatId/messages/:messageId': ['ana'],
};

/** What the calls are aimed at. `uid` is Cleo's. */
export async function prepareTargets({ ana, cleo, chatId }, third: Client) {
  const picture = await jpeg();
  const message = await ana.send(chatId, 'look', { photoUrl: await ana.upload(picture) });
  return {
    chatId,
    messageId: message.id,
    cleosMessageId: (await cleo.send(chatId, 'nice')).id,
    file: message.photoUrl.split('/').at(-1),
    uid: cleo.uid,
    username: cleo.me.username,
    thirdId: third.uid,
    picture,
  };
}

/** Makes a call or sends an event, and resolves to its refusal, if any. */
export async function attempt(caller: Client, name: string, targets, input) {
  if (name in events) {
    const turnedAway = caller.socket?.connected
      ? undefined
      : await caller.connect().then(
          () => undefined,
          ({ data }) => data,
        );
    const answer = turnedAway ?? (await caller.emit(name, input));
    return answer.code && answer;
  }
  const route = name.replace(/:(\w+)/g, (_match, param) => encodeURIComponent(targets[param]));
  const { status, body } = name.startsWith('GET')
    ? await caller.request(`${route}?${new URLSearchParams(input)}`)
    : await caller.request(route, input);
  return status >= 400 ? body : undefined;
}
