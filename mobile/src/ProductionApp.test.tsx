import { render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { press, serverUrl } from '../../test/native/phone';
import { ProductionApp } from './ProductionApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const googleClient = { clientId: 'this-client', redirectUri: 'chat.linnet.app:/oauthredirect' };

function launchBuild(settings: object) {
  Constants.expoConfig!.extra = { [Platform.OS]: settings };
  render(<ProductionApp />);
}

test('a release opens Google with the client that it was built for', async () => {
  const sheet = jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);
  launchBuild({ serverUrl, googleClient });
  await press('Continue with Google');
  await waitFor(() => expect(sheet.mock.lastCall?.[0]).toContain('client_id=this-client'));
});

test.each([
  [
    'a server without https',
    { serverUrl: 'http://linnet.invalid', googleClient },
    /only over https/,
  ],
  ['no Google client', { serverUrl }, /GOOGLE_(IOS|ANDROID)_CLIENT_ID/],
])('a release built with %s says so, and does not start', async (_, settings, reason) => {
  launchBuild(settings);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('Continue with Google')).toBeNull();
});
