export interface Random {
  /** Returns a uniform value in [0, 1). */
  nextUniform(): number;
  /** Returns a normal value with mean 0 and standard deviation 1. */
  nextGaussian(): number;
}

/** Creates a Weyl sequence generator, mixed by the MurmurHash3 finaliser. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);

  function nextUniform(): number {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return ((value ^ (value >>> 16)) >>> 0) / 2 ** 32;
  }

  return {
    nextUniform,
    nextGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - nextUniform())) *
      Math.cos(2 * Math.PI * nextUniform()),
  };
}
