import { buildBackupText, openPhone } from '../../../test/backupFixtures';
import { createMedicationInput, describeDoses, listDoses } from '../../../test/doseFixtures';
import { answerListedDose, undoAnswers } from '../thunks/doses';
import { deleteMedication, saveMedication } from '../thunks/medications';
import { synchronizeDoses } from '../thunks/synchronizeDoses';

const toIsoTime = (text) => `${text.replace(' ', 'T')}:00+05:00`;

/** Amlodipine daily at 08:00, saved on 2027-01-01 at 07:00. */
async function openPhoneWithMedication() {
  const phone = await openPhone({}, toIsoTime('2027-01-01 07:00'));
  phone.notificationScheduler.state.permission = 'granted';
  await phone.dispatch(saveMedication(createMedicationInput()));
  return phone;
}

async function synchronizeAt(phone, time) {
  phone.clock.setTime(toIsoTime(time));
  await phone.dispatch(synchronizeDoses());
}

function answerFirstDose(phone, status) {
  return phone.dispatch(answerListedDose(listDoses(phone.getDiary())[0], status));
}

function listStatusesBefore(phone, date) {
  return listDoses(phone.getDiary())
    .filter(({ localDate }) => localDate < date)
    .map(({ status }) => status);
}

describe('on a new phone', () => {
  async function restoreOnNewPhone(oldPhone, time) {
    const newPhone = await openPhone(null, toIsoTime(time));
    await newPhone.restoreFile(await oldPhone.exportBackup());
    return newPhone;
  }

  it('records no missed dose between the backup and the restore', async () => {
    const oldPhone = await openPhoneWithMedication();
    await answerFirstDose(oldPhone, 'taken');

    const phone = await restoreOnNewPhone(oldPhone, '2027-01-20 12:00');
    await synchronizeAt(phone, '2027-01-20 23:00');

    expect(listStatusesBefore(phone, '2027-01-21')).toEqual(['taken']);
  });

  it('does not mark a dose as missed that became due shortly before the restore', async () => {
    const phone = await restoreOnNewPhone(await openPhoneWithMedication(), '2027-01-03 08:30');
    await synchronizeAt(phone, '2027-01-03 11:00');

    expect(describeDoses(phone.getDiary(), '2027-01-03')).toEqual([]);
  });

  it('keeps a dose open that was due at the backup and is not yet overdue', async () => {
    const oldPhone = await openPhoneWithMedication();
    await synchronizeAt(oldPhone, '2027-01-01 08:10');

    const phone = await restoreOnNewPhone(oldPhone, '2027-01-01 08:20');

    expect(describeDoses(phone.getDiary(), '2027-01-01')).toEqual(['08:00 pending']);
  });

  it('records no missed dose when the new phone is in a later time zone', async () => {
    const phone = await openPhone(null, toIsoTime('2027-01-02 07:30'));
    phone.clock.setTimeZone('Asia/Tokyo');

    await phone.restoreFile(await (await openPhoneWithMedication()).exportBackup());

    expect(listStatusesBefore(phone, '2027-01-03')).toEqual([]);
  });

  it('asks for permission and schedules the next 7 reminders', async () => {
    const phone = await restoreOnNewPhone(await openPhoneWithMedication(), '2027-01-20 12:00');
    await phone.dispatch(synchronizeDoses());

    expect(await phone.notificationScheduler.listScheduled()).toHaveLength(7);
  });

  it('does not ask for permission when the backup has no reminders', async () => {
    const phone = await openPhone(null);

    await phone.restoreFile(await buildBackupText());

    expect(phone.notificationScheduler.state.permission).toBe('undetermined');
  });

  it('succeeds when the permission request fails', async () => {
    const phone = await openPhone(null);
    phone.notificationScheduler.requestPermission = () => Promise.reject(new Error('No activity'));

    await phone.restoreFile(await (await openPhoneWithMedication()).exportBackup());

    expect(phone.getDiary().medications).toHaveLength(1);
  });
});

describe('in a diary that has the medication', () => {
  it('replaces a missed dose with the answer in the backup, although that is older', async () => {
    const phone = await openPhoneWithMedication();
    await answerFirstDose(phone, 'taken');
    const text = await phone.exportBackup();
    await synchronizeAt(phone, '2027-01-01 12:00');
    await phone.dispatch(undoAnswers([listDoses(phone.getDiary())[0]]));

    await phone.restoreFile(text);

    expect(describeDoses(phone.getDiary(), '2027-01-01')).toEqual(['08:00 taken']);
  });

  it('keeps an answer that the backup has as missed', async () => {
    const phone = await openPhoneWithMedication();
    await synchronizeAt(phone, '2027-01-01 12:00');
    const text = await phone.exportBackup();
    await answerFirstDose(phone, 'skipped');

    await phone.restoreFile(text);

    expect(describeDoses(phone.getDiary(), '2027-01-01')).toEqual(['08:00 skipped']);
  });

  it('uses the later of two answers', async () => {
    const [phone, otherPhone] = [await openPhoneWithMedication(), await openPhoneWithMedication()];
    await answerFirstDose(phone, 'taken');
    await synchronizeAt(otherPhone, '2027-01-01 07:30');
    await answerFirstDose(otherPhone, 'skipped');

    await phone.restoreFile(await otherPhone.exportBackup());

    expect(describeDoses(phone.getDiary(), '2027-01-01')).toEqual(['08:00 skipped']);
  });

  it('still backfills the doses that the diary itself missed', async () => {
    const phone = await openPhoneWithMedication();
    phone.clock.setTime(toIsoTime('2027-01-13 07:00'));

    await phone.restoreFile(await buildBackupText());

    expect(listStatusesBefore(phone, '2027-01-13')).toEqual(Array(12).fill('missed'));
  });

  it.each([
    ['deleted', deleteMedication('amlodipine')],
    ['paused', saveMedication(createMedicationInput({ active: false }))],
  ])('restarts no reminder for a medication %s after the backup', async (_name, change) => {
    const phone = await openPhoneWithMedication();
    const text = await phone.exportBackup();
    await synchronizeAt(phone, '2027-01-01 07:30');
    await phone.dispatch(change);

    await phone.restoreFile(text);

    expect(await phone.notificationScheduler.listScheduled()).toEqual([]);
    expect(listDoses(phone.getDiary())).toEqual([]);
  });

  it('stops a medication that the backup records as stopped later', async () => {
    const [phone, otherPhone] = [await openPhoneWithMedication(), await openPhoneWithMedication()];
    await synchronizeAt(otherPhone, '2027-01-01 07:30');
    await otherPhone.dispatch(deleteMedication('amlodipine'));

    await phone.restoreFile(await otherPhone.exportBackup());

    expect(phone.getDiary().medications).toEqual([]);
  });

  it('restores a stopped medication that the backup edited after the stop', async () => {
    const [phone, otherPhone] = [await openPhoneWithMedication(), await openPhoneWithMedication()];
    await phone.dispatch(deleteMedication('amlodipine'));
    await synchronizeAt(otherPhone, '2027-01-01 07:30');
    await otherPhone.dispatch(saveMedication(createMedicationInput({ dosage: '10 mg' })));

    await phone.restoreFile(await otherPhone.exportBackup());

    expect(phone.getDiary().medications).toMatchObject([{ dosage: '10 mg' }]);
  });
});
