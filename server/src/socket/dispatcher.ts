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

      async function answer(name: string, payload: unknown): Promise<object> {
        if (draining) throw unavailable();
        const { allowance, handle } = routes.get(name) ?? unknownEvent;
        const allowed = turn.then(() => spend(allowance, uid));
        turn = allowed.catch(noop);
        await allowed;
        return (await handle(uid, payload)) ?? {};
      }

      socket.onAny((name: string, ...args: unknown[]) => {
        const ack = args.at(-1);
        const stopTimer = name === 'message:send' ? metrics.sendSeconds.startTimer() : noop;
        inHand++;
        void answer(name, args[0])
          .catch((error: unknown) => toRefusal(error, log).body)
          .then((reply) => {
            if (typeof ack === 'function') (ack as (reply: object) => void)(reply);
            stopTimer();
            inHand--;
          });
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
