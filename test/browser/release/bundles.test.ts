import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { inRepository } from '../support/fixtures';

/** What each stand-in leaves in a bundle, even a minified one. */
const traces = {
  'test tokens': /["'`]test:/,
  'the account chooser': /Choose an account/,
  'the sample people': /maya\.okafor/,
  'the fake PushGateway': /fakePush/,
  'the device switches': /Refuse photo access/,
  'the dev API address': /dev\/serverUrl/,
};

function standInsIn(folder: string) {
  const root = inRepository(folder);
  const code = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join('\n');
  expect(code.includes('message:send'), `${folder} holds a build of Linnet`).toBe(true);
  return Object.entries(traces).flatMap(([name, trace]) => (trace.test(code) ? name : []));
}

test('the search for stand-ins finds every one in the dev build', () => {
  expect(standInsIn('dev/dist')).toEqual(Object.keys(traces));
});

for (const [name, folder] of Object.entries({
  server: 'server/dist',
  web: 'mobile/dist',
  iOS: 'mobile/.expo/dist/_expo/static/js/ios',
  Android: 'mobile/.expo/dist/_expo/static/js/android',
})) {
  test(`the production ${name} bundle holds no stand-in`, () => {
    expect(standInsIn(folder)).toEqual([]);
  });
}
