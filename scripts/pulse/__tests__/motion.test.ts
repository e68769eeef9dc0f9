import { createPulseCheck } from '../../../src/domain/pulse/pulseCheck';
import { generateNoiseFrames } from '../../../test/fakes/pulseSignal';
import { createRandom } from '../../../test/fakes/random';
import { FAULTS } from '../faults';

it.each([30, 147, 161])(
  'shows no running rate for bursts of motion without a pulse, seed %d',
  (seed) => {
    const noiseFrames = generateNoiseFrames(25_000, {
      seed,
      noiseColor: 'brown',
      framesPerSecond: 15,
    });
    const check = createPulseCheck();
    const rates = FAULTS.motion(noiseFrames, createRandom(seed)).map((frame) => {
      check.addFrame(frame);
      return check.getStatus().bpm;
    });
    expect(rates.filter((rate) => rate !== null)).toEqual([]);
  },
);
