import { ALL_DATES } from '../dates/period';
import { changePartitions, getRecordsInRange } from '../partitions';
import { READING_SCHEME } from '../readings/partitionScheme';

const december = { id: 'december', measuredAt: '2026-12-31T23:30:00-05:00' };
const january = { id: 'january', measuredAt: '2027-01-02T08:00:00+05:00' };
const march = { id: 'march', measuredAt: '2027-03-02T08:00:00+05:00' };
const partitions = changePartitions({}, { saved: [march, january, december] }, READING_SCHEME);

describe('changePartitions', () => {
  it('assigns a record to its wall-clock month', () => {
    expect(partitions['2026-12']).toEqual([december]);
  });

  it('orders a month by instant', () => {
    const later = { id: 'later', measuredAt: '2027-01-02T01:00:00-05:00' };
    const result = changePartitions(partitions, { saved: [later] }, READING_SCHEME);
    expect(result['2027-01']).toEqual([january, later]);
  });

  it('keeps the reference of an unchanged month', () => {
    const result = changePartitions(partitions, { removed: [march] }, READING_SCHEME);
    expect(result['2027-01']).toBe(partitions['2027-01']);
  });

  it('moves a record between months and drops the emptied month', () => {
    const moved = { ...march, measuredAt: '2027-01-20T08:00:00+05:00' };
    const change = { removed: [march], saved: [moved] };
    expect(changePartitions(partitions, change, READING_SCHEME)).toEqual({
      '2026-12': [december],
      '2027-01': [january, moved],
    });
  });
});

describe('getRecordsInRange', () => {
  it('reads a week that spans two years', () => {
    const range = { startDate: '2026-12-28', endDate: '2027-01-03' };
    expect(getRecordsInRange(partitions, range, READING_SCHEME)).toEqual([december, january]);
  });

  it('excludes records of a touched month that lie outside the range', () => {
    const range = { startDate: '2027-01-03', endDate: '2027-03-31' };
    expect(getRecordsInRange(partitions, range, READING_SCHEME)).toEqual([march]);
  });

  it('returns every record oldest first for ALL_DATES', () => {
    const records = getRecordsInRange(partitions, ALL_DATES, READING_SCHEME);
    expect(records).toEqual([december, january, march]);
  });
});
