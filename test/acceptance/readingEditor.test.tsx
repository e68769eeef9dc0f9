import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBMIEntry,
  buildBPReading,
  buildGlucoseReading,
  buildPulseReading,
} from '../fakes/readings';
import {
  advanceTime,
  enterText,
  pickDateTime,
  press,
  readStoredReadings,
  renderApp,
} from '../renderApp';

const CARD_NAMES = {
  bloodPressure: /^Blood pressure/,
  pulse: /^Pulse/,
  glucose: /^Glucose/,
  bmi: /^BMI/,
};
const ROW_NAME = /^\d.*\d:\d\d/;

async function fillNewReading() {
  const services = await renderApp();
  await press('Add blood pressure');
  await enterText('Systolic', '128');
  await enterText('Diastolic', '82');
  return services;
}

async function openStoredReading(metric, reading, settings = {}) {
  const services = await renderApp({ [metric]: [reading], settings });
  await press(CARD_NAMES[metric]);
  await press(ROW_NAME);
  return services;
}

function readPressures(services) {
  return readStoredReadings(services, 'bloodPressure');
}

describe('date and time', () => {
  it('are the moment of Save while untouched', async () => {
    const services = await fillNewReading();
    services.clock.setTime('2027-01-13T00:05:10+05:00');
    await press('Save');
    expect(await readPressures(services)).toMatchObject([
      { measuredAt: '2027-01-13T00:05:10+05:00' },
    ]);
  });

  it('are saved as picked, and History opens on that date', async () => {
    const services = await fillNewReading();
    await pickDateTime(/^Date/, '2026-12-24');
    await pickDateTime(/^Time/, '19:30');
    await press('Save');
    expect(screen.getByRole('button', { name: /^128\/82/ })).toBeVisible();
    expect(await readPressures(services)).toMatchObject([
      { measuredAt: '2026-12-24T19:30:00+05:00' },
    ]);
  });

  it('are refused in the future', async () => {
    const services = await fillNewReading();
    await pickDateTime(/^Time/, '09:30');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/This time is in the future/);
    expect(await readPressures(services)).toEqual([]);
  });
});

describe('saving', () => {
  it.each([0, 100])('adds one reading for two taps %d ms apart', async (intervalMs) => {
    const services = await fillNewReading();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    if (intervalMs > 0) await advanceTime(intervalMs);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readPressures(services)).toHaveLength(1);
    expect(services.analytics.events.filter(({ name }) => name === 'entryAdded')).toHaveLength(1);
  });

  it('keeps the values after a failed write, and the retry adds one reading', async () => {
    const services = await fillNewReading();
    services.storage.failsWrites = true;
    await press('Save');
    expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('128');

    services.storage.failsWrites = false;
    await press('Try again');
    expect(await readPressures(services)).toMatchObject([{ systolic: 128, diastolic: 82 }]);
  });
});

describe('closing', () => {
  it('leaves an untouched form at once', async () => {
    await openStoredReading('bmi', buildBMIEntry());
    await press('Close');
    expect(screen.getByRole('button', { name: ROW_NAME })).toBeVisible();
  });

  it('asks about a changed value and keeps it on "Keep editing"', async () => {
    await fillNewReading();
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('128');
  });

  it('asks about a changed note and stores nothing on "Discard"', async () => {
    const reading = buildBPReading();
    const services = await openStoredReading('bloodPressure', reading);
    await enterText('Note', 'Draft');
    await press('Close');
    await press('Discard');
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(await readPressures(services)).toEqual([reading]);
  });
});

describe('editing', () => {
  const imported = { measuredAt: '2027-01-11T07:42:17-08:00', importId: 'import-1' };

  it.each([
    ['bloodPressure', buildBPReading({ ...imported, position: null, arm: null })],
    ['pulse', buildPulseReading({ measuredAt: imported.measuredAt, signalQuality: 'poor' })],
    ['glucose', buildGlucoseReading({ ...imported, valueMgDl: 130.37, context: null })],
    ['bmi', buildBMIEntry({ ...imported, heightCm: 182.3, weightKg: 81.647 })],
  ])('only the note of a %s reading changes no other value', async (metric, reading) => {
    const settings = { unitSystem: 'imperial', glucoseUnit: 'mmolL' };
    const services = await openStoredReading(metric, reading, settings);
    await enterText('Note', 'Checked');
    await press('Save');
    expect(await readStoredReadings(services, metric)).toEqual([
      { ...reading, note: 'Checked', updatedAt: expect.stringContaining('2027-01-12T04:00') },
    ]);
  });

  it('a value recomputes the category', async () => {
    const services = await openStoredReading('bloodPressure', buildBPReading());
    await enterText('Systolic', '145');
    await press('Save');
    expect(await readPressures(services)).toMatchObject([{ systolic: 145, category: 'stage2' }]);
  });

  it('the date moves the reading to another month without leaving a copy', async () => {
    const services = await openStoredReading('bloodPressure', buildBPReading());
    await pickDateTime(/^Date/, '2026-12-31');
    await press('Save');
    expect(await readPressures(services)).toMatchObject([
      { measuredAt: '2026-12-31T08:00:00+05:00' },
    ]);
  });

  it('the BPM of a camera reading says that it becomes a hand entry', async () => {
    await openStoredReading('pulse', buildPulseReading());
    await enterText('Pulse', '75');
    expect(screen.getByText(/saved as entered by hand/)).toBeVisible();
    await press('Save');
    expect(screen.getByRole('button', { name: /^75.*Entered by hand/ })).toBeVisible();
  });

  it('offers Delete, which Undo reverts', async () => {
    const reading = buildBPReading();
    const services = await openStoredReading('bloodPressure', reading);
    await press('Delete reading');
    expect(await readPressures(services)).toEqual([]);
    await press('Undo');
    expect(await readPressures(services)).toEqual([reading]);
  });
});
