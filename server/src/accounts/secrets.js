import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter, and a password must work from all of them.
const normalize = (secret) => secret.normalize('NFKC');

export const hashSecret = (secret) => hash(normalize(secret));
export const matchesSecret = (secretHash, secret) => verify(secretHash, normalize(secret));
