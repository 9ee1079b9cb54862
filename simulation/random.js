import fc from 'fast-check';

const RESOLUTION = 1_000_000;
const SEQUENCE_LENGTH = 4000;

/** Returns random choices that depend only on `seed`. */
export const createRandom = (seed) => {
  const values = fc.sample(fc.noBias(fc.nat(RESOLUTION - 1)), { seed, numRuns: SEQUENCE_LENGTH });
  let index = 0;

  const nextFraction = () => {
    index += 1;
    return values[index % SEQUENCE_LENGTH] / RESOLUTION;
  };

  return {
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: (items) => items[Math.floor(nextFraction() * items.length)],
  };
};
