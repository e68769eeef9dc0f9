import { mean, range } from 'd3-array';

import {
  createPulseSignal,
  generateNoiseFrames,
  generatePulseFrames,
} from '../../../../test/fakes/pulseSignal';
import { estimateBpm } from '../estimateBpm';

const DURATION_MS = 25_000;
const FRAME_RATES = [15, 24, 30, 60];

function combineWithFrameRates(values) {
  return values.flatMap((value) => FRAME_RATES.map((framesPerSecond) => [value, framesPerSecond]));
}

function addToRed(frames, getOffset) {
  return frames.map((frame, index) => ({ ...frame, red: frame.red + getOffset(frame, index) }));
}

function removeGreen(frames) {
  return frames.map((frame) => ({ ...frame, green: 0 }));
}

describe('rate', () => {
  it.each(combineWithFrameRates([40, 47, 60, 85, 120, 155, 180, 198]))(
    'is within 2 BPM of %d BPM at %d fps with jitter and a strong dicrotic wave',
    (bpm, framesPerSecond) => {
      const options = { bpm, framesPerSecond, jitterMs: 6, dicroticRatio: 0.6 };
      const estimate = estimateBpm(generatePulseFrames(DURATION_MS, options));
      expect(Math.abs(estimate.bpm - bpm)).toBeLessThanOrEqual(2);
    },
  );

  it.each(combineWithFrameRates([30, 35, 39, 203, 220, 240]))(
    'is absent for %d BPM at %d fps',
    (bpm, framesPerSecond) => {
      const options = { bpm, framesPerSecond, jitterMs: 6, dicroticRatio: 0.6 };
      expect(estimateBpm(generatePulseFrames(DURATION_MS, options))).toBeNull();
    },
  );

  it.each([
    [39.7, 40],
    [200.2, 200],
  ])('accepts %d BPM, which rounds to %d', (bpm, expectedBpm) => {
    const options = { bpm, rhythmIrregularity: 0, noiseAmplitude: 0, framesPerSecond: 60 };
    expect(estimateBpm(generatePulseFrames(DURATION_MS, options)).bpm).toBe(expectedBpm);
  });

  it('comes from the last 10 s', () => {
    const signal = createPulseSignal({ bpm: 60 });
    const earlierFrames = signal.getNextFrames(14_000);
    signal.updateSettings({ bpm: 120 });
    expect(estimateBpm([...earlierFrames, ...signal.getNextFrames(11_000)]).bpm).toBe(120);
  });

  it('is absent when the pulse stops before the last 10 s', () => {
    const signal = createPulseSignal();
    const earlierFrames = signal.getNextFrames(15_000);
    signal.updateSettings({ pulseAmplitude: 0, noiseAmplitude: 0 });
    expect(estimateBpm([...earlierFrames, ...signal.getNextFrames(10_000)])).toBeNull();
  });

  it('counts the weak beats that end the short intervals of an irregular rhythm', () => {
    const rates = range(1, 21).map((seed) => {
      const options = { bpm: 120, rhythmIrregularity: 0.4, seed };
      return estimateBpm(generatePulseFrames(DURATION_MS, options))?.bpm;
    });
    // The mean of 20 medians of random intervals has a standard error of about 3 BPM.
    expect(Math.abs(mean(rates) - 120)).toBeLessThan(9);
  });

  it('is not doubled by a second harmonic that splits each beat into two peaks', () => {
    const flatFrames = generateNoiseFrames(DURATION_MS, { noiseAmplitude: 0.05 });
    const frames = addToRed(flatFrames, ({ timestampMs }) => {
      const phase = (2 * Math.PI * timestampMs) / 1250;
      return -2 * Math.sin(phase) - 1.4 * Math.sin(2 * phase + 3);
    });
    expect(estimateBpm(frames).bpm).toBe(48);
  });
});

describe('quality', () => {
  it('is good for a clean, regular pulse', () => {
    expect(estimateBpm(generatePulseFrames(DURATION_MS))).toEqual({ bpm: 72, quality: 'good' });
  });

  it.each([55, 75, 95, 120])('is poor for an irregular rhythm around %d BPM', (bpm) => {
    const frames = generatePulseFrames(DURATION_MS, { bpm, rhythmIrregularity: 0.3 });
    expect(estimateBpm(frames).quality).toBe('poor');
  });

  it('is fair when half of the last 10 s is missing', () => {
    const frames = generatePulseFrames(DURATION_MS).filter(
      ({ timestampMs }) => timestampMs < 17_000 || timestampMs > 21_000,
    );
    expect(estimateBpm(frames)).toEqual({ bpm: 72, quality: 'fair' });
  });
});

