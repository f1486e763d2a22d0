import sharp from 'sharp';
import { ProblemError } from '../../http/problem.js';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const MAX_MEGAPIXELS = 60;
const FULL_SIZE_PX = 2560;
const THUMBNAIL_SIZE_PX = 400;

// The allow-list: no other decoder ever sees an upload, not even to read its header.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});
// Each upload is read once, and cached operations would keep its deleted file open.
sharp.cache(false);

/** Reads only the header, so that a refusal does not wait behind other conversions. */
export async function assertAcceptableImage(path: string): Promise<void> {
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhoto);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ProblemError(
      'photo_too_many_pixels',
      `The image has ${width} x ${height} pixels, more than ${MAX_MEGAPIXELS} megapixels`,
      { maxMegapixels: MAX_MEGAPIXELS },
    );
  }
}

/** Encodes upright JPEG images. sharp writes no EXIF or other metadata unless asked to. */
export async function convertImage(path: string) {
  const { data: full, info } = await resizeImage(path, FULL_SIZE_PX).catch(throwInvalidPhoto);
  const { data: thumbnail } = await resizeImage(full, THUMBNAIL_SIZE_PX);
  return { images: { full, thumbnail }, width: info.width, height: info.height };
}

function resizeImage(input: string | Buffer, maxSidePx: number) {
  // Some phone cameras write JPEG files that decode with a warning; truncated files still fail.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

function throwInvalidPhoto(): never {
  throw new ProblemError('photo_invalid', 'The body is not a complete JPEG, PNG or WebP image');
}
