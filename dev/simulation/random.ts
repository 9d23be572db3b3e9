export type Random = () => number;

/** Returns a seeded generator of uniform numbers in (0, 1), from the Mulberry32 algorithm. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (((bits ^ (bits >>> 14)) >>> 0) + 0.5) / 2 ** 32;
  };
}

export function sampleGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.sin(2 * Math.PI * random());
}

/** Returns successive values of noise with deviation `sigma` that is correlated over a minute. */
export function createCorrelatedNoise(random: Random, sigma: number): () => number {
  const retention = Math.exp(-1 / 60);
  const stepSigma = sigma * Math.sqrt(1 - retention ** 2);
  let value = sigma * sampleGaussian(random);
  return () => (value = retention * value + stepSigma * sampleGaussian(random));
}
