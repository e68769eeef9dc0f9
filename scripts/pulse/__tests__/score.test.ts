import { generateNoiseFrames, generatePulseFrames } from '../../../test/fakes/pulseSignal';
import { estimateClip, formatScore, scoreClips } from '../score';
import { findMissedLimits, TARGETS } from '../targets';

const PASSING_SCORE = {
  clipCount: 100,
  resultCount: 98,
  meanAbsoluteErrorBpm: 1.2,
  largeErrorShare: 0,
  goodLargeErrorCount: 0,
};

it('estimates only the first 25 s of a clip', () => {
  const laterFrames = generatePulseFrames(15_000, { bpm: 100, startTimestampMs: 25_100 });
  const frames = [...generatePulseFrames(25_000, { bpm: 60 }), ...laterFrames];
  expect(estimateClip({ name: 'clip', frames, referenceBpm: 60 }).bpm).toBe(60);
});

it('scores errors over the clips that have a result', () => {
  const frames = generatePulseFrames(25_000, { bpm: 72 });
  const score = scoreClips([
    { name: 'near', frames, referenceBpm: 70 },
    { name: 'far', frames, referenceBpm: 90 },
    { name: 'noise', frames: generateNoiseFrames(25_000), referenceBpm: 70 },
  ]);
  expect(formatScore(score)).toBe(
    'coverage 66.7% (2 of 3), MAE 10.00 BPM, errors above 10 BPM 50.0% (1 rated good)',
  );
});

it('finds no missed limit in a score that meets its target', () => {
  expect(findMissedLimits(PASSING_SCORE, TARGETS.recorded)).toEqual([]);
});

it.each([
  ['recorded', { resultCount: 96 }, 'coverage=0.960; minimum is 0.97'],
  ['recorded', { meanAbsoluteErrorBpm: 1.31 }, 'MAE=1.310; maximum is 1.3'],
  ['degraded', { largeErrorShare: 0.03 }, 'largeErrorShare=0.030; maximum is 0.02'],
  ['degraded', { goodLargeErrorCount: 1 }, 'goodLargeErrorCount=1.000; maximum is 0'],
  ['pulse-free', { resultCount: 1 }, 'coverage=0.010; maximum is 0'],
])('reports that %s clips with %j miss a limit', (name, changes, expectedMessage) => {
  const score = { ...PASSING_SCORE, ...changes };
  expect(findMissedLimits(score, TARGETS[name])).toEqual([expectedMessage]);
});
