// A program of its own: `node reencode.js <path>` writes that image to stdout as an upright JPEG with no metadata.
import sharp from 'sharp';
import { EXIT, LONGEST_SIDE, MAX_MEGAPIXELS } from './image-rules.js';

// No other decoder gets to see a stranger's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

try {
  const image = sharp(process.argv[2], { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) process.exit(EXIT.tooManyPixels);

  const jpeg = await image
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  process.stdout.write(jpeg);
} catch {
  process.exit(EXIT.unreadable);
}
