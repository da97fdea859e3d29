import type { SignInReply } from '@linnet/protocol';
import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import { createHttp } from '@/services/http';
import type { Services } from '@/services/services';
import type { Transport } from '@/services/transport';
import { createSessionStore, type Session } from '@/stores/session';
import { openAccount, type Account } from './account';
import { CACHE_KEY } from './cache';
import { createCore } from './core';
import { createLanes } from './lanes';
import { forgetSignIn, loadSignIn, saveSignIn } from './savedSignIn';

/** The app without its screens. */
export interface Engine {
  services: Services;
  session: StoreApi<Session>;
  /** Resumes the saved sign-in, if there is one. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Resolves too if the person cancels at Google. */
  signIn(): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createEngine(services: Services, transport: Transport): Engine {
  const { secrets, photoFiles, notifier } = services;
  const http = createHttp(services, transport);
  const session = createSessionStore();
  // Opening, saving and wiping take turns, so none of them can undo a later one.
  const inTurn = createLanes().runAcrossAll;

  function signedIn(): Account | null {
    const { status, account } = session.getState();
    return status === 'signedIn' ? account : null;
  }

  async function save(account: Account): Promise<void> {
    if (account !== signedIn()) return;
    const user = account.me.getState();
    session.setState({ me: user });
    // If this fails, the sign-in lasts until the app closes.
    await saveSignIn(secrets, { ...account.credentials.tokens.getState(), user }).catch(noop);
  }

  async function enter(signIn: SignInReply): Promise<Account> {
    const account = await openAccount(createCore(services, transport, signIn), signIn.user);
    const saveInTurn = (): void => void inTurn(() => save(account));
    account.me.subscribe(saveInTurn);
    account.credentials.tokens.subscribe(saveInTurn);
    account.events.on('expired', () => void inTurn(() => leave(account)));
    session.setState({ status: 'signedIn', me: account.me.getState(), account });
    return account;
  }

  /** Returns to Sign-in. The outbox and drafts stay, for when the same person signs in again. */
  async function leave(account: Account): Promise<void> {
    if (account !== signedIn()) return;
    session.setState({ status: 'signedOut', me: null });
    account.close();
    await Promise.allSettled([
      account.storage.wipe(CACHE_KEY),
      photoFiles.discardScratch(),
      photoFiles.clearCache(),
      notifier.dismissAll(),
      forgetSignIn(secrets),
    ]);
  }

  function leaveNothing(account: Account): Promise<void> {
    return inTurn(async () => {
      await leave(account);
      await Promise.allSettled([account.storage.wipe(), photoFiles.discardAll(account.uid)]);
    });
  }

  return {
    services,
    session,
    start: () =>
      inTurn(async () => {
        const saved = await loadSignIn(secrets);
        if (saved) await enter(saved);
        else session.setState({ status: 'signedOut' });
      }),
    stop: () =>
      inTurn(() => {
        const account = signedIn();
        session.setState({ status: 'starting', me: null });
        account?.close();
      }),
    async signIn() {
      const idToken = await services.signInWithGoogle();
      if (idToken === null) return;
      const reply = await http<SignInReply>('POST', '/auth/google', { data: { idToken } });
      await inTurn(async () => {
        if (session.getState().status === 'signedOut') await save(await enter(reply));
      });
    },
    async signOut() {
      const account = signedIn();
      if (!account) return;
      // The device forgets the tokens at once, whether or not the server can be told.
      account.api.signOut().catch(noop);
      await leaveNothing(account);
    },
    async deleteAccount() {
      const account = signedIn();
      if (!account) return;
      // If the reply is lost, the sign-in's end is how the device learns that the account is gone.
      account.events.on('expired', () => void leaveNothing(account));
      await account.api.deleteAccount();
      await leaveNothing(account);
    },
  };
}
