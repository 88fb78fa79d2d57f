import { ApiError, invalidInput } from '../http/api-error.js';

const MAX_MEGABYTES = 10;
const UPLOAD_LIMITS = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 0 };

const noPhoto = () => invalidInput('photo', 'Attach one photo.');

function toRefusal(error) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError(413, 'too_large', `That photo is over ${MAX_MEGABYTES} MB. Use a smaller one.`);
  }
  // A failed system call is our disk's fault; anything else is a malformed form.
  return error.syscall ? error : noPhoto();
}

/** Streams the request's photo to a file that lasts until the answer, so a slow upload holds no memory. */
export async function receivePhoto(request) {
  const { files } = await request.saveRequestFiles({ limits: UPLOAD_LIMITS }).catch((error) => {
    throw toRefusal(error);
  });
  if (files[0]?.fieldname !== 'photo') throw noPhoto();
  return files[0].filepath;
}
