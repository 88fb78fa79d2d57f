import sharp from 'sharp';
import { ApiError, invalidInput } from '../http/api-error.js';

const MAX_MEGAPIXELS = 25;
const LONGEST_SIDE = 2048;

// No other decoder gets to see a stranger's bytes. This holds for the whole process.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

function refuseUnreadable() {
  throw invalidInput('photo', 'We couldn’t read that photo. Use a JPEG, PNG or WebP image.');
}

const reencode = (path) =>
  sharp(path, { autoOrient: true })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

let lastInLine = Promise.resolve();

/** The image at `path` as an upright JPEG with no metadata. Decoding can take 100 MB, so images take turns. */
export async function cleanJpeg(path) {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      413,
      'too_large',
      `That photo is over ${MAX_MEGAPIXELS} megapixels. Use a smaller one.`,
    );
  }
  const jpeg = lastInLine.then(() => reencode(path));
  lastInLine = Promise.allSettled([jpeg]);
  return jpeg.catch(refuseUnreadable);
}
