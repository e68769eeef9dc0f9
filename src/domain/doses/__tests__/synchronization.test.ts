import {
  BERLIN,
  describeDoses,
  EMPTY_DOSE_DIARY,
  listDoses,
  NEW_YORK,
  parseTime,
  saveInto,
  takeDose,
} from '../../../../test/doseFixtures';
import { toInstant } from '../../dates/timestamp';
import { reconcileDoses } from '../synchronization';

const diary = saveInto(EMPTY_DOSE_DIARY, parseTime('2027-01-12 07:00'));

describe('elapsed time', () => {
  it('extends the logs to 7 days ahead', () => {
    const result = reconcileDoses(diary, parseTime('2027-01-14 07:00'));
    expect(listDoses(result).at(-1).localDate).toBe('2027-01-21');
  });

  it('returns the same diary when nothing changed', () => {
    expect(reconcileDoses(diary, parseTime('2027-01-12 09:59'))).toBe(diary);
  });

  it('stores nothing for a diary without medications', () => {
    expect(reconcileDoses(EMPTY_DOSE_DIARY, parseTime('2027-01-12 07:00'))).toBe(EMPTY_DOSE_DIARY);
  });

  it('marks a dose as missed exactly 2 hours after its time', () => {
    const result = reconcileDoses(diary, parseTime('2027-01-12 10:00'));
    expect(describeDoses(result, '2027-01-12')).toEqual(['08:00 missed']);
  });

  it('backfills 12 unopened days as missed', () => {
    const result = reconcileDoses(diary, parseTime('2027-01-24 07:00'));
    expect(listDoses(result).filter((dose) => dose.status === 'missed')).toHaveLength(12);
  });

  it('backfills at most 366 days beyond the stored logs', () => {
    const result = reconcileDoses(diary, parseTime('2037-01-12 07:00'));
    expect(listDoses(result)[8].localDate).toBe('2036-01-12');
  });

  it('keeps the reference of a month that did not change', () => {
    const march = reconcileDoses(diary, parseTime('2027-03-10 12:00'));
    const result = reconcileDoses(march, parseTime('2027-03-11 12:00'));
    expect(result.doses['2027-02']).toBe(march.doses['2027-02']);
  });

  it('reopens doses that were missed under a clock that ran ahead', () => {
    const ahead = reconcileDoses(diary, parseTime('2027-06-01 12:00'));
    const result = reconcileDoses(ahead, parseTime('2027-01-12 07:30'));
    expect(new Set(listDoses(result).map((dose) => dose.status))).toEqual(new Set(['pending']));
  });
});

describe('restored backup', () => {
  it('records nothing between the backup and the restore', () => {
    const now = parseTime('2027-05-03 12:00');
    const doseSynchronization = {
      ...diary.doseSynchronization,
      synchronizedAt: toInstant(now.epochMs),
    };
    const result = reconcileDoses({ ...diary, doseSynchronization }, now);
    expect(listDoses(result)[0].localDate).toBe('2027-05-04');
  });

  it('adds no dose to a date that was answered at another time', () => {
    const now = parseTime('2027-01-12 08:30');
    const taken = takeDose(diary, now, 'amlodipine/2027-01-12/08:00');
    const medications = [{ ...taken.medications[0], reminderTimes: ['09:00'] }];
    const result = reconcileDoses({ ...taken, medications }, now);
    expect(describeDoses(result, '2027-01-12')).toEqual(['08:00 taken']);
  });
});

describe('time-zone change', () => {
  it('continues when Intl rejects the id of the previous zone', () => {
    const doseSynchronization = { ...diary.doseSynchronization, timeZoneId: 'GMT+05:00' };
    const result = reconcileDoses({ ...diary, doseSynchronization }, parseTime('2027-01-12 07:30'));
    expect(result.doseSynchronization.timeZoneId).toBe('Asia/Tashkent');
  });

  const taken = takeDose(diary, parseTime('2027-01-12 08:05'), 'amlodipine/2027-01-12/08:00');
  const inNewYork = reconcileDoses(taken, parseTime('2027-01-12 06:00', NEW_YORK));

  it('does not repeat a taken dose when its time occurs again', () => {
    expect(describeDoses(inNewYork, '2027-01-12')).toEqual(['08:00 taken']);
  });

  it('keeps the wall-clock time of pending doses', () => {
    expect(listDoses(inNewYork, '2027-01-13')[0].scheduledAt).toBe('2027-01-13T08:00:00-05:00');
  });

  it('keeps an unanswered dose pending when its time is still ahead in the new zone', () => {
    const result = reconcileDoses(diary, parseTime('2027-01-12 06:00', NEW_YORK));
    expect(describeDoses(result, '2027-01-12')).toEqual(['08:00 pending']);
  });

  it('does not backfill the morning before the medication was saved', () => {
    const saved = saveInto(EMPTY_DOSE_DIARY, parseTime('2027-01-12 15:00'));
    const result = reconcileDoses(saved, parseTime('2027-01-12 20:00', NEW_YORK));
    expect(describeDoses(result, '2027-01-12')).toEqual([]);
  });

  it('sets the notice', () => {
    expect(inNewYork.doseSynchronization.hasTimeZoneNotice).toBe(true);
  });

  it('sets no notice for a zone with the same offset', () => {
    const result = reconcileDoses(diary, parseTime('2027-01-12 07:30', 'Asia/Samarkand'));
    expect(result.doseSynchronization.hasTimeZoneNotice).toBe(false);
  });
});

describe('daylight saving', () => {
  it('moves a skipped 02:30 to 03:30', () => {
    const result = saveInto(EMPTY_DOSE_DIARY, parseTime('2027-03-27 12:00', BERLIN), {
      reminderTimes: ['02:30'],
    });
    expect(listDoses(result, '2027-03-28')[0].scheduledAt).toBe('2027-03-28T03:30:00+02:00');
  });

  it('logs a repeated 01:30 once', () => {
    const saved = saveInto(EMPTY_DOSE_DIARY, parseTime('2027-11-06 12:00', NEW_YORK), {
      reminderTimes: ['01:30'],
    });
    const result = reconcileDoses(saved, parseTime('2027-11-07 12:00', NEW_YORK));
    expect(describeDoses(result, '2027-11-07')).toEqual(['01:30 missed']);
  });
});
