import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const jpeg = { uri: 'file:///cache/shrunk.jpg', width: 1200, height: 1600 };
const saveAsync = jest.fn(async () => jpeg);
const context = { resize: jest.fn(), renderAsync: jest.fn(async () => ({ saveAsync })) };

function personPicks(...assets: object[]) {
  const result = assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted: true } as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
});

test("an iPhone's HEIC is shrunk and converted to JPEG", async () => {
  personPicks({ uri: 'file:///IMG_0001.HEIC', width: 3024, height: 4032 });
  expect(await photoLibrary.pick()).toEqual(jpeg);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///IMG_0001.HEIC');
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a small picture is converted but not enlarged', async () => {
  personPicks({ uri: 'file:///sticker.png', width: 300, height: 200 });
  expect(await photoLibrary.pick()).toEqual(jpeg);
  expect(context.resize).not.toHaveBeenCalled();
});

test('closing the picker is a cancel', async () => {
  personPicks();
  expect(await photoLibrary.pick()).toBe('cancelled');
});

test('a file that cannot be decoded is refused with a reason', async () => {
  personPicks({ uri: 'file:///broken.jpg', width: 0, height: 0 });
  context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
  await expect(photoLibrary.pick()).rejects.toThrow("That file isn't a picture");
});
