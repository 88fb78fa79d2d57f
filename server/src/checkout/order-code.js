import { randomInt } from 'node:crypto';

// No vowels to spell words with, and nothing that reads as another character.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** What a fan reads out to support, like 7K4M-2Q9X. */
export const newOrderCode = () => `${group()}-${group()}`;
