import { createParamDecorator } from '@nestjs/common';

// The app's requests carry the User-Agent of its platform's HTTP library.
const DEVICES = [
  [/CFNetwork/, 'iPhone'],
  [/okhttp/, 'Android phone'],
  [/Mozilla/, 'Web browser'],
];

/** The name of the caller's device, for the list of where they are signed in. */
export const Device = createParamDecorator((_, context) => {
  const userAgent = context.switchToHttp().getRequest().headers['user-agent'] ?? '';
  return DEVICES.find(([pattern]) => pattern.test(userAgent))?.[1] ?? 'Unknown device';
});
