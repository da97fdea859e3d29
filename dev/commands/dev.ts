import { runUntilStopped } from '@linnet/server/process/runUntilStopped';
import { readDevSettings } from '../server/devServer';
import { requireFreeWebPort, startExpo } from './expo';
import { startSampleApi, type SampleApi } from './sampleApi';

function welcome(appUrl: string, api: SampleApi, host: string): string {
  const phone =
    host === '0.0.0.0'
      ? 'scan the QR code with Expo Go. Anyone on this network can sign in as anyone.'
      : 'start with `HOST=0.0.0.0 npm run dev`, and scan the QR code with Expo Go.';
  return `
  Linnet is running. Open ${appUrl}

  Each browser tab is its own device. Sign in as a sample person, or with any email.
  On your own? Write to @${api.answerer}, who reads, types and answers.
  On a phone: ${phone}

  The API is at ${api.url}. Ctrl-C ends both.
`;
}

runUntilStopped(async () => {
  const settings = readDevSettings();
  await requireFreeWebPort(settings.WEB_PORT);
  const api = await startSampleApi(settings);
  console.log('Bundling the app, which takes a minute the first time…');
  const expo = startExpo(settings.WEB_PORT, new URL(api.url).port);
  void expo.ready.then(() => console.log(welcome(expo.url, api, settings.HOST)));

  // In a terminal it is Expo that reads Ctrl-C, so every way of ending goes through its exit.
  const ended = expo.exitCode.then(async (code) => {
    await api.close();
    process.exit(code);
  });
  return {
    close() {
      expo.stop();
      return ended;
    },
  };
});
