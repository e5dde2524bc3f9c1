import pbkdf2 from 'crypto-js/pbkdf2.js';

const SALT_BYTES = 16;
// Hashing blocks the screen, and no count of rounds protects six digits from someone who holds the
// hash. The real guards are secure storage and the lockout.
const ROUNDS = 2_000;

const hashOf = (pin, { salt, rounds }) =>
  pbkdf2(pin, salt, { keySize: 8, iterations: rounds }).toString();

/** The technician PIN, kept only as a salted hash. */
export function createPin({ secrets, randomHex }) {
  const record = secrets.single('station.pinHash');
  return {
    set(pin) {
      const settings = { salt: randomHex(SALT_BYTES), rounds: ROUNDS };
      return record.write({ ...settings, hash: hashOf(pin, settings) });
    },

    async matches(pin) {
      const stored = await record.read();
      return stored !== null && hashOf(pin, stored) === stored.hash;
    },

    forget: record.remove,
  };
}
