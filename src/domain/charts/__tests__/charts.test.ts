import { buildBPReading, buildPulseReading } from '../../../../test/fakes/readings';
import { addDays } from '../../dates/localDate';
import { calculateChartGeometry } from '../chartGeometry';
import { createChartData, MAX_CHART_POINT_COUNT } from '../chartPoints';
import { clusterMarkers } from '../markerClusters';
import { listTimeTicks } from '../timeTicks';

function buildDailyReadings(dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays('2017-01-02', dayIndex)).flatMap(
    (date) => [
      buildPulseReading({ bpm: 60, measuredAt: `${date}T08:00:00+05:00` }),
      buildPulseReading({ bpm: 80, measuredAt: `${date}T20:00:00+05:00` }),
    ],
  );
}

describe('createChartData', () => {
  it.each([
    [31, null],
    [100, 'day'],
    [365, 'week'],
    [3653, 'month'],
    [5000, 'year'],
  ])('averages %d days by %s', (dayCount, expected) => {
    const { bucketPeriod, points } = createChartData('pulse', buildDailyReadings(dayCount));

    expect(bucketPeriod).toBe(expected);
    expect(points.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
  });

  it('keeps the extremes of an averaged point', () => {
    const [point] = createChartData('pulse', buildDailyReadings(365)).points;

    expect(point).toMatchObject({ count: 14, mean: [70], min: [60], max: [80] });
  });

  it('orders points by wall clock after westward travel', () => {
    const readings = [
      buildPulseReading({ bpm: 61, measuredAt: '2027-01-12T10:00:00+05:00' }),
      buildPulseReading({ bpm: 62, measuredAt: '2027-01-12T09:00:00-05:00' }),
    ];

    expect(createChartData('pulse', readings).points.map((point) => point.mean)).toEqual([
      [62],
      [61],
    ]);
  });
});

describe('calculateChartGeometry', () => {
  function calculateForPressures(readings) {
    return calculateChartGeometry({
      points: createChartData('bloodPressure', readings).points,
      range: { startDate: '2027-01-11', endDate: '2027-01-17' },
      plot: { left: 0, right: 700, top: 0, bottom: 100 },
      valueAxis: { toDisplayValue: (value) => value, thresholds: [80, 120, 181], minSpan: 60 },
      labelFontSize: 12,
    });
  }

  it('positions points on a true time axis', () => {
    const readings = ['11T12', '12T00', '17T12'].map((time) =>
      buildBPReading({ measuredAt: `2027-01-${time}:00:00+05:00` }),
    );

    const [systolic] = calculateForPressures(readings).series;

    expect(systolic.dots.map(({ x }) => Math.round(x))).toEqual([50, 100, 650]);
  });

  it('uses rounded value ticks', () => {
    const { valueTicks } = calculateForPressures([
      buildBPReading({ systolic: 137, diastolic: 83 }),
    ]);

    expect(valueTicks.map(({ value }) => value)).toEqual([80, 100, 120, 140]);
  });

  it('omits a threshold outside the axis', () => {
    const { thresholds } = calculateForPressures([buildBPReading()]);

    expect(thresholds.map(({ value }) => value)).toEqual([80, 120]);
  });
});

describe('listTimeTicks', () => {
  it('thins the ticks of a year to those that fit', () => {
    const ticks = listTimeTicks({ startDate: '2027-01-01', endDate: '2027-12-31' }, 14);

    expect(ticks.map(({ date }) => date)).toEqual([
      '2027-01-01',
      '2027-04-01',
      '2027-07-01',
      '2027-10-01',
    ]);
  });
});

describe('clusterMarkers', () => {
  it('groups markers whose targets would overlap', () => {
    expect(clusterMarkers([100, 10, 50], (x) => x, 44)).toEqual([
      { x: 10, items: [10, 50] },
      { x: 100, items: [100] },
    ]);
  });
});
