import {
  EMPTY_DOSE_DIARY,
  NEW_YORK,
  parseTime,
  saveInto,
  TASHKENT,
} from '../../../../test/doseFixtures';
import { findNotifiedDoses } from '../responses';

const { doses } = saveInto(EMPTY_DOSE_DIARY, parseTime('2027-01-10 07:00'), {
  reminderTimes: ['08:00', '23:50'],
});

function findDate(trigger, deliveredAt) {
  const subject = { type: 'dose', medicationIds: ['amlodipine'], time: trigger.time, date: null };
  const notification = {
    request: { trigger, subject, timeZoneId: TASHKENT },
    deliveredAtMs: deliveredAt.epochMs,
  };
  return findNotifiedDoses(doses, notification, deliveredAt.timeZone)[0].localDate;
}

const DAILY = { type: 'daily', time: '08:00' };

it('uses the date of the delivery', () => {
  expect(findDate(DAILY, parseTime('2027-01-12 08:00'))).toBe('2027-01-12');
});

it('uses the previous date for an alarm that was delayed past midnight', () => {
  expect(
    findDate({ type: 'weekly', weekday: 2, time: '23:50' }, parseTime('2027-01-13 00:20')),
  ).toBe('2027-01-12');
});

it('tolerates a delivery just before the minute', () => {
  const deliveredAt = parseTime('2027-01-12 08:00');
  expect(findDate(DAILY, { ...deliveredAt, epochMs: deliveredAt.epochMs - 500 })).toBe(
    '2027-01-12',
  );
});

it('uses the date of the previous zone for an alarm that fired in it', () => {
  expect(findDate(DAILY, parseTime('2027-01-11 22:00', NEW_YORK))).toBe('2027-01-12');
});

it('uses the date of the new zone for an alarm that followed it', () => {
  expect(findDate({ type: 'daily', time: '23:50' }, parseTime('2027-01-11 23:50', NEW_YORK))).toBe(
    '2027-01-11',
  );
});
