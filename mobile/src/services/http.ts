import { timing } from '@linnet/protocol';
import { create, isAxiosError, type AxiosRequestConfig, type Method } from 'axios';
import { noAnswer, Offline, refusalIn } from './errors';
import type { Services } from './services';
import type { Transport } from './transport';

/** Resolves to the reply's body. Rejects with a `Refusal` or `Offline`, and nothing else. */
export type Http = <Reply = void>(
  method: Method,
  url: string,
  config?: AxiosRequestConfig,
) => Promise<Reply>;

export function createHttp({ serverUrl, hasNetwork }: Services, transport: Transport): Http {
  const client = create({
    baseURL: serverUrl,
    timeout: timing.requestTimeout,
    adapter: transport.httpAdapter,
  });

  return async <Reply>(method: Method, url: string, config?: AxiosRequestConfig) => {
    if (!hasNetwork.current()) throw new Offline();
    try {
      return (await client.request<Reply>({ ...config, method, url })).data;
    } catch (error) {
      const refusal = isAxiosError(error) ? refusalIn(error.response?.data) : undefined;
      throw refusal ?? (hasNetwork.current() ? noAnswer() : new Offline());
    }
  };
}
