import sharp from 'sharp';

import { MAX_IMAGE_PIXELS } from '@tapsake/data/limits';

import { RequestError } from '../../http/RequestError.ts';

const MAX_EDGE_PIXELS = 1_600;
const THUMBNAIL_EDGE_PIXELS = 288;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

function throwDamagedImageError(cause: unknown): never {
  throw new RequestError('UNSUPPORTED_FILE', 'This image is damaged and can’t be read.', { cause });
}

/** Re-encodes an image as an upright JPEG without metadata, with a square thumbnail. */
export async function encodeImage(inputPath: string) {
  const { width, height } = await sharp(inputPath, { limitInputPixels: false })
    .metadata()
    .catch(throwDamagedImageError);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new RequestError(
      'PAYLOAD_TOO_LARGE',
      `This image is over the ${MAX_IMAGE_PIXELS / 1_000_000} megapixel limit.`,
    );
  }

  const { data: original, info } = await sharp(inputPath, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedImageError);
  const thumbnail = await sharp(original)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
    .jpeg()
    .toBuffer();
  return { original, thumbnail, width: info.width, height: info.height };
}
