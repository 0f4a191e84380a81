/** Maps an id to a stable non-negative integer, which varies the art drawn for it. */
export function getSeed(id: string): number {
  return [...id].reduce((seed, character) => (seed * 31 + character.charCodeAt(0)) % 1_000_003, 0);
}

/** Returns a repeatable generator of numbers between 0 and 1 (Park–Miller). */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
