/** Where the stand-ins keep, in `localStorage`, what a phone's operating system would. */
export const STORAGE_KEYS = {
  token: 'preview.token',
  signedOut: 'preview.signedOut',
  pushRefused: 'preview.pushRefused',
  lastAlert: 'preview.lastAlert',
  launchAlert: 'preview.launchAlert',
};
