// The Park-Miller generator.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns `drawNumber(min, max)`, which repeats its sequence for the same `seed`. */
export function createSeededRandom(seed) {
  let state = ((seed + 1) * 982451653) % MODULUS;
  return function drawNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
