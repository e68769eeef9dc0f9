import { openPhone } from '../../../test/backupFixtures';
import { createMedicationInput } from '../../../test/doseFixtures';
import { buildBPReading } from '../../../test/fakes/readings';
import { openStore } from '../openStore';
import { deleteAllData, removeDeletedData } from '../thunks/deleteAllData';
import { saveMedication } from '../thunks/medications';
import { synchronizeDoses } from '../thunks/synchronizeDoses';

const NOTE = 'After a walk';

async function addMedication(phone) {
  await phone.dispatch(saveMedication(createMedicationInput()));
  await phone.dispatch(synchronizeDoses());
}

async function openUsedPhone() {
  const phone = await openPhone({ bloodPressure: [buildBPReading({ note: NOTE })] });
  phone.notificationScheduler.state.permission = 'granted';
  await addMedication(phone);
  await phone.exportBackup();
  return phone;
}

const getStoredText = ({ storage }) => [...storage.rows.values()].join();

it('returns to first launch with a new anonymousId', async () => {
  const phone = await openUsedPhone();
  const { anonymousId } = phone.getDiary().settings;

  await phone.dispatch(deleteAllData());

  const { settings } = await phone.readStoredDiary();
  expect(settings.disclaimerAccepted).toBe(false);
  expect(settings.anonymousId).not.toBe(anonymousId);
});

it('leaves no row, notification or cached file', async () => {
  const phone = await openUsedPhone();

  expect(await phone.dispatch(deleteAllData())).toEqual({ isComplete: true });

  expect(getStoredText(phone)).not.toMatch(/After a walk|Amlodipine/);
  expect(await phone.notificationScheduler.listScheduled()).toEqual([]);
  expect(phone.files.sharedFiles).toEqual([]);
});

it('removes quarantined rows', async () => {
  const phone = await openUsedPhone();
  const rowKey = [...phone.storage.rows.keys()].find((key) => key.includes('bloodPressure'));
  phone.storage.rows.set(rowKey, `[{"note":"${NOTE}`);
  const store = await openStore(phone);
  await store.dispatch(saveMedication(createMedicationInput({ dosage: '10 mg' })));
  expect(phone.storage.rows.has(`quarantine:${rowKey}`)).toBe(true);

  await store.dispatch(deleteAllData());

  expect(getStoredText(phone)).not.toContain(NOTE);
});

it('keeps the diary and its reminders when the write fails', async () => {
  const phone = await openUsedPhone();
  const diary = phone.getDiary();
  phone.storage.failsWrites = true;

  await expect(phone.dispatch(deleteAllData())).rejects.toThrow('multiSet failed');

  expect(phone.getDiary()).toBe(diary);
  expect(await phone.notificationScheduler.listScheduled()).toHaveLength(7);
});

it('schedules nothing from a synchronization that overlaps the deletion', async () => {
  const phone = await openUsedPhone();

  await Promise.all([phone.dispatch(synchronizeDoses()), phone.dispatch(deleteAllData())]);

  expect(await phone.notificationScheduler.listScheduled()).toEqual([]);
});

it('reports rows that could not be removed, and removes them on retry', async () => {
  const phone = await openUsedPhone();
  const { multiRemove } = phone.storage;
  phone.storage.multiRemove = () => Promise.reject(new Error('multiRemove failed'));
  expect(await phone.dispatch(deleteAllData())).toEqual({ isComplete: false });
  phone.storage.multiRemove = multiRemove;

  expect(await phone.dispatch(removeDeletedData())).toEqual({ isComplete: true });

  expect(getStoredText(phone)).not.toContain(NOTE);
});

it.each([
  ['files', 'deleteCachedFiles'],
  ['notificationScheduler', 'clearAll'],
])('reports a failure of %s.%s and still ends the reminders', async (service, method) => {
  const phone = await openUsedPhone();
  phone[service][method] = () => Promise.reject(new Error(`${method} failed`));

  expect(await phone.dispatch(deleteAllData())).toEqual({ isComplete: false });

  expect(await phone.notificationScheduler.listScheduled()).toEqual([]);
});

it('keeps the reminders of the new diary on a late retry', async () => {
  const phone = await openUsedPhone();
  await phone.dispatch(deleteAllData());
  await addMedication(phone);

  await phone.dispatch(removeDeletedData());

  expect(await phone.notificationScheduler.listScheduled()).toHaveLength(7);
});
