/** The same seed gives the same throws. */
export function createDice(seed) {
  let state = seed;
  const fraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const between = (low, high) =>
    low + Math.floor(fraction() * (high - low + 1));
  return {
    between,
    chance: share => fraction() < share,
    pick: choices => choices[between(0, choices.length - 1)],
  };
}
