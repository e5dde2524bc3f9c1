import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../secrets.js';

// An accented password is the same password on every keyboard.
const normalised = (password) => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export const hashPassword = (password) => hash(normalised(password));

let decoyHash;

/** With no account a decoy is checked, so that the time taken does not reveal who has one. */
export async function isPasswordOf(user, password) {
  decoyHash ??= hashPassword(newSecret());
  return verify(user?.passwordHash ?? (await decoyHash), normalised(password));
}
