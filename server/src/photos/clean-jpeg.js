import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE } from '@beehive-seats/core/time';
import { ApiError, invalidInput } from '../http/api-error.js';
import { EXIT, MAX_MEGAPIXELS } from './image-rules.js';

const run = promisify(execFile);
const PROGRAM = fileURLToPath(new URL('./reencode.js', import.meta.url));
const OPTIONS = { encoding: 'buffer', maxBuffer: 16 * 1024 * 1024, timeout: MINUTE, env: {} };

const REFUSALS = {
  [EXIT.unreadable]: invalidInput('photo', 'We couldn’t read that photo. Use a JPEG, PNG or WebP image.'),
  [EXIT.tooManyPixels]: new ApiError(
    413,
    'too_large',
    `That photo is over ${MAX_MEGAPIXELS} megapixels. Use a smaller one.`,
  ),
};

let lastInLine = Promise.resolve();

/**
 * The image at `path` as an upright JPEG with no metadata. Decoding can take 200 MB that the allocator never gives
 * back, so each image gets a process of its own, one at a time.
 */
export async function cleanJpeg(path) {
  const turn = lastInLine.then(() => run(process.execPath, [PROGRAM, path], OPTIONS));
  lastInLine = Promise.allSettled([turn]);
  try {
    return (await turn).stdout;
  } catch (error) {
    throw REFUSALS[error.code] ?? error;
  }
}