describe('channel', () => {
  const combineChannels = (redFrames, greenFrames) =>
    redFrames.map((frame, index) => ({ ...frame, green: greenFrames[index].green }));
  const generateFrames = (options) => generatePulseFrames(DURATION_MS, { jitterMs: 0, ...options });

  it('is red when red holds a pulse', () => {
    const frames = combineChannels(generateFrames({ bpm: 60 }), generateFrames({ bpm: 90 }));
    expect(estimateBpm(frames).bpm).toBe(60);
  });

  it('is green when red is saturated', () => {
    expect(estimateBpm(generateFrames({ finger: 'saturated' })).bpm).toBe(72);
  });

  it('is green when red holds only noise', () => {
    const noiseFrames = generateFrames({ pulseAmplitude: 0, noiseAmplitude: 1 });
    expect(estimateBpm(combineChannels(noiseFrames, generateFrames())).bpm).toBe(72);
  });

  it('is red when red is nearly saturated and green is black', () => {
    expect(estimateBpm(removeGreen(generateFrames({ levelOffset: 42 }))).bpm).toBe(72);
  });
});

describe('faults', () => {
  const frames = removeGreen(generatePulseFrames(DURATION_MS));

  it.each([
    ['level steps', ({ timestampMs }) => (timestampMs > 17_000 && timestampMs < 22_000 ? -40 : 0)],
    ['drift', ({ timestampMs }) => 20 * Math.sin(timestampMs / 2000)],
    ['a spike every second', (_, index) => (index % 30 === 0 ? -10 : 0)],
    [
      'a burst of motion',
      ({ timestampMs }) =>
        Math.abs(timestampMs - 20_000) < 1000 ? 25 * Math.sin(timestampMs / 70) : 0,
    ],
  ])('do not change the rate: %s', (_, getOffset) => {
    expect(estimateBpm(addToRed(frames, getOffset)).bpm).toBe(72);
  });

  it('do not change the rate: every third frame dropped', () => {
    expect(estimateBpm(frames.filter((_, index) => index % 3 > 0)).bpm).toBe(72);
  });

  it('leave a pulse no larger than the noise within 5 BPM', () => {
    const options = { pulseAmplitude: 1, noiseAmplitude: 0.4, noiseColor: 'pink' };
    const estimate = estimateBpm(generatePulseFrames(DURATION_MS, options));
    expect(Math.abs(estimate.bpm - 72)).toBeLessThanOrEqual(5);
  });
});

describe('input without a pulse', () => {
  it.each(combineWithFrameRates(['white', 'pink', 'brown']))(
    'gives no result for %s noise at %d fps',
    (noiseColor, framesPerSecond) => {
      const estimates = [1, 2, 3].map((seed) =>
        estimateBpm(generateNoiseFrames(DURATION_MS, { noiseColor, framesPerSecond, seed })),
      );
      expect(estimates).toEqual([null, null, null]);
    },
  );

  it('gives no result for a spike every second', () => {
    const frames = generateNoiseFrames(DURATION_MS, { noiseAmplitude: 0.1 });
    expect(estimateBpm(addToRed(frames, (_, index) => (index % 30 === 0 ? -2 : 0)))).toBeNull();
  });

  it('gives no result for the rounding pattern of a slow ramp', () => {
    const frames = generateNoiseFrames(DURATION_MS, { noiseAmplitude: 0 });
    const getOffset = ({ timestampMs }) => -0.01 * Math.floor(timestampMs / 800);
    expect(estimateBpm(addToRed(frames, getOffset))).toBeNull();
  });

  it('gives no result for a constant level', () => {
    expect(estimateBpm(generateNoiseFrames(DURATION_MS, { noiseAmplitude: 0 }))).toBeNull();
  });

  it.each([0, 1, 2, 30])('gives no result for %d frames', (frameCount) => {
    expect(estimateBpm(generatePulseFrames(DURATION_MS).slice(0, frameCount))).toBeNull();
  });
});
