export const MAX_MEGAPIXELS = 25;
export const LONGEST_SIDE = 2048;

/** How reencode.js refuses an image. Node's own exit codes end at 14. */
export const EXIT = { unreadable: 65, tooManyPixels: 66 };
