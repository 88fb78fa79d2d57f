import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiError, invalidInput } from '../http/api-error.js';

const MAX_MEGABYTES = 10;
const limits = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 0 };
const FORM_OVERHEAD_BYTES = 4096;

const noPhoto = () => invalidInput('photo', 'Attach one photo.');
const tooLarge = () =>
  new ApiError(413, 'too_large', `That photo is over ${MAX_MEGABYTES} MB. Use a smaller one.`);

async function saveForm(request, path) {
  let field;
  try {
    for await (const { fieldname, file } of request.files({ limits })) {
      field = fieldname;
      await writeFile(path, file, { mode: 0o600 });
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    // A failed system call is our disk's fault; anything else is a malformed form.
    throw error.syscall ? error : noPhoto();
  }
  if (field !== 'photo') throw noPhoto();
}

/** Gives the result of `use(path)`. The photo waits in a file, so slow or many uploads hold no memory. */
export async function withUploadedPhoto(request, use) {
  if (request.headers['content-length'] > limits.fileSize + FORM_OVERHEAD_BYTES) throw tooLarge();
  const path = join(tmpdir(), `beehive-photo-${randomUUID()}`);
  try {
    await saveForm(request, path);
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
}
