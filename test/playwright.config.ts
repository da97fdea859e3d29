import { defineConfig } from '@playwright/test';
import { findChromium } from './browser/support/chromium';

export default defineConfig({
  testDir: 'browser',
  projects: [
    { name: 'app', testIgnore: 'release/**' },
    { name: 'release', testMatch: 'release/*.test.ts' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server and several people's pages, and the spec's deadlines must still hold.
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    locale: 'en-US',
    // Compressing the app's bundle anew for every device would only cost time.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Chromium would render its hidden address bar for each device: a second of CPU apiece.
        // This replaces Playwright's own list, so the last three, which it relies on, are repeated.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync',
        // No page can reach past this machine, even if a test forgets to intercept a request.
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
    screenshot: 'only-on-failure',
  },
});
