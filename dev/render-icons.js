// Draws every launcher, launch-screen and notification image of the two phone projects: node dev/render-icons.js
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MOBILE = path.resolve(import.meta.dirname, '../mobile');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/BeehiveSeats/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const YELLOW = '#FFCC00';

// Both shapes are centered on the origin, and the hexagon is 100 tall.
const HEXAGON = `M-6.9-48Q0-52 6.9-48L38.1-30Q45-26 45-18V18Q45 26 38.1 30L6.9 48Q0 52-6.9 48
  L-38.1 30Q-45 26-45 18V-18Q-45-26-38.1-30Z`;
const SEAT = `M-14-18a7 7 0 0 1 7-7H7a7 7 0 0 1 7 7V2a2 2 0 0 1-2 2H-12a2 2 0 0 1-2-2Z
  M-26-2a3 3 0 0 1 3-3h2a3 3 0 0 1 3 3v3a3 3 0 0 1-3 3h-2a3 3 0 0 1-3-3Z
  M18-2a3 3 0 0 1 3-3h2a3 3 0 0 1 3 3v3a3 3 0 0 1-3 3h-2a3 3 0 0 1-3-3Z
  M-20 11a3 3 0 0 1 3-3H17a3 3 0 0 1 3 3V22a3.5 3.5 0 0 1-7 0V17H-13V22a3.5 3.5 0 0 1-7 0Z`;

const MARK = `<path d="${HEXAGON}" fill="${YELLOW}"/><path d="${SEAT}"/>`;
// Android tints notification and themed icons by their transparency alone, so there the seat is a hole.
const stencil = (fill) => `<path d="${HEXAGON} ${SEAT}" fill="${fill}" fill-rule="evenodd"/>`;

/** `share` is how much of the picture's height the hexagon takes. */
function draw(shapes, pixels, share) {
  const side = 100 / share;
  const viewBox = `${-side / 2} ${-side / 2} ${side} ${side}`;
  const size = `width="${pixels}" height="${pixels}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${shapes}</svg>`),
  );
}

async function save(name, image) {
  const file = path.join(MOBILE, name);
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

// The App Store refuses an icon with an alpha channel.
await save(`${IOS}/AppIcon.appiconset/icon.png`, draw(MARK, 1024, 0.76).flatten({ background: 'black' }));
for (const scale of [2, 3]) {
  await save(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, draw(MARK, 128 * scale, 1));
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, draw(MARK, 48 * scale, 0.92));
  await save(
    `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
    draw(stencil(YELLOW), 108 * scale, 0.5),
  );
  await save(`${ANDROID}/drawable-${density}/ic_notification.png`, draw(stencil('white'), 24 * scale, 0.92));
  await save(`${ANDROID}/drawable-${density}/launch_mark.png`, draw(MARK, 288 * scale, 128 / 288));
}
