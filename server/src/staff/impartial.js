import { ApiError } from '../http/api-error.js';

/** Nobody decides a case that they are a party to. */
export function requireImpartial(staff, ...partyIds) {
  if (partyIds.includes(staff.id)) {
    throw new ApiError(
      403,
      'own_case',
      'This concerns your own account, so another staff member must decide it.',
    );
  }
}
