import { refusalSchema } from '@linnet/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attempt, prepareTargets, routeTable } from './routeTable';
import { caughtUp, setScene } from './scene';

const { server, group, people, crowd } = setScene();

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    'ab\uD800',
    '\u202Eabc',
    '%_\\',
    "'; drop table users; --",
    '<script>',
    '{"a"}',
    '9'.repeat(30),
    '-1',
    'x'.repeat(5000),
    'É'.repeat(40),
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue(),
  fc.constantFrom(
    undefined,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 63,
    1e308,
    [],
    {},
    { length: 1e9 },
    JSON.parse('{"__proto__":{"a":1}}'),
    JSON.parse('['.repeat(500) + ']'.repeat(500)),
  ),
);
const ownFault = refusalSchema.strict().refine(({ code }) => code !== 'unavailable');

test.each(Object.entries(routeTable))(
  '%s answers odd input in the contract’s shape, and never fails',
  async (name, [, makeInput]) => {
    const scene = await group();
    const targets = await prepareTargets(scene, (await crowd(1))[0]);
    const good = () => makeInput?.({ ...targets, caller: scene.ana }) ?? {};
    const withOneField = (object, values) =>
      fc
        .tuple(fc.constantFrom('extra', ...Object.keys(object)), values)
        .map(([field, value]) => ({ [field]: value }));

    const isQuery = name.startsWith('GET');
    const spoiledField = withOneField(good(), isQuery ? oddText : oddValue).map((field) => [
      targets,
      { ...good(), ...field },
    ]);
    const spoiledWhole = (isQuery ? oddText : oddValue).map((input) => [targets, input]);
    const spoiledPath = withOneField(
      targets,
      oddText.map((text) => text.toWellFormed()),
    ).map((field) => [{ ...targets, ...field }, good()]);

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(spoiledField, spoiledField, spoiledWhole, spoiledPath),
        async ([aim, input]) => {
          const refusal = await attempt(scene.ana, name, aim, input);
          expect(ownFault.optional().safeParse(refusal).error).toBeUndefined();
        },
      ),
      { seed: 5, numRuns: makeInput ? 120 : 30 },
    );
  },
);

test.each([
  ['broken JSON', 'PUT /me', 'application/json', '{"bio":', 400],
  [
    'very deep JSON',
    'PUT /me',
    'application/json',
    `{"bio":${'['.repeat(40_000)}${']'.repeat(40_000)}}`,
    400,
  ],
  ['an unknown charset', 'PUT /me', 'application/json; charset=nope', '{}', 400],
  ['a form in place of JSON', 'PUT /me', 'application/x-www-form-urlencoded', 'bio=x', 400],
  [
    'a body over 100 kB',
    'PUT /me',
    'application/json',
    JSON.stringify({ bio: 'x'.repeat(100_000) }),
    413,
  ],
  ['a broken upload', 'POST /media', 'multipart/form-data; boundary=x', '--x\r\nnonsense', 400],
  ['a broken address', 'GET /chats/%E0%A4%A', undefined, undefined, 400],
  [
    'a path out of the media folder',
    'GET /media/..%2F..%2Fpackage.json',
    undefined,
    undefined,
    404,
  ],
  ['an unknown path', 'GET /nothing', undefined, undefined, 404],
])('%s is refused', async (_kind, route, type, body, status) => {
  const [ana] = await crowd(1);
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${ana.token}`, ...(type && { 'content-type': type }) },
  });
  expect(response.status).toBe(status);
  expect(ownFault.safeParse(await response.json()).success).toBe(true);
});

test('events with no ack, no payload, bytes or an unknown name leave the socket working', async () => {
  const [ana] = await people('Ana');
  for (const name of ['message:send', 'receipt', 'typing', 'error', '__proto__']) {
    ana.socket.emit(name).emit(name, null, 'not a function').emit(name, Buffer.from('bytes'));
  }
  expect(await ana.emit('nonsense', {})).toMatchObject({ code: 'not_found' });
  await caughtUp(ana);
});

test('names that look like HTML or SQL stay text', async () => {
  const { ana, ben, chatId } = await group();
  const text = `<img src=x>'); drop table users; --`;
  await ana.call('PUT /me', { displayName: text, bio: text });
  await ana.call(`PATCH /chats/${chatId}`, { title: text });
  expect(await ben.call(`GET /users/${ana.uid}`)).toMatchObject({ displayName: text, bio: text });
  expect(await ben.chat(chatId)).toMatchObject({
    title: text,
    lastMessage: { event: { title: text } },
  });
});
