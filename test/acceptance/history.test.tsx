import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CHART_TAP_TEST_ID } from '../../src/components/charts/LineChart';
import { buildBMIEntry, buildBPReading, buildGlucoseReading } from '../fakes/readings';
import {
  advanceTime,
  createPhoneServices,
  press,
  readStoredReadings,
  renderApp,
} from '../renderApp';

function buildPressure(systolic, diastolic, dateTime) {
  return buildBPReading({ systolic, diastolic, measuredAt: `${dateTime}:00+05:00` });
}

const twoWeeksAgo = buildPressure(160, 100, '2026-12-30T08:00');
const lastSunday = buildPressure(150, 94, '2027-01-10T23:59');
const mondayEvening = buildPressure(120, 70, '2027-01-11T19:00');
const tuesdayMorning = buildPressure(130, 84, '2027-01-12T07:42');
const THREE_WEEKS = { bloodPressure: [twoWeeksAgo, lastSunday, mondayEvening, tuesdayMorning] };

async function openHistory(metricName, contents, services?) {
  const fakes = await renderApp(contents, services);
  await press(new RegExp(`^${metricName}, `));
  return fakes;
}

/** FlashList recycles cells, so their position and not their tree order is the visible order. */
function getCellTop(element) {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? top : getCellTop(element.parent);
}

function listRowValues() {
  return screen
    .queryAllByRole('button', { name: /^\d+\/\d+ mmHg/ })
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((row) => row.props.accessibilityLabel.split(' ')[0]);
}

async function swipeRow(reading, translationX) {
  fireGestureHandler(getByGestureTestId(`swipe-${reading.id}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
  await advanceTime(0);
  await advanceTime();
}

it("check 10: Week shows only this week's entries and their average", async () => {
  await openHistory('Blood pressure', THREE_WEEKS);
  await press('All', 'radio');

  await press('Week', 'radio');

  expect(listRowValues()).toEqual(['130/84', '120/70']);
  expect(screen.getByText('Average of 2 readings')).toBeVisible();
  expect(screen.getByText('125/77')).toBeVisible();
});

it('check 11: Undo restores an entry that was deleted by a swipe', async () => {
  const services = await openHistory('Blood pressure', THREE_WEEKS);

  await swipeRow(tuesdayMorning, -200);
  expect(listRowValues()).toEqual(['120/70']);
  await press('Undo');

  expect(listRowValues()).toEqual(['130/84', '120/70']);
  expect(await readStoredReadings(services, 'bloodPressure')).toEqual(THREE_WEEKS.bloodPressure);
});

it('keeps an entry after a short swipe', async () => {
  await openHistory('Blood pressure', THREE_WEEKS);

  await swipeRow(tuesdayMorning, -40);

  expect(listRowValues()).toEqual(['130/84', '120/70']);
});

it('keeps an entry and offers a retry when its deletion fails', async () => {
  const { storage } = await openHistory('Blood pressure', THREE_WEEKS);
  storage.failsWrites = true;

  await swipeRow(tuesdayMorning, -200);

  expect(listRowValues()).toEqual(['130/84', '120/70']);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('deletes through the accessibility action', async () => {
  await openHistory('Blood pressure', THREE_WEEKS);

  const row = screen.getByRole('button', { name: /^130\/84/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();

  expect(listRowValues()).toEqual(['120/70']);
});

it('moves to the week before with the arrow', async () => {
  await openHistory('Blood pressure', THREE_WEEKS);

  await press('Previous period');

  expect(screen.getByText('4 – 10 January')).toBeVisible();
  expect(listRowValues()).toEqual(['150/94']);
});

it('leads from an empty period to the latest reading', async () => {
  await openHistory('Blood pressure', { bloodPressure: [twoWeeksAgo] });
  expect(screen.getByText('No data for this period')).toBeVisible();

  await press('Show the latest reading');

  expect(listRowValues()).toEqual(['160/100']);
});

it('shows the extremes and the morning and evening averages', async () => {
  await openHistory('Blood pressure', THREE_WEEKS);

  await press('All', 'radio');

  for (const label of [
    'Lowest: 120/70',
    'Highest: 160/100',
    'Morning: 145/92',
    'Evening: 135/82',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('selects the chart point nearest to a tap', async () => {
  await openHistory('Blood pressure', THREE_WEEKS);

  act(() => fireGestureHandler(getByGestureTestId(CHART_TAP_TEST_ID), [{ x: 40 }]));

  expect(screen.getByText('120/70 · Yesterday 19:00')).toBeVisible();
});

it("follows the phone's 12-hour clock", async () => {
  const services = createPhoneServices();
  services.system.locale.uses24HourClock = false;

  await openHistory('Blood pressure', THREE_WEEKS, services);

  expect(screen.getByText('7:00 PM')).toBeVisible();
});

it('averages fasting and other glucose readings apart', async () => {
  const glucose = [
    buildGlucoseReading({ valueMgDl: 90, context: 'fasting' }),
    buildGlucoseReading({ valueMgDl: 100, context: 'fasting' }),
    buildGlucoseReading({ valueMgDl: 150, context: 'afterMeal' }),
  ];

  await openHistory('Glucose', { glucose });

  expect(screen.getByLabelText('Fasting: 95')).toBeVisible();
  expect(screen.getByLabelText('Other: 150')).toBeVisible();
});

it('shows the change of weight over the period', async () => {
  const bmi = [
    buildBMIEntry({ weightKg: 83, measuredAt: '2027-01-11T08:00:00+05:00' }),
    buildBMIEntry({ weightKg: 81.6 }),
  ];

  await openHistory('BMI', { bmi });

  expect(screen.getByLabelText('Change: −1.4 kg')).toBeVisible();
});

it('names a month that could not be read', async () => {
  const damagedRows = [{ collection: 'bloodPressure', partitionKey: '2026-11' }];
  await openHistory('Blood pressure', { ...THREE_WEEKS, damagedRows });

  await press('All', 'radio');

  expect(screen.getByText(/Blood pressure for November 2026/)).toBeVisible();
});

it('compares the 14 days around a selected medication change', async () => {
  const change = {
    id: 'change',
    medicationId: 'amlodipine',
    medicationName: 'Amlodipine',
    type: 'dosageChanged',
    previousDosage: '5 mg',
    dosage: '10 mg',
    changedAt: '2027-01-06T00:00:00+05:00',
  };
  const bloodPressure = [1, 2, 3, 4, 5].flatMap((day) => [
    buildPressure(140 + day, 90, `2027-01-0${day}T08:00`),
    buildPressure(120 + day, 80, `2027-01-07T0${day}:00`),
  ]);
  await openHistory('Blood pressure', { bloodPressure, medicationChanges: [change] });
  await press('Month', 'radio');

  await press('Medication change, 6 January 2027');

  expect(screen.getByText('Amlodipine changed from 5 mg to 10 mg')).toBeVisible();
  expect(screen.getAllByText('5 readings')).toHaveLength(2);
});
