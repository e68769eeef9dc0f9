import { generatePulseFrames } from '../../../../test/fakes/pulseSignal';
import { createLiveCheck } from '../liveCheck';

function countSnapshots(getSnapshot) {
  const check = createLiveCheck();
  const snapshots = new Set();
  check.subscribe(() => snapshots.add(getSnapshot(check)));
  generatePulseFrames(10_000).forEach(check.addFrame);
  return snapshots.size;
}

it('changes the waveform more than 25 times a second', () => {
  expect(countSnapshots((check) => check.getWaveform())).toBeGreaterThan(250);
});

it('changes the status at most twice a second', () => {
  expect(countSnapshots((check) => check.getStatus())).toBeLessThanOrEqual(20);
});

it('keeps the identity of the waveform between frames', () => {
  const check = createLiveCheck();
  generatePulseFrames(1000).forEach(check.addFrame);
  expect(check.getWaveform()).toBe(check.getWaveform());
});
