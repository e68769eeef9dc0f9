import { act } from '@testing-library/react-native';

import { describeDoses, EMPTY_DOSE_DIARY, listDoses, parseTime, saveInto } from './doseFixtures';
import {
  advanceTime,
  createPhoneServices,
  enterText,
  pickDateTime,
  press,
  readStoredDiary,
  renderApp,
} from './renderApp';

export const TODAY = '2027-01-12';

export function openMedications() {
  return press('Medications', 'tab');
}

/** Opens the Medications tab at 09:00 with one medication that was saved at savedAt. */
export async function renderWithMedication(overrides = {}, savedAt = `${TODAY} 07:00`) {
  const diary = saveInto(EMPTY_DOSE_DIARY, parseTime(savedAt), overrides);
  const services = createPhoneServices();
  services.notificationScheduler.state.permission = 'granted';
  await renderApp(
    { ...diary, doses: listDoses(diary), settings: { showsMedicineNames: true } },
    services,
  );
  await openMedications();
  return services;
}

export async function addMedicationAt(time) {
  await openMedications();
  await press('Add medicine');
  await enterText('Name', 'Amlodipine');
  await enterText('Dosage', '5 mg');
  await pickDateTime(/^Reminder time/, time);
  await press('Save');
}

export async function readTodaysDoses(services) {
  return describeDoses(await readStoredDiary(services), TODAY);
}

export async function respondToNotification({ notificationScheduler }, action) {
  const [notification] = await notificationScheduler.listPresented();
  act(() => notificationScheduler.respond(notification, action));
  await advanceTime(0);
  await advanceTime();
}
