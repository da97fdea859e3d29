import { Refusal, type RefusalCode } from '@linnet/protocol';
import { onTestFinished, vi } from 'vitest';
import { Device } from '../../fakes/device';
import { FakeServer } from '../../fakes/fakeServer';
import { asMe, aUser } from '../../fakes/samples';

export const pass = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

export const refuse =
  (code: RefusalCode, sentence = 'No') =>
  () =>
    Promise.reject(new Refusal(code, sentence));

/** Works out the usual answer at once, and lets it arrive late. */
export const slowly = (milliseconds: number) => (usual: () => unknown) => {
  const answer = usual();
  return new Promise((resolve) => setTimeout(resolve, milliseconds, answer));
};

/** On fake timers: Ana's phone, signed in and connected, with her chat with Ben. */
export async function anaAndBen() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const ben = aUser('ben');
  const server = new FakeServer(asMe(aUser('ana')));
  const chatId = server.addChat(ben);
  const phone = new Device(server);
  await phone.engine.start();
  await phone.engine.signIn();
  await pass();
  const benSays = (text: string) => server.post({ chatId, senderId: ben.uid, text });
  const stored = () => server.messages.map(({ text }) => text);
  return { server, phone, ben, chatId, benSays, stored };
}
