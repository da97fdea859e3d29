import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@linnet/protocol';
import { noop } from 'es-toolkit';
import type { Context } from '../context';
import { metrics } from '../metrics';
import type { Spend } from '../middleware/rateLimits';
import { toRefusal, unavailable } from '../refusals';
import { events } from './events';
import type { DeviceSocket } from './types';

interface Dispatcher {
  attend(socket: DeviceSocket): void;
  /** Refuses events from now on, and resolves once those in hand are answered. */
  drain(): Promise<void>;
}

/** Hands each event to its handler, and acks with the result or a refusal. Never throws. */
export function createDispatcher({ db, log }: Context, spend: Spend): Dispatcher {
  const routes = new Map(
    Object.entries(events).map(([name, { allowance, createHandler }]) => [
      name,
      { allowance, handle: createHandler(db) },
    ]),
  );
  const unknownEvent = { allowance: 'signals', handle: refuseUnknownEvent } as const;
  let inHand = 0;
  let draining = false;

  return {
    attend(socket) {
      const { uid } = socket.data;
      // The limiter takes a varying time to answer, so events take turns at it to keep their order.
      let turn: Promise<unknown> = Promise.resolve();

      function accept(name: string, payload: unknown): Promise<object | undefined> {
        if (draining) return Promise.reject(unavailable());
        const { allowance, handle } = routes.get(name) ?? unknownEvent;
        const spendOne = (): Promise<unknown> => spend(allowance, uid);
        turn = turn.then(spendOne, spendOne);
        return turn.then(() => handle(uid, payload));
      }

      socket.onAny((name: string, ...args: unknown[]) => {
        const ack = args.at(-1);
        const stopTimer = name === 'message:send' ? metrics.sendSeconds.startTimer() : noop;
        function answer(reply: object = {}): void {
          if (typeof ack === 'function') (ack as (reply: object) => void)(reply);
          stopTimer();
          inHand--;
        }
        inHand++;
        accept(name, args[0]).then(answer, (error: unknown) => answer(toRefusal(error, log).body));
      });
    },

    async drain() {
      draining = true;
      while (inHand > 0) await sleep(10);
    },
  };
}

function refuseUnknownEvent(): never {
  throw new Refusal('not_found', 'There is no such event');
}
