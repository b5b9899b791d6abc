import seedrandom from "seedrandom";

/** Random choices that come out the same for the same seed. */
export function createDice(seed) {
  const random = seedrandom(String(seed));
  const below = (limit) => Math.floor(random() * limit);
  return {
    below,
    chance: (probability) => random() < probability,
    pick: (options) => options[below(options.length)],
  };
}
