import { fireEvent, screen } from '@testing-library/react-native';

import { buildBPReading } from '../fakes/readings';
import { advanceTime, enterText, press, readStoredReadings, renderApp } from '../renderApp';

const CRISIS_ADVICE = /contact a doctor promptly.*call emergency services/;

async function enterPressure(systolic, diastolic, contents = {}) {
  const services = await renderApp(contents);
  await press('Add blood pressure');
  await enterText('Systolic', systolic);
  await enterText('Diastolic', diastolic);
  return services;
}

it('check 5: 185/95 is categorized as crisis and shows the care notice', async () => {
  const services = await enterPressure('185', '95');
  expect(screen.getByText(CRISIS_ADVICE)).toBeVisible();

  await press('Save');
  expect(screen.getByRole('button', { name: /^185\/95.*Crisis/ })).toBeVisible();
  expect(screen.getByText(CRISIS_ADVICE)).toBeVisible();
  expect(await readStoredReadings(services, 'bloodPressure')).toMatchObject([
    { systolic: 185, diastolic: 95, category: 'crisis' },
  ]);
});

it('check 6: 80/90 is blocked with a message that systolic must exceed diastolic', async () => {
  const services = await enterPressure('80', '90');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Systolic must be higher than diastolic/);
  expect(await readStoredReadings(services, 'bloodPressure')).toEqual([]);
});

it('saves every field', async () => {
  const services = await enterPressure('134', '86');
  await enterText('Pulse', '71');
  await press('Standing', 'radio');
  await press('Right arm', 'radio');
  await press('Calm', 'radio');
  await enterText('Note', 'After a walk');
  await press('Save');

  expect(await readStoredReadings(services, 'bloodPressure')).toMatchObject([
    { pulse: 71, position: 'standing', arm: 'right', mood: 'calm', note: 'After a walk' },
  ]);
});

it('confirms the save on History', async () => {
  await enterPressure('128', '82');
  await press('Save');

  expect(screen.getByText('Reading saved')).toBeVisible();
});

it('previews the category with its bounds and names the scale', async () => {
  await enterPressure('134', '86');
  expect(screen.getByText('Stage 1')).toBeVisible();
  expect(screen.getByText('Systolic 130–139 or diastolic 80–89')).toBeVisible();
  expect(screen.getByText(/ACC\/AHA scale.*not a diagnosis/)).toBeVisible();
});

it('marks a low reading and gives advice', async () => {
  await enterPressure('88', '56');
  expect(screen.getByText('Low')).toBeVisible();
  expect(screen.getByText('This reading is low')).toBeVisible();
});

it('shows neither an error nor a category while a value is half typed', async () => {
  await enterPressure('185', '9');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('Enter both numbers to see the category')).toBeVisible();
});

it('shows the limits when a half-typed value is left, but no error for a blank one', async () => {
  await enterPressure('12', '');
  fireEvent(screen.getByLabelText('Systolic'), 'blur');
  await advanceTime(0);
  expect(screen.getByRole('alert')).toHaveTextContent(/systolic as a whole number from 60 to 260/);
});

it('withdraws the order error when systolic is corrected', async () => {
  await enterPressure('80', '90');
  await press('Save');
  await enterText('Systolic', '180');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('starts with the position and arm last used', async () => {
  const bloodPressure = [buildBPReading({ position: 'lying', arm: 'right', mood: 'tired' })];
  await enterPressure('', '', { bloodPressure });
  const checkedOptions = screen.getAllByRole('radio', { checked: true });
  expect(checkedOptions.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Lying',
    'Right arm',
  ]);
});

it('clears the mood on a second tap', async () => {
  await enterPressure('', '');
  await press('Calm', 'radio');
  await press('Calm', 'radio');
  expect(screen.getByRole('radio', { name: 'Calm' })).not.toBeChecked();
});
