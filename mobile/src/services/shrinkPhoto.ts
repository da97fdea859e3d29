import { Refusal } from '@linnet/protocol';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { palettes } from '@/theme/colors';
import type { LocalPhoto } from './services';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.85;

/** Turns any picture that the device can decode, HEIC included, into a JPEG fit to upload. */
export async function shrinkPhoto({ uri, width, height }: LocalPhoto): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // A browser would paint transparent parts black.
  if (Platform.OS === 'web')
    context.extent({ width, height, backgroundColor: palettes.light.page });
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync().catch(refuseAsNoPicture);
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

export function refuseAsNoPicture(): never {
  throw new Refusal('bad_input', "That file isn't a picture Linnet can open");
}
