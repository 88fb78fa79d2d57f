/** A refusal whose message is fit to show. `details` are sent beside the code and the message. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const notFound = (thing) => new ApiError(404, 'not_found', `We couldn’t find that ${thing}.`);

export const invalidInput = (field, message) =>
  new ApiError(400, 'invalid_input', message, { fields: { [field]: message } });

/** Gives `value` back, or refuses with 404 if there is none. */
export function found(value, thing) {
  if (!value) throw notFound(thing);
  return value;
}
