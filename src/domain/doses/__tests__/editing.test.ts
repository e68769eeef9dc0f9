import {
  createEditContext,
  describeDoses,
  EMPTY_DOSE_DIARY,
  listDoses,
  parseTime,
  saveInto,
  takeDose,
} from '../../../../test/doseFixtures';
import { applyMedicationDeletion } from '../editing';

const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';
const TWICE_DAILY = { reminderTimes: ['08:00', '20:00'] };

function getTimeToday(time) {
  return parseTime(`${TODAY} ${time}`);
}

const diary = saveInto(EMPTY_DOSE_DIARY, getTimeToday('07:00'), TWICE_DAILY);
const morningTaken = takeDose(diary, getTimeToday('08:05'), `amlodipine/${TODAY}/08:00`);

describe('new medication', () => {
  it('has no dose for a time that has passed', () => {
    const result = saveInto(EMPTY_DOSE_DIARY, getTimeToday('15:00'), TWICE_DAILY);
    expect(describeDoses(result, TODAY)).toEqual(['20:00 pending']);
  });

  it('has doses only on its weekdays', () => {
    const result = saveInto(EMPTY_DOSE_DIARY, getTimeToday('07:00'), {
      frequency: 'weekdays',
      weekdays: [7, 4],
    });
    expect(listDoses(result).map((dose) => dose.localDate)).toEqual(['2027-01-14', '2027-01-17']);
  });

  it('has no doses when taken as needed', () => {
    const result = saveInto(EMPTY_DOSE_DIARY, getTimeToday('07:00'), { frequency: 'asNeeded' });
    expect(listDoses(result)).toEqual([]);
  });

  it('stores its times sorted and without repeats', () => {
    const result = saveInto(EMPTY_DOSE_DIARY, getTimeToday('07:00'), {
      reminderTimes: ['20:00', '08:00', '20:00'],
    });
    expect(result.medications[0].reminderTimes).toEqual(['08:00', '20:00']);
  });
});

describe('time change', () => {
  const LATER_TIMES = { reminderTimes: ['09:00', '21:00'] };
  const changed = saveInto(morningTaken, getTimeToday('08:30'), LATER_TIMES);

  it('applies today before any dose is due', () => {
    const result = saveInto(diary, getTimeToday('07:30'), LATER_TIMES);
    expect(describeDoses(result, TODAY)).toEqual(['09:00 pending', '21:00 pending']);
  });

  it('keeps the times of today after a dose was taken', () => {
    expect(describeDoses(changed, TODAY)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('starts tomorrow after a dose was taken', () => {
    expect(describeDoses(changed, TOMORROW)).toEqual(['09:00 pending', '21:00 pending']);
  });

  it('keeps the times of today after a dose was due', () => {
    const result = saveInto(diary, getTimeToday('08:30'), LATER_TIMES);
    expect(describeDoses(result, TODAY)).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('keeps the original times through a second change', () => {
    const result = saveInto(changed, getTimeToday('08:40'), { reminderTimes: ['10:00'] });
    expect(describeDoses(result, TODAY)).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('keeps the original times through a pause and a resumption', () => {
    const paused = saveInto(changed, getTimeToday('08:40'), { ...LATER_TIMES, active: false });
    const result = saveInto(paused, getTimeToday('08:50'), LATER_TIMES);
    expect(describeDoses(result, TODAY)).toEqual(['08:00 taken', '20:00 pending']);
  });
});

describe('dosage change', () => {
  it('reaches only future doses', () => {
    const result = saveInto(diary, getTimeToday('08:30'), { ...TWICE_DAILY, dosage: '10 mg' });
    expect(listDoses(result, TODAY).map((dose) => dose.dosage)).toEqual(['5 mg', '10 mg']);
  });

  it('backfills unopened days with the previous dosage', () => {
    const result = saveInto(diary, parseTime('2027-01-25 07:00'), {
      ...TWICE_DAILY,
      dosage: '10 mg',
    });
    expect(listDoses(result, '2027-01-24').map((dose) => dose.dosage)).toEqual(['5 mg', '5 mg']);
  });
});

describe('pause and deletion', () => {
  const paused = saveInto(morningTaken, getTimeToday('12:00'), { ...TWICE_DAILY, active: false });

  it('removes only future pending doses on a pause', () => {
    expect(listDoses(paused).map((dose) => dose.status)).toEqual(['taken']);
  });

  it('never backfills the paused interval', () => {
    const result = saveInto(paused, parseTime('2027-01-16 12:00'), TWICE_DAILY);
    expect(listDoses(result)[1].id).toBe('amlodipine/2027-01-16/20:00');
  });

  it('keeps the named past logs of a deleted medication', () => {
    const result = applyMedicationDeletion(
      morningTaken,
      'amlodipine',
      createEditContext(getTimeToday('12:00')),
    );
    expect(listDoses(result)).toMatchObject([{ medicationName: 'Amlodipine', status: 'taken' }]);
  });
});

describe('change history', () => {
  it('records the start, dosage change, pause, resumption and stop with their dates', () => {
    let result = saveInto(diary, parseTime('2027-01-13 12:00'), { dosage: '10 mg' });
    result = saveInto(result, parseTime('2027-01-14 12:00'), { dosage: '10 mg', active: false });
    result = saveInto(result, parseTime('2027-01-15 12:00'), { dosage: '10 mg' });
    result = applyMedicationDeletion(
      result,
      'amlodipine',
      createEditContext(parseTime('2027-01-16 12:00')),
    );
    expect(
      result.medicationChanges.map((change) => [
        change.changedAt.slice(0, 10),
        change.type,
        change.previousDosage,
      ]),
    ).toEqual([
      ['2027-01-12', 'started', null],
      ['2027-01-13', 'dosageChanged', '5 mg'],
      ['2027-01-14', 'paused', null],
      ['2027-01-15', 'resumed', null],
      ['2027-01-16', 'stopped', null],
    ]);
  });

  it('records the start of a medication that was saved as paused when it becomes active', () => {
    const inactive = saveInto(EMPTY_DOSE_DIARY, getTimeToday('07:00'), { active: false });
    const result = saveInto(inactive, getTimeToday('12:00'));
    expect(result.medicationChanges).toMatchObject([
      { type: 'started', changedAt: '2027-01-12T12:00:00+05:00' },
    ]);
  });
});
