import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../backupFixtures';
import { buildBPReading } from '../fakes/readings';
import FIXTURE from '../fixtures/backup-v1.json';
import { launchApp, press, readStoredReadings, renderApp, restartApp } from '../renderApp';

const FIXTURE_TEXT = JSON.stringify(FIXTURE);
const MONTH_OF_READINGS = {
  bloodPressure: [buildBPReading({ measuredAt: '2026-12-01T08:00:00+05:00' }), buildBPReading()],
};

async function chooseFile({ files }, content, byteCount?) {
  await press(/^Restore from a backup/);
  files.setNextPickedFile('backup.json', content, byteCount);
  await press('Choose backup file');
}

async function openSettings(contents = {}) {
  const services = await renderApp(contents);
  await press('Settings', 'tab');
  return services;
}

describe('Back up', () => {
  it.each([
    ['Yes, it is saved', 'Last backup: Today'],
    ['Not yet', 'No backup yet'],
  ])('after sharing and "%s" shows "%s"', async (answer, expectedText) => {
    const { files } = await openSettings();
    await press(/^Back up/);
    await press('Create backup');

    await press(answer);

    expect(files.sharedFiles).toHaveLength(1);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('reports a failure to share', async () => {
    const { files } = await openSettings();
    files.failsSharing = true;
    await press(/^Back up/);

    await press('Create backup');

    expect(screen.getByText(/^The backup could not be created/)).toBeVisible();
  });

  it('names the months that the backup will lack', async () => {
    await openSettings({ damagedRows: [{ collection: 'glucose', partitionKey: '2026-11' }] });

    await press(/^Back up/);

    expect(screen.getByText(/Glucose for November 2026/)).toBeVisible();
  });
});

describe('the suggestion on Home', () => {
  it('leads to a backup and then disappears', async () => {
    await renderApp(MONTH_OF_READINGS);

    await press('Back up');
    await press('Create backup');
    await press('Yes, it is saved');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderApp(MONTH_OF_READINGS);

    await press('Not now');
    await restartApp(services);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('Restore', () => {
  it('shows what the file holds before saving anything', async () => {
    const services = await openSettings();

    await chooseFile(services, FIXTURE_TEXT);

    expect(screen.getByRole('heading', { name: 'Backup of 2 December 2026' })).toBeVisible();
    expect(screen.getByText('Entries: 15 Oct 2026 – 1 Dec 2026')).toBeVisible();
    expect(screen.getByText(/^Reminders will be set for: Amlodipine 5 mg/)).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toEqual([]);
  });

  it('at first launch returns to the disclaimer, then shows the readings in their units', async () => {
    const services = await launchApp();
    const settings = { unitSystem: 'imperial' };
    await chooseFile(services, await buildBackupText({ ...MONTH_OF_READINGS, settings }));
    await press('Restore');
    await press('Continue');
    expect(screen.getByRole('radio', { name: 'ft, in, lb' })).toBeChecked();

    await press('I understand');

    expect(screen.getByRole('button', { name: /^Blood pressure, 128\/82/ })).toBeVisible();
  });

  it('names a medicine that stays stopped', async () => {
    const [startChange] = FIXTURE.diary.medicationChanges;
    const stopChange = {
      ...startChange,
      id: 'stop',
      type: 'stopped',
      updatedAt: '2027-01-01T00:00:00.000Z',
    };

    await chooseFile(await openSettings({ medicationChanges: [stopChange] }), FIXTURE_TEXT);

    expect(screen.getByText(/no reminders for: Amlodipine 5 mg/)).toBeVisible();
  });

  it.each([
    [/cut short or damaged/, FIXTURE_TEXT.slice(0, 200), undefined],
    [/newer version of this app/, JSON.stringify({ ...FIXTURE, version: 999 }), undefined],
    [/larger than the 100 MB/, FIXTURE_TEXT, 200_000_000],
  ])('refuses a file with %s', async (expectedMessage, content, byteCount) => {
    await chooseFile(await openSettings(), content, byteCount);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('names a month that exceeds the row limit', async () => {
    const bloodPressure = Array.from({ length: 2200 }, () =>
      buildBPReading({ note: 'x'.repeat(500) }),
    );
    await chooseFile(await openSettings(), await buildBackupText({ bloodPressure }));

    await press('Restore');

    expect(screen.getByText(/more entries into January 2027/)).toBeVisible();
  });

  it('offers a retry when the write fails', async () => {
    const services = await openSettings();
    await chooseFile(services, await buildBackupText(MONTH_OF_READINGS));
    services.storage.failsWrites = true;
    await press('Restore');
    services.storage.failsWrites = false;

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Your diary is restored' })).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(2);
  });
});
