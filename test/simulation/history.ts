import { setImmediate, setTimeout } from 'node:timers/promises';
import { Refusal } from '@linnet/protocol';
import * as fc from 'fast-check';
import { Offline } from '@/services/errors';
import { choose, moves } from './moves';
import { checkPromises, type Query } from './promises';
import { World, type Phone } from './world';

const SETTLING_TRIES = 8;

const step = fc.record({
  move: fc.oneof(
    ...Object.entries(moves).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  phone: fc.nat(5),
  // Half of all steps meet in the first group, where they can race.
  chat: fc.oneof(fc.constant(0), fc.nat(59)),
  other: fc.nat(2),
  roll: fc.nat(59),
  /** Whether the device finishes what it has in flight before the next step. */
  isPatient: fc.boolean(),
});
const history = fc.array(step, { minLength: 15, maxLength: 45, size: 'max' });

const historyOf = (seed: number) => fc.sample(history, { seed, numRuns: 1, unbiased: true })[0]!;
type Step = ReturnType<typeof historyOf>[number];

/** The app may be refused or offline. Any other error is a fault in it. */
function allowRefusal(error: unknown) {
  if (!(error instanceof Refusal || error instanceof Offline)) throw error;
}

async function waitUntil(isDone: () => boolean) {
  for (let polls = 0; !isDone(); polls += 1) {
    if (polls > 4000) throw new Error('A device never came to rest');
    await setTimeout(10);
  }
}

async function take(world: World, { move: name, chat, other, roll, ...step }: Step) {
  const phone = choose(world.phones, step.phone);
  await phone.wake().catch(allowRefusal);
  if (phone.status !== 'signedIn') return;

  const move = moves[name]!;
  const chatId = choose(world.chatIdsFor(phone.person), chat);
  const groupId = choose(world.groupIds, chat);
  const otherUid = choose(world.othersThan(phone.person), other);
  const turn = { world, phone, account: phone.account, chatId, groupId, otherUid, roll };
  const played = Promise.resolve(move.play(turn)).catch(allowRefusal);
  world.unfinished.add(played);

  await (move.isAwaited ? played : undefined);
  await setImmediate();
  if (step.isPatient) await waitUntil(() => phone.wire.inFlight === 0);
}

function isAtRest(phone: Phone) {
  if (phone.status !== 'signedIn') return true;
  const { link, outbox } = phone.account;
  const isSending = Object.values(outbox.store.getState()).some(({ state }) => state === 'pending');
  return link.isUp() && !isSending && phone.wire.inFlight === 0;
}

/** Ends every fault, then gives the last events time to land. */
async function settle(world: World, query: Query) {
  await Promise.all(world.unfinished);
  for (const { wire, services } of world.phones) {
    wire.heal();
    services.hasNetwork.set(true);
    services.visibility.set('foreground');
  }
  for (let tries = 1; ; tries += 1) {
    await Promise.all(world.phones.map((phone) => phone.wake()));
    await setTimeout(25 * 2 ** tries);
    await waitUntil(() => world.phones.every(isAtRest));
    try {
      return await checkPromises(world, query);
    } catch (error) {
      if (tries === SETTLING_TRIES) throw error;
    }
  }
}

/** Plays the seed's history among new people, and checks the outcome. */
export async function playHistory(seed: number, serverUrls: string[], query: Query) {
  const steps = historyOf(seed);
  const world = new World();
  try {
    await world.populate(serverUrls);
    await waitUntil(() => world.phones.every(isAtRest));
    for (const next of steps) await take(world, next);
    await settle(world, query);
    return { steps: steps.length, messages: world.phones.flatMap(({ written }) => written).length };
  } catch (error) {
    const story = steps.map(({ move, phone, chat }) => `${move}(phone ${phone}, chat ${chat})`);
    (error as Error).message += `\nSEED=${seed} COUNT=1 replays: ${story.join(', ')}`;
    throw error;
  } finally {
    await world.end();
  }
}
