import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { keychain, launchApp, moveAppTo, onlinePerson, press } from '../../test/native/phone';
import { LegalLinks } from './components/ui/LegalLinks';
import { createPushGateway } from './services/pushGateway';

// A part of the Sign-in screen, for one test to break.
jest.mock('./components/ui/LegalLinks', () => ({
  LegalLinks: jest.fn(jest.requireActual('./components/ui/LegalLinks').LegalLinks),
}));

/** Ben has written to Ana, whose only device is the phone under test. */
async function anaAndBen() {
  const [ana, ben] = await Promise.all([onlinePerson('Ana Lima'), onlinePerson('Ben Okoye')]);
  ana.socket.disconnect();
  const chatId = ben.chatWith(ana);
  await ben.send(chatId, 'hi');
  const anaIs = (online: boolean) =>
    waitFor(async () => expect(await ben.call(`GET /users/${ana.uid}`)).toMatchObject({ online }));
  await anaIs(false);
  return { ana, ben, chatId, anaIs };
}

test('12. with photo access refused, Change Photo offers Settings and the old photo stays', async () => {
  const askForPhotos = jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync);
  askForPhotos.mockResolvedValue({ granted: false } as never);
  const ana = await onlinePerson('Ana Lima');
  await launchApp({ person: ana, link: '/profile' });
  await screen.findByRole('button', { name: 'Change Photo' });
  expect(askForPhotos).not.toHaveBeenCalled();

  await press('Change Photo');
  expect(await screen.findByText('Allow photo access in Settings')).toBeOnTheScreen();
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect((await ana.call('GET /me')).photoUrl).toMatch(ana.me.photoUrl!);
});

test('tokens are kept in the secure store alone, and outlast a restart', async () => {
  const { ana } = await anaAndBen();
  const app = await launchApp({ signInWithGoogle: async () => `test:${ana.me.email}` });
  await press('Continue with Google');
  await screen.findByText('Ben Okoye');
  await moveAppTo('background');
  app.unmount();

  await launchApp();
  expect(await screen.findByText('Ben Okoye')).toBeOnTheScreen();
  const { token, refreshToken } = JSON.parse([...keychain.values()].join());
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).toContain('Ben Okoye');
  expect(plain).not.toContain(token);
  expect(plain).not.toContain(refreshToken);
});

test('a reinstall starts at Sign-in, though the Keychain outlives it', async () => {
  const app = await launchApp({ person: (await anaAndBen()).ana });
  await screen.findByText('Ben Okoye');
  app.unmount();

  await AsyncStorage.clear();
  await launchApp();
  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('the app disconnects in the background, and catches up on its return', async () => {
  const { ana, ben, chatId, anaIs } = await anaAndBen();
  await launchApp({ person: ana });
  await anaIs(true);

  await moveAppTo('background');
  await anaIs(false);
  await ben.send(chatId, 'while you were away');

  await moveAppTo('active');
  expect(await screen.findByText('while you were away')).toBeOnTheScreen();
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(2));
});

test('losing the network shows the banner, with no call to Google to check on it', async () => {
  const { ana, anaIs } = await anaAndBen();
  await launchApp({ person: ana });
  await anaIs(true);

  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  act(() => report({ isConnected: false } as never));
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test('a phone registers with the server under one id for as long as it is installed', async () => {
  const person = await onlinePerson('Ana Lima');
  const accepted = jest.fn();
  for (const launches of [1, 2]) {
    const app = await launchApp({
      person,
      createPushGateway: (putDevice) =>
        createPushGateway((device) => putDevice(device).then(() => accepted(device))),
    });
    await waitFor(() => expect(accepted).toHaveBeenCalledTimes(launches));
    app.unmount();
  }
  const [first, second] = accepted.mock.calls.flat();
  expect(first).toEqual({ token: expect.any(String), platform: Platform.OS });
  expect(second).toEqual(first);
});

test('notifications are asked for once, after the first chat opens, and chats work without', async () => {
  const { ana, ben, chatId } = await anaAndBen();
  const app = await launchApp({ person: ana });
  await screen.findByText('Ben Okoye');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press(/^Ben Okoye/);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  app.unmount();

  await launchApp({ person: ana, link: `/c/${chatId}` });
  await ben.send(chatId, 'still there?');
  expect(await screen.findByLabelText(/: still there\?/)).toBeOnTheScreen();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a render error shows a screen whose "Try again" brings the app back', async () => {
  await jest.mocked(LegalLinks).withImplementation(
    () => {
      throw new Error('A fault in a screen');
    },
    async () => {
      await launchApp();
      await screen.findByText('Something went wrong');
    },
  );
  // React reports the error that it caught.
  jest.mocked(console.error).mockClear();

  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
