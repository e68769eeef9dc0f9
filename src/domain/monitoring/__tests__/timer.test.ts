import { buildBPReading } from '../../../../test/fakes/readings';
import { getPauseTimer, getRemainingSeconds } from '../timer';

describe('getPauseTimer', () => {
  it('lasts one minute', () => {
    expect(getPauseTimer(buildBPReading()).durationSec).toBe(60);
  });

  it('lasts the 5 minutes that the care notice advises after a crisis reading', () => {
    expect(getPauseTimer(buildBPReading({ systolic: 185 })).durationSec).toBe(300);
  });
});

describe('getRemainingSeconds', () => {
  const timer = { startMs: 100_000, durationSec: 60 };

  it.each([
    [100_000, 60],
    [159_999, 1],
    [160_000, 0],
    [900_000, 0],
  ])('returns at epochMs=%i: %i', (epochMs, expected) => {
    expect(getRemainingSeconds(timer, epochMs)).toBe(expected);
  });

  it('returns 0 when the clock was set back to before the start', () => {
    expect(getRemainingSeconds(timer, 50_000)).toBe(0);
  });
});
