import { generatePulseFrames } from '../../../../test/fakes/pulseSignal';
import { createLiveCheck } from '../liveCheck';

function countSnapshots(getSnapshot) {
  const check = createLiveCheck();
  const snapshots = new Set();
  check.subscribe(() => snapshots.add(getSnapshot(check)));
  generatePulseFrames(10_000).forEach(check.addFrame);
  return snapshots.size;
}

it('changes the waveform with each of 300 frames', () => {
  expect(countSnapshots((check) => check.getWaveform())).toBe(300);
});

it('changes the status at most twice a second', () => {
  expect(countSnapshots((check) => check.getStatus())).toBeLessThanOrEqual(20);
});

it('keeps the identity of the waveform between frames', () => {
  const check = createLiveCheck();
  generatePulseFrames(1000).forEach(check.addFrame);
  expect(check.getWaveform()).toBe(check.getWaveform());
});
