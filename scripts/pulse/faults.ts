import { deviation, pairs, range } from 'd3-array';

import { clampToRange } from '../../src/domain/numbers';
import { CHECK_DURATION_MS } from '../../src/domain/pulse/pulseCheck';
import type { FrameSample } from '../../src/domain/pulse/types';
import type { Random } from '../../test/fakes/random';
import { createNoiseSource } from '../../test/fakes/random';

export type Fault = (frames: FrameSample[], random: Random) => FrameSample[];

const LEVEL_RANGE = { min: 0, max: 255 };

function mapLevels(
  frames: FrameSample[],
  transform: (level: number, timestampMs: number, channel: 'red' | 'green') => number,
): FrameSample[] {
  return frames.map((frame) => ({
    ...frame,
    red: clampToRange(transform(frame.red, frame.timestampMs, 'red'), LEVEL_RANGE),
    green: clampToRange(transform(frame.green, frame.timestampMs, 'green'), LEVEL_RANGE),
  }));
}

/** The standard deviation of each channel's pulse, from changes over 0.3 s, which omit drift. */
function measurePulseSize(frames: FrameSample[]): { red: number; green: number } {
  const changes = pairs(frames.filter((_, index) => index % 9 === 0));
  const measure = (channel: 'red' | 'green'): number =>
    (deviation(changes, ([first, second]) => second[channel] - first[channel]) ?? 0) / Math.SQRT2;
  return { red: measure('red'), green: measure('green') };
}

function getRandomTimes(random: Random, minCount: number, maxCount: number): number[] {
  const count = Math.floor(random.getUniform(minCount, maxCount + 1));
  return range(count).map(() => random.getUniform(0, CHECK_DURATION_MS));
}

const addLevelSteps: Fault = (frames, random) =>
  getRandomTimes(random, 2, 6).reduce((result, startMs) => {
    const gainChange = random.getUniform(-0.15, 0.12);
    const rampMs = random.getUniform(1, 400);
    return mapLevels(result, (level, timestampMs) => {
      const progress = clampToRange((timestampMs - startMs) / rampMs, { min: 0, max: 1 });
      return level * (1 + gainChange * progress);
    });
  }, frames);

const addMotion: Fault = (frames, random) => {
  const pulseSize = measurePulseSize(frames);
  return getRandomTimes(random, 1, 3).reduce((result, centerMs) => {
    const widthMs = random.getUniform(300, 900);
    const size = random.getUniform(2, 10);
    const frequenciesHz = range(3).map(() => random.getUniform(0.5, 3.5));
    return mapLevels(result, (level, timestampMs, channel) => {
      const envelope = size * Math.exp(-(((timestampMs - centerMs) / widthMs) ** 2));
      const tones = frequenciesHz.map((hz) => Math.sin((2 * Math.PI * hz * timestampMs) / 1000));
      return level + pulseSize[channel] * envelope * tones.reduce((sum, tone) => sum + tone);
    });
  }, frames);
};

const addNoise: Fault = (frames, random) => {
  const pulseSize = measurePulseSize(frames);
  const size = random.getUniform(0.4, 1.2);
  const getNoise = createNoiseSource(random.getUniform(0, 1) < 0.5 ? 'white' : 'pink', random);
  return mapLevels(frames, (level, _, channel) => level + size * pulseSize[channel] * getNoise());
};

const addDrift: Fault = (frames, random) => {
  const periodMs = random.getUniform(4000, 20_000);
  const size = (random.getUniform(0.2, 0.5) * periodMs) / 100_000;
  return mapLevels(
    frames,
    (level, timestampMs) => level * (1 + size * Math.sin((2 * Math.PI * timestampMs) / periodMs)),
  );
};

const addPeriodicSpikes: Fault = (frames, random) => {
  const periodFrames = Math.round(random.getUniform(15, 40));
  const height = random.getUniform(-8, 8);
  return frames.flatMap((frame, index) =>
    index % periodFrames === 0 ? mapLevels([frame], (level) => level + height) : frame,
  );
};

const dropFrames: Fault = (frames, random) => {
  const dropProbability = random.getUniform(0.1, 0.35);
  const gapStartsMs = getRandomTimes(random, 1, 4);
  const gapMs = random.getUniform(200, 700);
  return frames.filter(
    ({ timestampMs }) =>
      random.getUniform(0, 1) > dropProbability &&
      !gapStartsMs.some((startMs) => timestampMs > startMs && timestampMs < startMs + gapMs),
  );
};

const saturateRed: Fault = (frames, random) => {
  const ceiling = random.getUniform(251, 254.8);
  return frames.map((frame) => ({ ...frame, red: ceiling + 0.03 * random.getGaussian() }));
};

/** In the order in which they compose: the finger, then the light, then the camera. */
export const FAULTS = {
  noise: addNoise,
  motion: addMotion,
  drift: addDrift,
  steps: addLevelSteps,
  saturation: saturateRed,
  spikes: addPeriodicSpikes,
  drops: dropFrames,
};
