// What `createServer` is handed, by injection token.
export const SETTINGS = Symbol('settings');
export const LOGGER = Symbol('logger');
export const CLOCK = Symbol('clock');
export const PAYMENTS = Symbol('payments');
export const TEXTS = Symbol('texts');
export const PUSH = Symbol('push');
