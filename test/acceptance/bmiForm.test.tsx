import { screen } from '@testing-library/react-native';

import { buildBMIEntry } from '../fakes/readings';
import { enterText, press, readStoredReadings, renderApp } from '../renderApp';

const IMPERIAL = { settings: { unitSystem: 'imperial' } };

async function openCalculator(contents = {}) {
  const services = await renderApp(contents);
  await press('Add BMI');
  return services;
}

async function enterImperialValues(feet, inches, pounds) {
  await enterText('Height, feet', feet);
  await enterText('Height, inches', inches);
  await enterText('Weight', pounds);
}

it('check 8: 5 ft 10 in and 180 lb shows 25.8, overweight, and is added to History', async () => {
  const services = await openCalculator(IMPERIAL);
  await enterImperialValues('5', '10', '180');
  expect(screen.getByText('25.8')).toBeVisible();
  expect(screen.getByText('Overweight')).toBeVisible();

  await press('Save');
  expect(screen.getByRole('button', { name: /^25\.8.*Overweight/ })).toBeVisible();
  expect(await readStoredReadings(services, 'bmi')).toMatchObject([
    { heightCm: 177.8, category: 'over', inputUnits: 'imperial' },
  ]);
});

it('prefills the last height and saves it unrounded', async () => {
  const services = await openCalculator({ ...IMPERIAL, bmi: [buildBMIEntry({ heightCm: 182 })] });
  expect(screen.getByLabelText('Height, feet')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('0');

  await enterText('Weight', '180');
  await press('Save');
  expect((await readStoredReadings(services, 'bmi'))[1].heightCm).toBe(182);
});

it('states the limits in the units entered', async () => {
  await openCalculator(IMPERIAL);
  await enterImperialValues('8', '3', '22');
  await press('Save');
  expect(screen.getByText('Enter a height from 1 ft 8 in to 8 ft 2 in.')).toBeVisible();
  expect(screen.getByText('Enter a weight from 22.1 to 771.6 lb.')).toBeVisible();
});

describe('changing the units', () => {
  async function enterMetricValuesAndChangeUnits() {
    const services = await openCalculator();
    await enterText('Height', '182');
    await enterText('Weight', '81,6');
    await press('ft, in, lb', 'radio');
    return services;
  }

  it('converts the entered values without rounding what is saved', async () => {
    const services = await enterMetricValuesAndChangeUnits();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('179.9');
    await press('Save');
    expect(await readStoredReadings(services, 'bmi')).toMatchObject([
      { heightCm: 182, weightKg: 81.6 },
    ]);
  });

  it('keeps the form guarded against closing', async () => {
    await enterMetricValuesAndChangeUnits();
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
