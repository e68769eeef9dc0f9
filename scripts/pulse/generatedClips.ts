import { range, shuffler } from 'd3-array';

import { CHECK_DURATION_MS } from '../../src/domain/pulse/pulseCheck';
import type { PulseSignalOptions } from '../../test/fakes/pulseSignal';
import { generatePulseFrames } from '../../test/fakes/pulseSignal';
import type { Random } from '../../test/fakes/random';
import { createRandom } from '../../test/fakes/random';

import type { Clip } from './clips';
import type { Fault } from './faults';
import { FAULTS } from './faults';

const FRAME_RATES = [15, 24, 30, 60];
const NOISE_COLORS = ['white', 'pink', 'brown'] as const;
const NOISE_CLIPS_PER_KIND = 50;
const COMBINATIONS_PER_CLIP = 5;

function generateClip(
  options: Partial<PulseSignalOptions>,
  referenceBpm: number | null,
  random: Random,
): Clip {
  const seed = Math.floor(random.getUniform(0, 2 ** 31));
  const frames = generatePulseFrames(CHECK_DURATION_MS + 1000, { jitterMs: 6, seed, ...options });
  return { name: JSON.stringify(options), frames, referenceBpm };
}

function applyFaults(clip: Clip, faults: Fault[], random: Random): Clip {
  return {
    ...clip,
    name: [clip.name, ...faults.map(({ name }) => name)].join(' '),
    frames: faults.reduce((frames, fault) => fault(frames, random), clip.frames),
  };
}

function chooseFaults(faultCount: number, random: Random): Fault[] {
  const faults = Object.values(FAULTS);
  const chosenFaults = shuffler(() => random.getUniform(0, 1))([...faults]).slice(0, faultCount);
  return faults.filter((fault) => chosenFaults.includes(fault));
}

function generateRateClips(rates: number[], hasResult: boolean, random: Random): Clip[] {
  return rates.flatMap((bpm) =>
    FRAME_RATES.map((framesPerSecond) => {
      const options = { bpm, framesPerSecond, dicroticRatio: random.getUniform(0.3, 0.7) };
      return generateClip(options, hasResult ? bpm : null, random);
    }),
  );
}

function generateNoiseClips(faults: Fault[], random: Random): Clip[] {
  return NOISE_COLORS.flatMap((noiseColor) =>
    FRAME_RATES.flatMap((framesPerSecond) =>
      range(NOISE_CLIPS_PER_KIND).map(() => {
        const noiseAmplitude = 10 ** random.getUniform(-1.3, 0.5);
        const options = { noiseColor, framesPerSecond, noiseAmplitude, pulseAmplitude: 0 };
        return applyFaults(generateClip(options, null, random), faults, random);
      }),
    ),
  );
}

/** Clip sets by title. Each `seed` gives different signals and faults. */
export function generateClipSets(recordedClips: Clip[], seed: number): Record<string, Clip[]> {
  const random = createRandom(seed);
  const degradeClips = (faultCount: number): Clip[] =>
    recordedClips.flatMap((clip) =>
      range(COMBINATIONS_PER_CLIP).map(() =>
        applyFaults(clip, chooseFaults(faultCount, random), random),
      ),
    );
  const rateClips = generateRateClips(range(40, 201), true, random);
  const outOfRangeClips = generateRateClips([...range(30, 40), ...range(201, 241)], false, random);
  return {
    'recorded, 1 fault': degradeClips(1),
    'recorded, 2 faults': degradeClips(2),
    'recorded, 3 faults': degradeClips(3),
    '40-200 BPM': rateClips,
    '40-200 BPM, 2 faults': rateClips.map((clip) =>
      applyFaults(clip, chooseFaults(2, random), random),
    ),
    '30-39 and 201-240 BPM': outOfRangeClips,
    noise: generateNoiseClips([], random),
    'noise, steps and spikes': generateNoiseClips([FAULTS.steps, FAULTS.spikes], random),
    'noise, motion and drops': generateNoiseClips([FAULTS.motion, FAULTS.drops], random),
  };
}
