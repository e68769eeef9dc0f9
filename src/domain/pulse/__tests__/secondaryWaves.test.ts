import { generateNoiseFrames } from '../../../../test/fakes/pulseSignal';
import { estimateBpm } from '../estimateBpm';
import { createPulseCheck } from '../pulseCheck';

/** Repeats Gaussian `waves`, each a pair of delay in ms and relative height, every `periodMs`. */
function generateWaveFrames({ periodMs, waves, widthMs = 70, framesPerSecond = 30 }) {
  const flatFrames = generateNoiseFrames(25_000, { noiseAmplitude: 0.05, framesPerSecond });
  return flatFrames.map((frame) => {
    const bloodVolume = waves.reduce((sum, [delayMs, height]) => {
      const phaseMs = (frame.timestampMs - delayMs + periodMs) % periodMs;
      const distanceMs = Math.min(phaseMs, periodMs - phaseMs);
      return sum + height * Math.exp(-0.5 * (distanceMs / widthMs) ** 2);
    }, 0);
    const breath = 0.7 * Math.sin(frame.timestampMs / 600);
    return { ...frame, red: frame.red - 3 * (bloodVolume + breath) };
  });
}

function generateTwoWaveFrames(bpm, delayMs, heightRatio, options = {}) {
  const waves = [
    [0, 1],
    [delayMs, heightRatio],
  ];
  return generateWaveFrames({ periodMs: 60_000 / bpm, waves, ...options });
}

describe('every second beat early and weak', () => {
  it.each([0.3, 0.45, 0.6])('is rated poor at %d of the height', (heightRatio) => {
    expect(estimateBpm(generateTwoWaveFrames(45, 480, heightRatio)).quality).toBe('poor');
  });

  it('is rated poor when it is as early as a dicrotic wave but steeper', () => {
    expect(estimateBpm(generateTwoWaveFrames(55, 350, 0.75)).quality).toBe('poor');
  });

  it('is not assumed for a dicrotic wave at an ordinary delay', () => {
    expect(estimateBpm(generateTwoWaveFrames(45, 320, 0.5))).toEqual({ bpm: 45, quality: 'good' });
  });
});

describe('a high dicrotic wave midway between beats', () => {
  const generateFrames = (bpm) => generateTwoWaveFrames(bpm, 30_000 / bpm, 0.65);

  it.each([42, 50, 60, 80])('does not double %d BPM', (bpm) => {
    expect(estimateBpm(generateFrames(bpm)).bpm).toBe(bpm);
  });

  it('does not double 35 BPM into the accepted range', () => {
    expect(estimateBpm(generateFrames(35))).toBeNull();
  });

  it('does not double the running rate', () => {
    const check = createPulseCheck();
    const rates = generateFrames(55).map((frame) => {
      check.addFrame(frame);
      return check.getStatus().bpm;
    });
    expect(Math.max(...rates)).toBeLessThanOrEqual(57);
  });
});

describe('narrow beats that fall on and between frames', () => {
  it.each([197, 198, 199])('do not halve %d BPM at 15 fps', (bpm) => {
    const options = { periodMs: 60_000 / bpm, waves: [[0, 1]], widthMs: 17, framesPerSecond: 15 };
    expect(estimateBpm(generateWaveFrames(options)).bpm).toBeGreaterThan(185);
  });
});
