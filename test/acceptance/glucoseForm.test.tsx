import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, press, readStoredReadings, renderApp } from '../renderApp';

async function enterGlucose(text, glucoseUnit = 'mgDl') {
  const services = await renderApp({ settings: { glucoseUnit } });
  await press('Add glucose');
  await enterText('Glucose', text);
  return services;
}

it('check 7: 7.0 mmol/L fasting is stored as 126.1 mg/dL and shown as high', async () => {
  const services = await enterGlucose('7.0', 'mmolL');
  await press('Fasting', 'radio');
  expect(screen.getByText('7.0 or higher')).toBeVisible();

  await press('Save');
  expect(screen.getByRole('button', { name: /^7\.0.*High/ })).toBeVisible();
  expect(await readStoredReadings(services, 'glucose')).toMatchObject([
    { valueMgDl: expect.closeTo(126.1, 1), context: 'fasting', range: 'high' },
  ]);
});

it('refuses to save without a meal context', async () => {
  const services = await enterGlucose('130');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose when you measured/);
  expect(await readStoredReadings(services, 'glucose')).toEqual([]);
});

it('previews the range of the selected meal context', async () => {
  await enterGlucose('7,2', 'mmolL');
  expect(screen.getByText('Choose when you measured to see the range')).toBeVisible();
  await press('Before meal', 'radio');
  expect(screen.getByText('Normal')).toBeVisible();
  expect(screen.getByText('3.9–7.7')).toBeVisible();
});

it.each([
  ['65', 'Low blood sugar'],
  ['48', 'Very low blood sugar: act now'],
])('shows for %s mg/dL the notice "%s"', async (text, title) => {
  await enterGlucose(text);
  await advanceTime(1500);
  expect(screen.getByText(title)).toBeVisible();
});

it('shows no low-sugar notice for 25 on the way to 250', async () => {
  await enterGlucose('25');
  await advanceTime(500);
  expect(screen.queryByText(/low blood sugar/i)).toBeNull();
});

it('refuses a value above the limit in the unit entered, with advice to seek care', async () => {
  await enterGlucose('35', 'mmolL');
  await press('Fasting', 'radio');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/from 1\.1 to 33\.3 mmol\/L.*medical help/);
});
