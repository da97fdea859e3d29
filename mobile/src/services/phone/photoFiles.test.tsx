import { File } from 'expo-file-system';
import { photoFiles } from './photoFiles';
import { scratchFile } from './scratchFiles';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function pickedPhoto(content: string) {
  const file = scratchFile('picked.jpg');
  file.write(content);
  return { uri: file.uri, width: 40, height: 30 };
}

async function keep(uid: string, content: string) {
  const photo = await photoFiles.keep(uid, pickedPhoto(content));
  return { photo, file: new File(await photoFiles.viewableUri(photo)) };
}

test("the outbox's copy of a photo outlasts the scratch files, until it is discarded", async () => {
  const { photo, file } = await keep('ana', 'pixels');
  await photoFiles.discardScratch();
  expect(scratchFile('picked.jpg').exists).toBe(false);
  expect(await file.text()).toBe('pixels');

  await photoFiles.discard(photo);
  expect(file.exists).toBe(false);
});

test("wiping one person's photos leaves another's", async () => {
  const anas = await keep('ana', 'hers');
  const bens = await keep('ben', 'his');
  await photoFiles.discardAll('ana');
  expect([anas.file.exists, bens.file.exists]).toEqual([false, true]);
});
