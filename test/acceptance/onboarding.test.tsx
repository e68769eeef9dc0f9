import { screen } from '@testing-library/react-native';

import { createPhoneServices, launchApp, press, readStoredDiary, restartApp } from '../renderApp';

it('says that the app measures neither blood pressure nor blood sugar', async () => {
  await launchApp();

  expect(screen.getByText(/^It does not measure blood pressure or blood sugar/)).toBeVisible();
});

it('starts with the units of the region', async () => {
  const services = createPhoneServices();
  services.system.locale.regionCode = 'GB';

  await launchApp(services);

  expect(screen.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
});

it('keeps the choices and does not return after a restart', async () => {
  const services = await launchApp();
  await press('ft, in, lb', 'radio');
  await press(/^Share usage statistics/, 'switch');
  await press('I understand');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect((await readStoredDiary(services)).settings).toMatchObject({
    unitSystem: 'imperial',
    analyticsEnabled: false,
  });
});

it('sends no event before the disclaimer is accepted', async () => {
  const { analytics } = await launchApp();
  await press(/^Restore from a backup/);
  await press('Close');
  expect(analytics.events).toEqual([]);

  await press('I understand');

  expect(analytics.events).toMatchObject([{ name: 'screenViewed', props: { screen: 'Home' } }]);
});
