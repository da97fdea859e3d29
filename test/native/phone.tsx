import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { createPushGateway } from '@/services/pushGateway';
import type { Services } from '@/services/services';
import { saveSignIn } from '@/sync/savedSignIn';
import { signUp, type Client } from '../support/client';

export const serverUrl = process.env.TEST_SERVER_URL!;
export const keychain: Map<string, string> = jest.requireMock('expo-secure-store').keychain;

const connected: Client[] = [];
const consoleErrors = jest.spyOn(console, 'error').mockImplementation();

beforeEach(async () => {
  // A real server updates the screen when it likes, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();
});

afterEach(() => expect(consoleErrors).not.toHaveBeenCalled());

afterAll(() => connected.forEach(({ socket }) => socket.disconnect()));

/** Someone new, online on a device that is not the phone under test. */
export async function onlinePerson(name: string) {
  const person = await (await signUp(serverUrl, name)).connect();
  connected.push(person);
  return person;
}

interface Launch extends Partial<Services> {
  /** Who is already signed in. */
  person?: Client;
  /** The path of the link that opens the app. */
  link?: string;
}

/** The whole app on a phone's real services, over mocked native modules and the real server. */
export async function launchApp({ person, link = '', ...standIns }: Launch = {}) {
  const services: Services = {
    ...createDeviceServices(),
    serverUrl,
    createPushGateway,
    signInWithGoogle: async () => null,
    ...standIns,
  };
  if (person) {
    const { token, refreshToken, me } = await person.otherDevice();
    await saveSignIn(services.secrets, { token, refreshToken, user: me });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `linnet:/${link}` : null);
  return render(<App services={services} />);
}

export function moveAppTo(state: AppStateStatus) {
  return act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  });
}

export async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
