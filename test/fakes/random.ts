export type NoiseColor = 'white' | 'pink' | 'brown';

export interface Random {
  getUniform: (min: number, max: number) => number;
  /** Mean 0, standard deviation 1. */
  getGaussian: () => number;
}

/** Per-sample memory of the first-order processes whose sum has each color's spectrum. */
const NOISE_POLES: Record<NoiseColor, readonly number[]> = {
  white: [0],
  pink: [0, 0.6, 0.9, 0.98],
  brown: [0.995],
};

/** The Mulberry32 generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUniform(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + ((max - min) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  }

  function getGaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - getUniform(0, 1)));
    return radius * Math.cos(getUniform(0, 2 * Math.PI));
  }

  return { getUniform, getGaussian };
}

/** Returns a function that gives consecutive noise samples with a standard deviation of 1. */
export function createNoiseSource(color: NoiseColor, random: Random): () => number {
  const processes = NOISE_POLES[color].map((pole) => ({ pole, value: random.getGaussian() }));
  return () => {
    let sum = 0;
    for (const process of processes) {
      const innovation = Math.sqrt(1 - process.pole ** 2) * random.getGaussian();
      process.value = process.pole * process.value + innovation;
      sum += process.value;
    }
    return sum / Math.sqrt(processes.length);
  };
}
