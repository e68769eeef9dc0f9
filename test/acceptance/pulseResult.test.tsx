import { act, screen } from '@testing-library/react-native';

import { generatePulseFrames } from '../fakes/pulseSignal';
import {
  advanceTime,
  createPhoneServices,
  enterText,
  press,
  readStoredReadings,
  renderApp,
} from '../renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const POOR_WARNING = 'This result may be inaccurate';

async function openResult(signalOptions = {}) {
  const services = createPhoneServices();
  services.pulseCamera.setState({ recording: generatePulseFrames(30_000, signalOptions) });
  await renderApp({}, services);
  await press('Measure pulse');
  act(() => services.pulseCamera.fastForward(25_000));
  await advanceTime(0);
  await advanceTime();
  return services;
}

it('saves the result with its tag and note, at the time of the check', async () => {
  const services = await openResult();
  expect(screen.queryByText(POOR_WARNING)).toBeNull();
  services.clock.setTime('2027-01-12T09:20:00+05:00');
  await press('Resting', 'radio');
  await enterText('Note', 'Before coffee');
  await press('Save');

  expect(await readStoredReadings(services, 'pulse')).toMatchObject([
    {
      bpm: 72,
      durationSec: 25,
      signalQuality: 'good',
      tag: 'rest',
      note: 'Before coffee',
      measuredAt: expect.stringContaining('T09:00'),
    },
  ]);
});

it('saves nothing on Discard', async () => {
  const services = await openResult();
  await press('Discard');
  expect(screen.getByRole('button', { name: 'Measure pulse' })).toBeVisible();
  expect(await readStoredReadings(services, 'pulse')).toEqual([]);
});

it('asks before Discard loses a note', async () => {
  await openResult();
  await enterText('Note', 'Before coffee');
  await press('Discard');
  expect(screen.getByText('Discard this result?')).toBeVisible();
});

it('asks before an untouched result is closed', async () => {
  await openResult();
  await press('Close');
  expect(screen.getByText('Your pulse of 72 BPM has not been saved.')).toBeVisible();
  await press('Keep result');
  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

it('warns about a poor result and offers another check', async () => {
  const { pulseCamera } = await openResult({ rhythmIrregularity: 0.3 });
  expect(screen.getByText(POOR_WARNING)).toBeVisible();
  await press('Measure again');
  expect(pulseCamera.isTorchOn()).toBe(true);
});

it('saves a pulse entered by hand without a duration or a signal quality', async () => {
  const services = await renderApp();
  await press('Measure pulse');
  await press('Enter by hand');
  await enterText('Pulse', '64');
  await press('Save');
  expect(await readStoredReadings(services, 'pulse')).toMatchObject([
    { bpm: 64, durationSec: 0, signalQuality: null },
  ]);
});
