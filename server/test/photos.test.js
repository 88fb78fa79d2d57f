import { DAY, SECOND } from '@beehive-seats/core/time';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { blankImage, photoForm, uploadPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const TEN_MEGABYTES = 10 * 1024 * 1024;

let server;
let fan;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  fan = await server.signUp();
});
afterAll(() => server.close());

const upload = (bytes) => fan.post('/api/photos', photoForm(bytes));
const storedCopyOf = async (image) => fan.ok.get((await upload(await image.toBuffer())).body.url);

test.each(['jpeg', 'png', 'webp'])('a %s is kept as a JPEG of at most 2048 pixels a side', async (format) => {
  const jpeg = await storedCopyOf(blankImage(4096, 100).toFormat(format));
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 50 });
});

test('a photo is turned upright and loses its metadata', async () => {
  const sideways = blankImage(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Test Fan' } })
    .jpeg();
  expect((await sideways.toBuffer()).includes('Test Fan')).toBe(true);
  const { width, height, exif, icc } = await sharp(await storedCopyOf(sideways)).metadata();
  expect({ width, height, exif, icc }).toEqual({ width: 20, height: 40 });
});

test('what was transparent is white, so dark text on it stays readable', async () => {
  const jpeg = await storedCopyOf(blankImage(8, 8, 'transparent').png());
  expect(new Set(await sharp(jpeg).raw().toBuffer())).toEqual(new Set([255]));
});

test('only its owner and staff see a photo', async () => {
  const { url } = await uploadPhoto(fan);
  const viewers = [fan, await server.newStaff(), await server.signUp(), server.guest];
  const answers = await Promise.all(viewers.map((viewer) => viewer.get(url)));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  expect(Object.fromEntries(answers[0].headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

test.each([
  ['text', () => 'not an image'],
  ['an empty file', () => ''],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a GIF', () => blankImage().gif().toBuffer()],
  ['half a JPEG', async () => (await blankImage(800, 800).jpeg().toBuffer()).subarray(0, 2000)],
])('%s is refused, and the next photo is not held up', async (_, bytes) => {
  expect(await upload(await bytes())).toMatchObject({
    status: 400,
    body: { fields: { photo: expect.stringContaining('JPEG, PNG or WebP') } },
  });
  expect(await uploadPhoto(fan)).toHaveProperty('id');
});

test('a photo may have 10 MB and 25 megapixels, and no more', async () => {
  const jpeg = await blankImage().jpeg().toBuffer();
  const tooLarge = (limit) => ({
    status: 413,
    body: { code: 'too_large', message: expect.stringContaining(limit) },
  });
  expect((await upload(Buffer.concat([jpeg], TEN_MEGABYTES))).status).toBe(201);
  expect(await upload(Buffer.concat([jpeg], TEN_MEGABYTES + 1))).toMatchObject(tooLarge('10 MB'));
  expect(await upload(Buffer.concat([jpeg], 2 * TEN_MEGABYTES))).toMatchObject(tooLarge('10 MB'));
  expect((await upload(await blankImage(5000, 5000).png().toBuffer())).status).toBe(201);
  expect(await upload(await blankImage(5000, 5001).png().toBuffer())).toMatchObject(
    tooLarge('25 megapixels'),
  );
});

test('anything but a form with one photo is refused', async () => {
  const png = await blankImage().png().toBuffer();
  const twoPhotos = photoForm(png);
  twoPhotos.append('photo', new Blob([png]), 'second.png');
  const cutShort = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.png"\r\n\r\nabc';
  const requests = [
    [{ photo: 'abc' }],
    [new FormData()],
    [photoForm(png, 'picture')],
    [twoPhotos],
    [cutShort, { 'content-type': 'multipart/form-data; boundary=x' }],
    [cutShort, { 'content-type': 'multipart/form-data' }],
  ];
  for (const request of requests) {
    expect(await fan.post('/api/photos', ...request)).toMatchObject({
      status: 400,
      body: { message: 'Attach one photo.' },
    });
  }
});

test('a photo that nothing uses is deleted after a day', async () => {
  const [unused, used] = [await uploadPhoto(fan), await uploadPhoto(fan)];
  await fan.ok.post('/api/me/verifications', {
    teamId: 'utah-jazz',
    sectionLabel: '7',
    row: '1',
    photoId: used.id,
  });
  await server.advance(DAY - SECOND);
  expect((await fan.get(unused.url)).status).toBe(200);
  await server.advance(SECOND);
  expect([(await fan.get(unused.url)).status, (await fan.get(used.url)).status]).toEqual([404, 200]);
});
