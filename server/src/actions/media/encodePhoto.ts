import { limits, Refusal } from '@linnet/protocol';
import sharp from 'sharp';

const LONGEST_SIDE = 2048;
const FORMATS: string[] = ['jpeg', 'png', 'webp', 'gif'];

// No picture is read twice, and the cache would keep deleted uploads open.
sharp.cache(false);

interface EncodedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

function refuseFormat(): never {
  throw new Refusal('bad_input', 'Choose a JPEG, PNG, WebP or GIF picture');
}

/** Our own encoding of a picture (its bytes or its path): upright, and with no metadata. */
export async function encodePhoto(source: Buffer | string): Promise<EncodedPhoto> {
  // The size is checked below, where the refusal can name it. Cameras' files often raise warnings.
  const picture = sharp(source, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(refuseFormat);
  if (!FORMATS.includes(format)) refuseFormat();
  if (width * height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo can have at most ${limits.photoPixels / 1e6} megapixels`,
    );
  }

  const { data, info } = await picture
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new Refusal('bad_input', 'That picture is damaged');
    });
  return { jpeg: data, width: info.width, height: info.height };
}
