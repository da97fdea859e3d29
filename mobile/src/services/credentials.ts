import type { Tokens } from '@linnet/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRefusal } from './errors';
import type { Http } from './http';

/** One sign-in's tokens, shared by requests and the socket. */
export interface Credentials {
  tokens: StoreApi<Tokens>;
  /** Replaces a token that the server refused. However many ask, there is one refresh. */
  renew(refusedToken: string): Promise<void>;
  /** Makes a call with the token, and once more with a new one if that is refused. */
  withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result>;
}

export function createCredentials(http: Http, first: Tokens, onExpired: () => void): Credentials {
  const tokens = createStore(() => first);
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    const { refreshToken } = tokens.getState();
    try {
      tokens.setState(await http<Tokens>('POST', '/auth/refresh', { data: { refreshToken } }));
    } catch (error) {
      if (isRefusal(error, 'bad_token')) onExpired();
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  async function renew(refusedToken: string): Promise<void> {
    if (refusedToken === tokens.getState().token) await (refreshing ??= refresh());
  }

  async function withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result> {
    const { token } = tokens.getState();
    try {
      return await call(token);
    } catch (error) {
      if (!isRefusal(error, 'bad_token')) throw error;
      await renew(token);
      return call(tokens.getState().token);
    }
  }

  return { tokens, renew, withToken };
}
