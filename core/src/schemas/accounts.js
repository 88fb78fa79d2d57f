import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { SECOND } from '../time.js';
import { email, id, line, paragraph, row, sectionLabel, slug } from './fields.js';

export const CODE_LENGTH = 6;
export const CODE_RESEND_WAIT = 30 * SECOND;

const displayName = line(60, 'Enter your name.');
const ENTER_PASSWORD = 'Enter your password.';
const givenPassword = z.string(ENTER_PASSWORD).min(1, ENTER_PASSWORD).max(200, 'That password is too long.');
const newPassword = givenPassword.min(8, 'Use at least 8 characters.');

const PHONE = 'Enter a 10-digit US mobile number.';
const phone = line(40, PHONE)
  .transform((text) => {
    const number = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
    return number?.country === 'US' && number.isValid() && !number.ext ? number.number : null;
  })
  .pipe(z.string(PHONE));

const CODE = `Enter the ${CODE_LENGTH}-digit code.`;
const code = line(20, CODE)
  .overwrite((text) => text.replace(/[ -]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE);

export const newAccount = z.object({ email, password: newPassword, displayName });
export const credentials = z.object({ email, password: givenPassword });
export const pushToken = z.object({ token: line(500, 'Send the push token.') });

export const profileChanges = z.object({
  displayName: displayName.optional(),
  alerts: z
    .object({ sales: z.boolean(), transfers: z.boolean(), priceDrops: z.boolean(), reminders: z.boolean() })
    .partial()
    .optional(),
});

export const passwordChange = z.object({ currentPassword: givenPassword, password: newPassword });
export const passwordResetRequest = z.object({ email });
export const passwordReset = z.object({ email, code, password: newPassword });

/** The password is only needed to replace a phone or a bank, not to add the first. */
export const passwordCheck = z.object({ password: givenPassword.optional() });
export const phoneChange = passwordCheck.extend({ phone });
export const phoneCode = z.object({ code });

export const newVerification = z.object({
  teamId: z.string('Pick a team.').min(1, 'Pick a team.').pipe(slug),
  sectionLabel,
  row,
  photoId: id,
});

export const newFeedback = z.object({
  screen: line(40, 'Name the screen.'),
  text: paragraph(2000, 'Tell us what’s on your mind.'),
  listingId: id.optional(),
});
