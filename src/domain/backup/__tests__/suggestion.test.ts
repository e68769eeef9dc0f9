import {
  listDoses,
  EMPTY_DOSE_DIARY,
  parseTime,
  saveInto,
  takeDose,
} from '../../../../test/doseFixtures';
import { buildDiary } from '../../../../test/fakes/diary';
import { buildBPReading, buildGlucoseReading } from '../../../../test/fakes/readings';
import { isBackupDue } from '../suggestion';

function buildDiaryWithReadings(dates, backupStatus = {}) {
  return buildDiary({
    bloodPressure: dates.map((date) => buildBPReading({ measuredAt: `${date}T08:00:00+05:00` })),
    backupStatus: { lastBackupAt: null, suggestionDismissedAt: null, ...backupStatus },
  });
}

it.each([
  [[], false],
  [['2026-01-01'], false],
  [['2026-12-14', '2027-01-11'], false],
  [['2026-12-14', '2027-01-12'], true],
])('with no backup and readings on %j returns %s', (dates, expected) => {
  expect(isBackupDue(buildDiaryWithReadings(dates))).toBe(expected);
});

it.each(['lastBackupAt', 'suggestionDismissedAt'])('ignores readings before %s', (field) => {
  const dates = ['2026-06-01', '2026-12-14', '2026-12-15', '2027-01-12'];

  expect(isBackupDue(buildDiaryWithReadings(dates, { [field]: '2026-12-14T04:00:00.000Z' }))).toBe(
    false,
  );
});

it('is due again after 30 more days of readings', () => {
  const backupStatus = { suggestionDismissedAt: '2026-12-14T02:00:00.000Z' };

  expect(isBackupDue(buildDiaryWithReadings(['2026-12-14', '2027-01-12'], backupStatus))).toBe(
    true,
  );
});

it.each([
  ['2027-01-09T04:00:00.000Z', false],
  ['2027-01-11T04:00:00.000Z', true],
])(
  'with old readings imported at %s and a backup on 2027-01-10 returns %s',
  (importedAt, expected) => {
    const diary = buildDiary({
      bloodPressure: ['2024-01-01', '2024-06-01'].map((date) =>
        buildBPReading({ measuredAt: `${date}T08:00:00+05:00`, importId: 'import' }),
      ),
      imports: [{ id: 'import', fileName: 'old.csv', readingCount: 2, importedAt }],
      backupStatus: { lastBackupAt: '2027-01-10T04:00:00.000Z', suggestionDismissedAt: null },
    });

    expect(isBackupDue(diary)).toBe(expected);
  },
);

it('counts all metrics together', () => {
  const diary = buildDiary({
    bloodPressure: [buildBPReading({ measuredAt: '2026-12-01T08:00:00+05:00' })],
    glucose: [buildGlucoseReading({ measuredAt: '2027-01-12T08:00:00+05:00' })],
  });

  expect(isBackupDue(diary)).toBe(true);
});

it.each([
  ['2026-12-29', false],
  ['2026-12-30', true],
])('with doses from 2026-12-01 to %s, and pending ones after, returns %s', (date, expected) => {
  const savedDiary = saveInto(EMPTY_DOSE_DIARY, parseTime('2026-12-01 07:00'));
  const doseDiary = takeDose(savedDiary, parseTime(`${date} 08:05`), `amlodipine/${date}/08:00`);

  expect(isBackupDue(buildDiary({ doses: listDoses(doseDiary) }))).toBe(expected);
});
