import { buildDiary } from '../../../../test/fakes/diary';
import { buildPulseReading } from '../../../../test/fakes/readings';
import { getLatestReadings } from '../queries';

describe('getLatestReadings', () => {
  it('takes the later instant when it has the earlier wall-clock month', () => {
    const inTokyo = buildPulseReading({ measuredAt: '2027-01-01T02:00:00+09:00' });
    const inHonolulu = buildPulseReading({ measuredAt: '2026-12-31T20:00:00-10:00' });
    const { pulse } = buildDiary({ pulse: [inTokyo, inHonolulu] });

    expect(getLatestReadings(pulse, 1)).toEqual([inHonolulu]);
  });

  it('collects readings from months that are far apart', () => {
    const readings = ['2019', '2022', '2025', '2026'].map((year) =>
      buildPulseReading({ measuredAt: `${year}-03-01T08:00:00+05:00` }),
    );

    expect(getLatestReadings(buildDiary({ pulse: readings }).pulse, 3)).toEqual(readings.slice(1));
  });
});
