import { buildDiary } from '../../../../test/fakes/diary';
import { buildBPReading } from '../../../../test/fakes/readings';
import { buildWeek, repeatSession } from '../../../../test/monitoringFixtures';
import { getPlanGrid, listCells, listElapsedDays } from '../grid';
import { getSessionStatus } from '../progress';

function getGrid(contents) {
  const { monitoringPlans, bloodPressure } = buildDiary(contents);
  return getPlanGrid(monitoringPlans[0], bloodPressure);
}

function listSystolicValues(contents) {
  return listCells(getGrid(contents)).flatMap(({ readings }) =>
    readings.map(({ systolic }) => systolic),
  );
}

function editLastReading(week, change) {
  const editedReading = { ...week.bloodPressure.at(-1), ...change };
  return { ...week, bloodPressure: [...week.bloodPressure.slice(0, -1), editedReading] };
}

describe('getPlanGrid', () => {
  const week = buildWeek('2027-01-12', ['130/80 120/70']);

  it('has the current value of an edited reading', () => {
    expect(listSystolicValues(editLastReading(week, { systolic: 125 }))).toEqual([130, 125]);
  });

  it('ignores a deleted reading', () => {
    expect(listSystolicValues({ ...week, bloodPressure: week.bloodPressure.slice(1) })).toEqual([
      120,
    ]);
  });

  it.each(['2027-01-12T20:00:00+05:00', '2027-01-13T07:42:00+05:00'])(
    'ignores a reading that was moved out of its session to %s',
    (measuredAt) => {
      expect(listSystolicValues(editLastReading(week, { measuredAt }))).toEqual([130]);
    },
  );

  it('ignores a reading that was added outside the guided flow', () => {
    const bloodPressure = [...week.bloodPressure, buildBPReading({ systolic: 150 })];
    expect(listSystolicValues({ ...week, bloodPressure })).toEqual([130, 120]);
  });

  it('finds a last reading that was saved just after midnight in the next month', () => {
    const fullWeek = buildWeek('2027-01-25', repeatSession('130/80', 14));
    const grid = getGrid(editLastReading(fullWeek, { measuredAt: '2027-02-01T00:01:00+05:00' }));
    expect(grid[6].evening.readings).toHaveLength(2);
  });
});

describe('listElapsedDays', () => {
  it('omits the days after today', () => {
    expect(listElapsedDays(getGrid(buildWeek('2027-01-12')), '2027-01-14')).toHaveLength(3);
  });

  it('omits the empty days since the week was stopped', () => {
    const grid = getGrid(buildWeek('2027-01-12', [], { stoppedOn: '2027-01-14' }));
    expect(listElapsedDays(grid, '2027-01-20')).toHaveLength(2);
  });
});

describe('getSessionStatus', () => {
  it.each([
    ['', '03:59', 'upcoming'],
    ['', '04:00', 'due'],
    ['', '12:00', 'missed'],
    ['130/80', '12:14', 'due'],
    ['130/80', '12:15', 'partial'],
    ['130/80 130/80', '08:00', 'complete'],
  ])('returns for a morning with readings "%s" at %s: %s', (sessionText, time, expected) => {
    const [{ morning }] = getGrid(buildWeek('2027-01-12', [sessionText]));
    expect(getSessionStatus(morning, false, `2027-01-12T${time}:00+05:00`)).toBe(expected);
  });

  it('does not count the sessions after a stop as missed', () => {
    const grid = getGrid(buildWeek('2027-01-12', [], { stoppedOn: '2027-01-13' }));
    expect(getSessionStatus(grid[2].morning, true, '2027-01-20T09:00:00+05:00')).toBe('unplanned');
  });
});
