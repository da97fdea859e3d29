import type { Page } from '@playwright/test';

const GOOGLE = 'https://accounts.google.com/**';

export function interceptGoogle(page: Page) {
  return page
    .context()
    .route(GOOGLE, (route) => route.fulfill({ contentType: 'text/html', body: 'Not Google' }));
}

export async function openGoogle(page: Page) {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  const popup = await opening;
  await popup.waitForURL(GOOGLE);
  return { popup, address: new URL(popup.url()) };
}

/** Sends the popup back as Google would, with the ID token in the fragment. */
export async function signInThroughPopup(page: Page, idToken: string) {
  await interceptGoogle(page);
  const { popup, address } = await openGoogle(page);
  const answer = new URLSearchParams({
    state: address.searchParams.get('state')!,
    id_token: idToken,
  });
  const closing = popup.waitForEvent('close');
  await popup.evaluate(
    (url) => void setTimeout(() => location.assign(url)),
    `${address.searchParams.get('redirect_uri')}#${answer}`,
  );
  await closing;
}

/** Console errors, breaches of the Content-Security-Policy, and requests to any other host. */
export async function recordFaults(page: Page, serverUrl: string) {
  const faults: string[] = [];
  page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && origin !== serverUrl) faults.push(request.url());
  });
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      console.error(`${violatedDirective} blocked ${blockedURI}`),
    ),
  );
  return faults;
}
