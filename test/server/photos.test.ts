import { readdir } from 'node:fs/promises';
import { limits } from '@linnet/protocol';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photoForm, request } from '../support/client';
import { jpeg, picture } from '../support/pictures';
import { startTestServer } from '../support/server';
import { setScene } from './scene';

const { server, people, pair } = setScene();
const statusFor = async (client, url) =>
  (await request(server.url, `GET ${url}`, undefined, client?.token)).status;

test('a sideways photo with a position is stored upright, with no metadata', async () => {
  const { ana, ben, chatId } = await pair();
  const taken = await picture(60, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(taken).metadata()).exif).toBeDefined();

  const { photoUrl } = await ana.send(chatId, '', { photoUrl: await ana.upload(taken) });
  const { width, height, exif, orientation } = await sharp(
    await ben.call(`GET ${photoUrl}`),
  ).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 60 });
  expect(await ben.hear('message:new')).toMatchObject({ photoWidth: 40, photoHeight: 60 });
});

test.each(['png', 'webp', 'gif'])('a %s becomes a JPEG', async (format) => {
  const [ana] = await people('Ana');
  const url = await ana.upload(await picture().toFormat(format).toBuffer());
  expect((await sharp(await ana.call(`GET ${url}`)).metadata()).format).toBe('jpeg');
});

test.each([
  ['a text file', () => Buffer.from('hello'), 'Choose a JPEG'],
  ['an empty file', () => Buffer.alloc(0), 'Choose a JPEG'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'Choose a JPEG',
  ],
  ['a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'Choose a JPEG'],
  ['half a JPEG', async () => (await jpeg(900, 900)).subarray(0, 2000), 'damaged'],
  ['a file over 15 MB', () => Buffer.alloc(limits.photoBytes + 1), 'at most 15 MB'],
  ['over 100 megapixels', () => jpeg(10_001, 10_000), 'at most 100 megapixels'],
])('%s is refused with its reason, and nothing is stored', async (_kind, makeFile, reason) => {
  const [ana] = await people('Ana');
  const before = await readdir(server.storage.mediaDir);
  await expect(ana.upload(await makeFile())).rejects.toThrow(reason);
  expect(await readdir(server.storage.mediaDir)).toEqual(before);
});

test('an upload with other fields is refused before they are parsed', async () => {
  const [ana] = await people('Ana');
  const form = photoForm(await jpeg());
  form.append('a[4294967294]', '');
  form.append('a[x]', '');
  await expect(ana.call('POST /media', form)).rejects.toThrow('Send one photo');
});

test('an upload is private until used, and then only as public as its use', async () => {
  const { ana, ben, chatId } = await pair();
  const [stranger] = await people('Sam');
  const statuses = (url) =>
    Promise.all([ana, ben, stranger, null].map((client) => statusFor(client, url)));
  const [sent, portrait] = [await ana.upload(await jpeg()), await ana.upload(await jpeg())];
  expect(await statuses(sent)).toEqual([200, 404, 404, 401]);

  await ana.send(chatId, '', { photoUrl: sent });
  await ana.call('PUT /me', { photoUrl: portrait });
  expect(await statuses(sent)).toEqual([200, 200, 404, 401]);
  expect(await statuses(portrait)).toEqual([200, 200, 200, 200]);
  expect((await ben.request(`GET ${sent}`)).headers.get('cache-control')).toBe('no-store');
});

test('an upload is used once, by its uploader, though its message can be repeated', async () => {
  const { ana, ben, chatId } = await pair();
  const photoUrl = await ana.upload(await jpeg());
  await expect(ben.send(chatId, '', { photoUrl })).rejects.toMatchObject({ code: 'bad_input' });

  const { id, serverAt } = await ana.send(chatId, '', { photoUrl });
  expect(await ana.send(chatId, '', { id, photoUrl })).toMatchObject({ serverAt });
  await expect(ana.call('PUT /me', { photoUrl })).rejects.toMatchObject({ code: 'bad_input' });
  expect((await ana.call('GET /me')).photoUrl).toBe(ana.me.photoUrl);
});

test('an unchanged photo stays, and a replaced one goes at once', async () => {
  const [ana] = await people('Ana');
  const { photoUrl } = ana.me;
  await ana.call('PUT /me', { photoUrl });
  expect(await statusFor(null, photoUrl)).toBe(200);
  await ana.call('PUT /me', { photoUrl: await ana.upload(await jpeg()) });
  expect(await server.storage.search([photoUrl])).toEqual([]);
});

test('an upload that is unused after a day is swept away', async () => {
  const [ana] = await people('Ana');
  const old = await ana.upload(await jpeg());
  await server.storage.query('update photos set uploaded_at = uploaded_at - 25 * 3600 * 1000');
  const fresh = await ana.upload(await jpeg());

  await (await startTestServer({ storage: server.storage })).close();
  expect(await server.storage.search([old])).toEqual([]);
  expect([await statusFor(ana, fresh), await statusFor(ana, ana.me.photoUrl)]).toEqual([200, 200]);
});
