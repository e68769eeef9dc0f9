import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { METRICS } from '../../src/domain/readings/types';
import { getTranslator } from '../../src/i18n/i18n';
import { buildBMIEntry, buildBPReading, buildGlucoseReading } from '../fakes/readings';
import { advanceTime, enterText, press, readStoredReadings, renderApp } from '../renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openSettings(contents = {}) {
  const services = await renderApp(contents);
  await press('Settings', 'tab');
  return services;
}

async function saveAndReturnHome() {
  await press('Save');
  await press('Back');
}

async function logEveryMetric({ pulseCamera }) {
  await press('Add blood pressure');
  await enterText('Systolic', '128');
  await enterText('Diastolic', '82');
  await saveAndReturnHome();

  await press('Add glucose');
  await enterText('Glucose', '95');
  await press('Fasting', 'radio');
  await saveAndReturnHome();

  await press('Add BMI');
  await enterText('Height', '178');
  await enterText('Weight', '81');
  await saveAndReturnHome();

  await press('Measure pulse');
  act(() => pulseCamera.fastForward(26_000));
  await advanceTime(0);
  await advanceTime();
  await saveAndReturnHome();
}

it('check 12: offline with analytics off, every metric saves and no request is made', async () => {
  const networkError = new Error('Network request failed');
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(networkError);
  const postSpy = jest.spyOn(axios, 'post').mockRejectedValue(networkError);
  const services = await openSettings();
  await press(/^Share usage statistics/, 'switch');
  services.analytics.events.length = 0;
  await press('Home', 'tab');

  await logEveryMetric(services);

  for (const metric of METRICS) expect(await readStoredReadings(services, metric)).toHaveLength(1);
  expect(services.analytics.events).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(postSpy).not.toHaveBeenCalled();
});

it('applies a language at once, also to a tab that is already open', async () => {
  const t = getTranslator('de');
  await openSettings({ bloodPressure: [buildBPReading()] });
  await press(/^Language/);

  await press('Deutsch', 'radio');
  await press(t('common.tabs.Home'), 'tab');

  expect(screen.getByText(/^Dienstag/)).toBeVisible();
  expect(screen.getByRole('button', { name: t('readings.add.bloodPressure') })).toBeVisible();
});

it('applies a glucose unit at once', async () => {
  await openSettings({ glucose: [buildGlucoseReading({ valueMgDl: 126.1 })] });

  await press('mmol/L', 'radio');
  await press('Home', 'tab');

  expect(screen.getByRole('button', { name: /^Glucose, 7\.0 mmol\/L/ })).toBeVisible();
});

it('applies imperial units at once', async () => {
  await openSettings({ bmi: [buildBMIEntry({ weightKg: 180 * 0.45359 })] });

  await press('ft, in, lb', 'radio');
  await press('Home', 'tab');
  await press(/^BMI/);

  expect(screen.getByRole('button', { name: /180\.0 lb/ })).toBeVisible();
});

it('keeps a setting unchanged and offers a retry when the write fails', async () => {
  const { storage } = await openSettings();
  storage.failsWrites = true;
  await press('mmol/L', 'radio');
  expect(screen.getByRole('radio', { name: 'mg/dL' })).toBeChecked();
  storage.failsWrites = false;

  await press('Try again');

  expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
});

it('shows the version, the disclaimer and what is collected', async () => {
  await openSettings();
  expect(screen.getByText('Version 1.0.0')).toBeVisible();
  expect(screen.getByText(/^This app is not a medical device/)).toBeVisible();

  await press('What is and is not collected');

  expect(screen.getByRole('heading', { name: 'Never collected' })).toBeVisible();
});

describe('Delete all data', () => {
  async function typeWord(word) {
    const services = await openSettings({ bloodPressure: [buildBPReading()] });
    await press('Delete all data');
    await enterText('Type DELETE to confirm', word);
    return services;
  }

  it('is disabled until the whole word is typed', async () => {
    await typeWord('DEL');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('deletes the diary and returns to first launch', async () => {
    const services = await typeWord('delete');

    await press('Delete everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toEqual([]);
  });

  it('withdraws Undo as soon as the deletion starts', async () => {
    const { files } = await renderApp({ bloodPressure: [buildBPReading()] });
    jest.spyOn(files, 'deleteCachedFiles').mockReturnValueOnce(new Promise(() => {}));
    await press(/^Blood pressure/);
    await press(/^\d+\/\d+ mmHg/);
    await press(/^Delete/);
    await press('Back');
    await press('Settings', 'tab');
    await press('Delete all data');
    await enterText('Type DELETE to confirm', 'delete');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();

    await press('Delete everything');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('says that nothing changed when the write fails', async () => {
    const services = await typeWord('delete');
    services.storage.failsWrites = true;

    await press('Delete everything');

    expect(screen.getByText(/Nothing was changed/)).toBeVisible();
    expect(await readStoredReadings(services, 'bloodPressure')).toHaveLength(1);
  });

  it('reports an incomplete deletion and completes it on retry', async () => {
    const { files } = await typeWord('delete');
    jest.spyOn(files, 'deleteCachedFiles').mockRejectedValueOnce(new Error('Unable to delete'));
    await press('Delete everything');
    expect(screen.getByText(/may still be on this phone/)).toBeVisible();

    await press('Try again');

    expect(screen.getByText('All data has been deleted.')).toBeVisible();
  });
});
