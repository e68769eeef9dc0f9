import { screen } from '@testing-library/react-native';

import { buildBMIEntry, buildBPReading, buildGlucoseReading } from '../fakes/readings';
import { enterText, press, readStoredReadings, renderApp, restartApp } from '../renderApp';

const PRESSURE_FILE =
  'Date,Time,SYS,DIA\n2026-03-14,21:40,134,86\n2026-03-15,,121,78\n2026-03-16,7:00,1210,78';
const WEIGHT_FILE = 'Date,Weight (kg)\n2026-03-14 07:00,81';

async function openImport() {
  await press('Settings', 'tab');
  await press(/^Import readings/);
}

async function openExport() {
  await press('Settings', 'tab');
  await press(/^Export to a spreadsheet/);
}

async function previewFile(content, contents = {}, byteCount = undefined) {
  const services = await renderApp(contents);
  await openImport();
  services.files.setNextPickedFile('old.csv', content, byteCount);
  await press('Choose a file');
  return services;
}

describe('import', () => {
  it('previews the range, missing times and skipped rows before saving', async () => {
    const services = await previewFile(PRESSURE_FILE);

    expect(screen.getByText('14 Mar 2026 – 15 Mar 2026')).toBeVisible();
    expect(screen.getByText('1 reading has no time and will be saved at 12:00.')).toBeVisible();
    expect(screen.getByText('Line 4 · 1210/78')).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toEqual([]);
  });

  it('saves the readings and undoes the import after a restart', async () => {
    const services = await previewFile(PRESSURE_FILE);
    await press('Import 2 readings');
    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(2);

    await restartApp(services);
    await openImport();
    await press('Undo import of old.csv');
    await press('Undo import');

    expect(await readStoredReadings(services, 'bloodPressure')).toEqual([]);
  });

  it('asks for the date order and the weight unit', async () => {
    const services = await previewFile('Date,Weight\n03/04/2026,176', {
      bmi: [buildBMIEntry({ heightCm: 177.8 })],
    });
    expect(screen.getByText('Answer above to continue')).toBeVisible();

    await press(/^4 March 2026/, 'radio');
    await press('lb', 'radio');
    await press('Import 1 reading');

    expect((await readStoredReadings(services, 'bmi'))[0]).toMatchObject({
      measuredAt: '2026-03-04T12:00:00+05:00',
      weightKg: expect.closeTo(79.83),
      heightCm: 177.8,
    });
  });

  it('asks whose readings to import and what 13/8 means', async () => {
    const services = await previewFile('Date;User;BP\n2026-03-14;A;11/7\n2026-03-14;B;13/8');

    await press('B', 'radio');
    await press(/^130\/80 mmHg/, 'radio');
    await press('Import 1 reading');

    expect(await readStoredReadings(services, 'bloodPressure')).toMatchObject([
      { systolic: 130, diastolic: 80 },
    ]);
  });

  it('needs a height before it saves a weight', async () => {
    const services = await previewFile(WEIGHT_FILE, { settings: { unitSystem: 'imperial' } });
    await press('Import 1 reading');
    expect(screen.getByText(/1.ft.8.in .* 8.ft.2.in/)).toBeVisible();

    await enterText(/feet/i, '5');
    await enterText(/inches/i, '10');
    await press('Import 1 reading');

    expect(await readStoredReadings(services, 'bmi')).toMatchObject([{ heightCm: 177.8 }]);
  });

  it('reads unknown columns once the user assigns them', async () => {
    const services = await previewFile('Päivä;Syke\n14.03.2026;72');
    await press('Choose columns');
    await press(/^Syke/);
    await press('Pulse', 'radio');
    await press('Done');
    await press('Import 1 reading');

    expect(await readStoredReadings(services, 'pulse')).toMatchObject([{ bpm: 72 }]);
  });

  it('returns from the columns to the preview with Back', async () => {
    await previewFile(PRESSURE_FILE);
    await press(/^Columns/);
    await press('Back');

    expect(screen.getByRole('button', { name: 'Import 2 readings' })).toBeVisible();
  });

  it('requires an encoding for text that is not UTF-8', async () => {
    const services = await previewFile(
      Buffer.from('Datum;Puls;Notiz\n14.03.2026;72;m\xFCde', 'latin1'),
    );
    await press(/Windows-1252/, 'radio');
    await press('Continue');
    await press('Import 1 reading');

    expect(await readStoredReadings(services, 'pulse')).toMatchObject([{ note: 'müde' }]);
  });

  it('explains how to save a spreadsheet as CSV', async () => {
    await previewFile('PK\x03\x04');

    expect(screen.getByText(/choose Save As and then CSV UTF-8/)).toBeVisible();
  });

  it('refuses a file above 20 MB by its size', async () => {
    await previewFile(PRESSURE_FILE, {}, 21_000_000);

    expect(screen.getByText(/larger than 20 MB/)).toBeVisible();
  });

  it('keeps the preview after a failed write and saves once on retry', async () => {
    const services = await previewFile(PRESSURE_FILE);
    services.storage.failsWrites = true;
    await press('Import 2 readings');
    services.storage.failsWrites = false;

    await press('Try again');

    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(2);
  });
});

describe('export', () => {
  it('shares readings that add nothing when imported again', async () => {
    const services = await renderApp({
      bloodPressure: [buildBPReading({ note: '=1+1' })],
      glucose: [buildGlucoseReading()],
    });
    await openExport();
    await press('Share CSV file');
    const [{ name, text }] = services.files.sharedFiles;
    expect(name).toBe('pulse-diary-readings-2027-01-12.csv');

    await press('Back');
    await press(/^Import readings/);
    services.files.setNextPickedFile(name, text);
    await press('Choose a file');

    expect(screen.getByText('The readings in this file are already in your diary.')).toBeVisible();
  });

  it('shares the dose history', async () => {
    const dose = {
      ...{ id: 'dose', medicationId: 'medication', medicationName: 'Ibuprofen', dosage: '200 mg' },
      ...{ localDate: '2027-01-10', reminderTime: null, scheduledAt: null, status: 'taken' },
      ...{ actedAt: '2027-01-10T14:05:00+05:00', updatedAt: '2027-01-10T09:05:00.000Z' },
    };
    const services = await renderApp({ doses: [dose] });
    await openExport();
    await press('Dose history', 'radio');
    await press('Share CSV file');

    expect(services.files.sharedFiles[0].text).toContain(
      '2027-01-10,As needed,Ibuprofen,200 mg,Taken,2027-01-10 14:05',
    );
  });

  it('says when sharing fails', async () => {
    const services = await renderApp({ bloodPressure: [buildBPReading()] });
    services.files.failsSharing = true;
    await openExport();
    await press('Share CSV file');

    expect(screen.getByText(/could not be shared/)).toBeVisible();
  });
});
