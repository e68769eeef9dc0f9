import { screen } from '@testing-library/react-native';

import { buildBPReading, buildGlucoseReading, buildPulseReading } from '../fakes/readings';
import { advanceTime, launchApp, press, renderApp, setAppState } from '../renderApp';

it('check 1: a fresh install shows "No readings yet" on every card after the disclaimer', async () => {
  await launchApp();

  await press('I understand');

  for (const name of ['Blood pressure', 'Pulse', 'Glucose', 'BMI']) {
    expect(screen.getByRole('button', { name: `${name}, No readings yet` })).toBeVisible();
  }
});

it('shows the latest value with its category and age', async () => {
  await renderApp({
    bloodPressure: [
      buildBPReading({ systolic: 150, diastolic: 95, measuredAt: '2027-01-11T08:00:00+05:00' }),
      buildBPReading({ systolic: 124, diastolic: 78, measuredAt: '2027-01-12T08:48:00+05:00' }),
    ],
  });

  expect(
    screen.getByRole('button', { name: 'Blood pressure, 124/78 mmHg, Elevated, 12 min ago' }),
  ).toBeVisible();
});

it('does not call a pulse after exercise high', async () => {
  await renderApp({ pulse: [buildPulseReading({ bpm: 140, tag: 'exercise' })] });

  expect(
    screen.getByRole('button', { name: 'Pulse, 140 BPM, After exercise, 1 h ago' }),
  ).toBeVisible();
});

it('shows no range for an imported glucose value on which the scales disagree', async () => {
  await renderApp({ glucose: [buildGlucoseReading({ valueMgDl: 130, context: null })] });

  expect(screen.getByRole('button', { name: 'Glucose, 130 mg/dL, 1 h ago' })).toBeVisible();
});

it('changes the date at midnight', async () => {
  const { clock } = await renderApp();
  clock.setTime('2027-01-12T23:59:30+05:00');
  await setAppState('active');

  await advanceTime(30_000);

  expect(screen.getByText('Wednesday, 13 January')).toBeVisible();
});

it('changes the date on return to the foreground', async () => {
  const { clock } = await renderApp();
  await setAppState('background');
  clock.setTime('2027-01-15T18:00:00+05:00');

  await setAppState('active');

  expect(screen.getByText('Friday, 15 January')).toBeVisible();
});
