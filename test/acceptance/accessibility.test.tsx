import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal, StyleSheet } from 'react-native';

import { buildBPReading } from '../fakes/readings';
import { createPhoneServices, enterText, press, renderApp } from '../renderApp';

const PRESSURES = {
  bloodPressure: [
    buildBPReading({ systolic: 120, diastolic: 70, measuredAt: '2027-01-11T19:00:00+05:00' }),
    buildBPReading({ systolic: 130, diastolic: 84, measuredAt: '2027-01-12T07:42:00+05:00' }),
  ],
};

let announcements: string[] = [];

beforeEach(() => {
  announcements = [];
  const recordAnnouncement = (text) => announcements.push(text);
  AccessibilityInfo.announceForAccessibility.mockImplementation(recordAnnouncement);
  AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementation(recordAnnouncement);
});

function renderAtFontScale(fontScale) {
  const services = createPhoneServices();
  services.system.setFontScale(fontScale);
  return renderApp({}, services);
}

async function openPressureHistory() {
  await renderApp(PRESSURES);
  await press(/^Blood pressure, /);
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

/** Jest has no layout, so this returns the style of the view that arranges the two elements. */
function getContainerStyle(first, second) {
  const ancestors = listAncestors(first);
  return getStyle(listAncestors(second).find((ancestor) => ancestors.includes(ancestor)));
}

describe('font scale', () => {
  it('doubles the size of body text at 2', async () => {
    await renderAtFontScale(2);

    expect(screen.getByText('Measure')).toHaveStyle({ fontSize: 32, lineHeight: 44 });
  });

  it('applies a change while the app is running', async () => {
    const { system } = await renderAtFontScale(1);

    act(() => system.setFontScale(1.5));

    expect(screen.getByText('Measure')).toHaveStyle({ fontSize: 24 });
  });

  it.each([
    [1, 'row'],
    [2, 'column'],
  ])("at %d puts Home's glucose and BMI cards in a %s", async (fontScale, expectedDirection) => {
    await renderAtFontScale(fontScale);

    const { flexDirection = 'column' } = getContainerStyle(
      screen.getByText('Glucose'),
      screen.getByText('BMI'),
    );

    expect(flexDirection).toBe(expectedDirection);
  });

  it('enlarges the pressure inputs at 2, in a row that wraps', async () => {
    await renderAtFontScale(2);
    await press('Add blood pressure');

    const systolicInput = screen.getByLabelText('Systolic');

    expect(systolicInput).toHaveStyle({ fontSize: 42 * 1.3 });
    expect(getContainerStyle(systolicInput, screen.getByLabelText('Pulse')).flexWrap).toBe('wrap');
  });
});

describe('screen reader', () => {
  it('announces every error of a refused form', async () => {
    await renderApp();
    await press('Add blood pressure');

    await press('Save');

    expect(announcements).toEqual([
      expect.stringMatching(/systolic.*60.*260/i),
      expect.stringMatching(/diastolic.*30.*160/i),
    ]);
  });

  it('announces the category of a typed pressure', async () => {
    await renderApp();
    await press('Add blood pressure');

    await enterText('Systolic', '134');
    await enterText('Diastolic', '86');

    expect(announcements).toEqual(['Stage 1']);
  });

  it('announces Undo after a deletion', async () => {
    await openPressureHistory();
    await press(/^130\/84 mmHg/);

    await press('Delete reading');

    expect(announcements.at(-1)).toMatch(/deleted.* Undo$/);
  });

  it('announces the period that an arrow selects', async () => {
    await openPressureHistory();

    await press(/^Previous/);

    expect(announcements).toEqual([expect.stringMatching(/4\b.*10\b/)]);
  });

  it('reads a chart as a summary of its values', async () => {
    await openPressureHistory();

    expect(screen.getByRole('img')).toHaveAccessibleName(/125\/77.*120\/70.*130\/84/);
  });
});

it('closes the keyboard when a sheet has appeared', async () => {
  await renderApp();
  await press('Add blood pressure');
  await press(/^Time/);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  expect(dismissKeyboard).toHaveBeenCalled();
});
