import { createHash } from 'node:crypto';

/** Chances that repeat for the same seed. */
export function createDice(seed) {
  let rolls = 0;
  const roll = () =>
    createHash('sha256').update(`${seed}/${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(roll() * limit);
  return {
    below,
    happens: (chance) => roll() < chance,
    pick: (choices) => choices[below(choices.length)],
  };
}
