import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates/localDate';
import { listDoses, NEW_YORK } from '../doseFixtures';
import {
  openMedications,
  renderWithMedication,
  addMedicationAt,
  readTodaysDoses,
} from '../medicationSteps';
import {
  advanceTime,
  enterText,
  pickDateTime,
  press,
  readStoredDiary,
  renderApp,
  setAppState,
} from '../renderApp';

describe('doses', () => {
  it('undoes an answer', async () => {
    const services = await renderWithMedication();
    await press('Skip: Amlodipine, 08:00');
    await press('Undo');
    expect(await readTodaysDoses(services)).toEqual(['08:00 pending']);
  });

  it('withdraws Undo when the dose is opened for correction', async () => {
    await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    await press(/^Amlodipine, 5 mg, 08:00/);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('withdraws the Undo of a deleted dose when all data is deleted', async () => {
    await renderWithMedication({ frequency: 'asNeeded' });
    await press('Record dose: Amlodipine');
    await press('Dose history');
    await press(/^Amlodipine, 5 mg, Taken/);
    await press('Delete dose');
    await press('Back');
    await press('Settings', 'tab');
    await press('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    expect(screen.getByText('Undo')).toBeVisible();

    await press('Delete everything');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('answers a dose from Home', async () => {
    const services = await renderWithMedication();
    await press('Home', 'tab');
    await press('Taken: Amlodipine, 08:00');
    expect(await readTodaysDoses(services)).toEqual(['08:00 taken']);
  });

  it('marks a dose as missed while the app is open', async () => {
    const services = await renderWithMedication();
    services.clock.advanceBy(MS_PER_HOUR);
    await advanceTime(MS_PER_MINUTE);
    expect(screen.getByText('Missed')).toBeVisible();
  });

  it('logs an as-needed dose in one tap and shows when it was taken', async () => {
    await renderWithMedication({ frequency: 'asNeeded' });
    await press('Record dose: Amlodipine');
    expect(screen.getByText('Last taken: Today, 09:00')).toBeVisible();
  });

  it('shows when each medicine was last taken after a time-zone change', async () => {
    const services = await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    services.clock.advanceBy(14 * MS_PER_HOUR);
    services.clock.setTimeZone(NEW_YORK);
    await setAppState('active');
    expect(screen.getByText('Last taken: 14 h ago')).toBeVisible();
  });

  it('corrects a missed dose and its time from the history', async () => {
    const services = await renderWithMedication({}, '2027-01-11 07:00');
    await press('Dose history');
    await press('Amlodipine, 5 mg, 08:00, Missed');
    await press('Taken', 'radio');
    await pickDateTime(/^Time/, '08:20');
    await press('Save');

    expect(listDoses(await readStoredDiary(services))[0]).toMatchObject({
      status: 'taken',
      actedAt: '2027-01-11T08:20:00+05:00',
    });
  });

  it('refuses a correction in the future', async () => {
    await renderWithMedication();
    await press(/^Amlodipine, 5 mg, 08:00/);
    await press('Taken', 'radio');
    await pickDateTime(/^Time/, '11:00');
    await press('Save');
    expect(screen.getByText(/This time is in the future/)).toBeVisible();
  });
});

describe('editor', () => {
  it('names every missing value', async () => {
    await renderApp();
    await openMedications();
    await press('Add medicine');
    await press('Some days', 'radio');
    await press('Remove 08:00');
    await press('Save');

    expect(screen.getByText('Enter the name of the medicine.')).toBeVisible();
    expect(screen.getByText('Choose at least one day.')).toBeVisible();
    expect(screen.getByText('Add at least one reminder time.')).toBeVisible();
  });

  it('says that a time change starts tomorrow once a dose was due', async () => {
    await renderWithMedication();
    await press(/Daily at 08:00/);
    await pickDateTime(/^Reminder time/, '10:00');
    expect(screen.getByText(/the new schedule starts tomorrow/)).toBeVisible();
  });

  it('asks before discarding changes', async () => {
    await renderWithMedication();
    await press(/Daily at 08:00/);
    await enterText('Dosage', '10 mg');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('saves one medication on retry after a failed write', async () => {
    const services = await renderApp();
    services.storage.failsWrites = true;
    await addMedicationAt('20:00');
    services.storage.failsWrites = false;
    await press('Try again');
    expect((await readStoredDiary(services)).medications).toMatchObject([{ name: 'Amlodipine' }]);
  });

  it('cancels the reminders of a paused medication and sets it apart', async () => {
    const services = await renderWithMedication();
    await press(/Daily at 08:00/);
    await press(/^Active/, 'switch');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeVisible();
    expect(await services.notificationScheduler.listScheduled()).toEqual([]);
  });

  it('keeps the named logs of a deleted medication in the history', async () => {
    await renderWithMedication();
    await press('Taken: Amlodipine, 08:00');
    await press(/Daily at 08:00/);
    await press('Delete medicine');
    await press('Delete');
    await press('Dose history');

    expect(
      screen.getByRole('button', { name: 'Amlodipine, 5 mg, 08:00, Taken 09:00' }),
    ).toBeVisible();
  });
});
