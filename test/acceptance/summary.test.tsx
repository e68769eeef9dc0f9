import { screen } from '@testing-library/react-native';

import { buildBPReading } from '../fakes/readings';
import { press, renderApp } from '../renderApp';

const bloodPressure = [
  buildBPReading({ systolic: 135, diastolic: 85, measuredAt: '2027-01-05T08:00:00+05:00' }),
  buildBPReading({ systolic: 130, diastolic: 82, measuredAt: '2027-01-11T08:00:00+05:00' }),
  buildBPReading({ systolic: 132, diastolic: 84, measuredAt: '2027-01-12T08:00:00+05:00' }),
];

const doses = ['taken', 'taken', 'skipped', 'missed'].map((status, hour) => ({
  id: `dose-${hour}`,
  medicationId: 'deleted',
  medicationName: 'Metformin',
  dosage: '500 mg',
  localDate: '2027-01-11',
  reminderTime: `0${hour}:00`,
  scheduledAt: `2027-01-11T0${hour}:00:00+05:00`,
  status,
  actedAt: null,
  updatedAt: '2027-01-11T00:00:00.000Z',
}));

async function openSummary(contents) {
  await renderApp(contents);
  await press('Summary', 'tab');
}

it("shows the week's average, count and change", async () => {
  await openSummary({ bloodPressure });

  for (const text of ['131/83', '2 readings', '4/2 lower than the week before']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it("shows the week's adherence", async () => {
  await openSummary({ doses });

  expect(screen.getByText('50%')).toBeVisible();
  expect(screen.getByText('2 taken · 1 skipped · 1 missed')).toBeVisible();
});

it('moves to an earlier week', async () => {
  await openSummary({ bloodPressure });

  await press('Previous period');

  expect(screen.getByText('135/85')).toBeVisible();
});

it('does not move past the current week', async () => {
  await openSummary({ bloodPressure });

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

it('says that an empty week has no data', async () => {
  await openSummary({});

  expect(screen.getByRole('heading', { name: 'No data for this period' })).toBeVisible();
});
