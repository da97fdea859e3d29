import { FakeServer } from '@linnet/test/fakes/fakeServer';
import { fakeServices } from '@linnet/test/fakes/fakeServices';
import { asMe, aUser } from '@linnet/test/fakes/samples';
import { act, render } from '@testing-library/react-native';
import { saveSignIn } from '@/sync/savedSignIn';
import { EngineProvider } from './EngineProvider';
import { useAccount } from './useAccount';
import { useChatList } from './useChatList';
import { useConversation } from './useConversation';
import { useDraft } from './useDraft';
import { useStage } from './useStage';
import { useTickState } from './useTickState';
import { useTypists } from './useTypists';

let mockServer;
jest.mock('@/services/transport', () => ({
  get internet() {
    return mockServer;
  },
}));
jest.useFakeTimers();

const after = async (action = () => {}, milliseconds = 10) => {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
};

function Probe({ name, useValue, onRender }) {
  onRender(name, useValue());
  return null;
}

function SignedIn({ children }) {
  return useStage() === 'chatting' && children;
}

/** Ana's app, on a chat with 60 messages of her own. `show` mounts one component per hook. */
async function startApp() {
  const ben = aUser('ben');
  mockServer = new FakeServer(asMe(aUser('ana')));
  const chatId = mockServer.addChat(ben);
  const sent = Array.from({ length: 60 }, () =>
    mockServer.post({ chatId, senderId: mockServer.me.uid }),
  );
  const services = fakeServices('https://linnet.invalid', 'unused');
  await saveSignIn(services.secrets, {
    token: 'old',
    refreshToken: 'refresh',
    user: mockServer.me,
  });

  const values = {};
  const rendered = new Set();
  const onRender = (name, value) => rendered.add(name) && (values[name] = value);
  const app = (hooks) => (
    <EngineProvider services={services}>
      <SignedIn>
        {Object.entries(hooks).map(([name, useValue]) => (
          <Probe key={name} {...{ name, useValue, onRender }} />
        ))}
      </SignedIn>
    </EngineProvider>
  );
  const { rerender } = render(app({}));
  await after();
  const show = (hooks) => after(() => rerender(app(hooks)));
  return { ben, chatId, newest: sent.at(-1), services, values, rendered, show };
}

test('a tick, a key press and a typing event each render only what shows them', async () => {
  const { ben, chatId, newest, values, rendered, show } = await startApp();
  await show({
    account: useAccount,
    list: useChatList,
    conversation: useConversation.bind(null, chatId),
    tick: useTickState.bind(null, newest),
    draft: useDraft.bind(null, chatId),
    typists: useTypists.bind(null, chatId),
  });
  async function renderedBy(action) {
    rendered.clear();
    await after(action);
    return [...rendered];
  }

  const receipts = [{ uid: ben.uid, deliveredUpTo: newest.serverAt, readUpTo: 0, joinedAt: 1 }];
  const hear = (name, payload) => () => mockServer.socket.push(name, { chatId, ...payload });
  expect(await renderedBy(hear('receipt:update', { receipts }))).toEqual(['tick']);
  expect(await renderedBy(hear('typing', { uid: ben.uid, expiresAt: 1 }))).toEqual(['typists']);
  expect(await renderedBy(() => values.account.drafts.set(chatId, 'H'))).toEqual(['draft']);
});

test('pages that could not load offline load by themselves when the link is back', async () => {
  const { chatId, services, values, show } = await startApp();
  const setNetwork = (isOn) => after(() => services.hasNetwork.set(isOn), 1000);
  await setNetwork(false);
  await show({ conversation: useConversation.bind(null, chatId) });
  expect(values.conversation).toMatchObject({ status: 'ready', error: { name: 'Offline' } });
  expect(values.conversation.messages).toHaveLength(1);
  await setNetwork(true);
  expect(values.conversation.messages).toHaveLength(50);

  await setNetwork(false);
  await after(() => values.conversation.loadOlder());
  await setNetwork(true);
  expect(values.conversation).toMatchObject({ error: null, hasOlder: false });
  expect(values.conversation.messages).toHaveLength(60);
});
