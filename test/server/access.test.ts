import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { attempt, everyCall, prepareTargets, routeTable } from './routeTable';
import { setScene } from './scene';

const { server, group, people, crowd } = setScene();

// prettier-ignore
const outcomes = {
  //         deleted      signed out   no username  stranger     removed      non-admin    Ana
  anyone:   ['ok',        'ok',        'ok',        'ok',        'ok',        'ok',        'ok'],
  signedIn: ['bad_token', 'bad_token', 'ok',        'ok',        'ok',        'ok',        'ok'],
  named:    ['bad_token', 'bad_token', 'forbidden', 'ok',        'ok',        'ok',        'ok'],
  member:   ['bad_token', 'bad_token', 'forbidden', 'not_found', 'not_found', 'ok',        'ok'],
  viewer:   ['bad_token', 'bad_token', 'not_found', 'not_found', 'not_found', 'ok',        'ok'],
  ana:      ['bad_token', 'bad_token', 'forbidden', 'not_found', 'not_found', 'forbidden', 'ok'],
};

test('every route and event has a row', () => {
  expect(Object.keys(routeTable).sort()).toEqual([...everyCall].sort());
});

test.each(Object.entries(routeTable))(
  '%s lets in only those it should',
  async (name, [audience, makeInput]) => {
    const scene = await group();
    const { ana, ben, chatId } = scene;
    const [deleted, third] = await crowd(2);
    const [stranger, removed] = await people('Stranger', 'Removed');
    const signedOut = await ana.otherDevice();
    const newcomer = await signIn(server.url, `${randomUUID()}@example.com`);
    await ana.call(`POST /chats/${chatId}/members`, { uids: [removed.uid, deleted.uid] });
    const targets = await prepareTargets(scene, third);
    await ana.call(`DELETE /chats/${chatId}/members/${removed.uid}`);
    await deleted.call('DELETE /me');
    await signedOut.call('POST /auth/sign-out');

    const seen = [];
    for (const caller of [deleted, signedOut, newcomer, stranger, removed, ben, ana]) {
      const refusal = await attempt(caller, name, targets, makeInput?.({ ...targets, caller }));
      seen.push(refusal ? refusal.code : 'ok');
    }
    expect(seen).toEqual(outcomes[audience]);
  },
);
