// Join codes and reset codes: secrets that a person reads from paper and types on a phone.
import { randomInt } from 'node:crypto';
import { GUESSES_PER_SOURCE } from '@gym-station/core/limits';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { throttle, unlessThrottled } from './throttle.js';

// Crockford's base 32, which has no letter that could be read as a digit.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const four = (make) => [make(), make(), make(), make()];

/** 80 random bits, as in 7KQ2-M9XD-04TB-HZ6R. */
export const newCode = () =>
  four(() => four(() => ALPHABET[randomInt(ALPHABET.length)]).join('')).join('-');

export const hashCode = (typed) =>
  hashSecret(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s\p{Dash}]/gu, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );

export const codeExpired = () =>
  new ApiError(410, 'code_expired', 'That code is wrong, used or expired. Ask for a new one.', {
    field: 'code',
  });

/** Gives what `redeem(codeHash)` does, and counts a bad code against its source. */
export function tryCode(context, code, source, redeem) {
  const guesses = throttle(context, ['code', source], GUESSES_PER_SOURCE);
  return unlessThrottled(source, [guesses], () =>
    redeem(hashCode(code)).catch(async (error) => {
      if (error.code === 'code_expired') await guesses.spend();
      throw error;
    }),
  );
}
