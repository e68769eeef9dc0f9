import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { generatePulseFrames } from '../fakes/pulseSignal';
import {
  advanceTime,
  createPhoneServices,
  press,
  readStoredReadings,
  renderApp,
  setAppState,
} from '../renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function startCheck(cameraState = {}) {
  const services = createPhoneServices();
  services.pulseCamera.setState(cameraState);
  await renderApp({}, services);
  await press('Measure pulse');
  return services;
}

async function deliverFrames({ pulseCamera }, durationMs, cameraState = {}) {
  act(() => {
    pulseCamera.setState(cameraState);
    pulseCamera.fastForward(durationMs);
  });
  await advanceTime(0);
}

async function completeCheck(services) {
  await deliverFrames(services, 25_000);
  await advanceTime();
}

function getProgressPercent() {
  return screen.getByRole('progressbar', { name: 'Pulse check progress' }).props['aria-valuenow'];
}

function listCompletionEvents({ analytics }) {
  return analytics.events
    .filter(({ name }) => name === 'measurementCompleted')
    .map(({ props }) => props.completed);
}

describe('camera permission', () => {
  it('check 2: a denied permission shows the explanation and a Settings button', async () => {
    const services = await startCheck({ permission: 'undetermined', promptResult: 'denied' });
    await press('Continue');

    expect(screen.getByText(/^The camera reads your pulse from your fingertip/)).toBeVisible();
    await press('Open Settings');
    expect(services.system.openSettingsCount).toBe(1);
    expect(await readStoredReadings(services, 'pulse')).toEqual([]);
  });

  it('starts the check when the prompt is accepted', async () => {
    const { pulseCamera } = await startCheck({ permission: 'undetermined' });
    await press('Continue');
    expect(pulseCamera.isTorchOn()).toBe(true);
  });

  it('offers Settings after a refusal that leaves the permission undetermined', async () => {
    await startCheck({ permission: 'undetermined', promptResult: 'undetermined' });
    await press('Continue');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('starts the check on return from Settings with the permission granted', async () => {
    const { pulseCamera } = await startCheck({ permission: 'denied' });
    await setAppState('background');
    pulseCamera.setState({ permission: 'granted' });
    await setAppState('active');
    expect(pulseCamera.isTorchOn()).toBe(true);
  });
});

describe('finger contact', () => {
  it('check 3: lifting the finger for 4 s resets the timer and shows "Place finger"', async () => {
    const services = await startCheck();
    await deliverFrames(services, 10_000);
    expect(getProgressPercent()).toBe(40);

    await deliverFrames(services, 4000, { finger: 'absent' });
    expect(screen.getByText('Place finger')).toBeVisible();
    expect(getProgressPercent()).toBe(0);
  });

  it('keeps the progress while the finger is lifted for 2 s', async () => {
    const services = await startCheck();
    await deliverFrames(services, 10_000);
    await deliverFrames(services, 2000, { finger: 'absent' });
    expect(screen.getByText('The timer is paused')).toBeVisible();
    expect(getProgressPercent()).toBe(40);
  });

  it('prompts for the flash when the finger is dim', async () => {
    await startCheck({ finger: 'dim' });
    expect(screen.getByText('Cover the flash too')).toBeVisible();
  });

  it('asks the camera for more exposure when the finger is dim', async () => {
    const { pulseCamera } = await startCheck({ finger: 'dim' });
    expect(screen.UNSAFE_getByType(pulseCamera.CameraView).props.exposureDirection).toBe(1);
  });
});

describe('a running check', () => {
  it('shows the running BPM', async () => {
    await deliverFrames(await startCheck({ bpm: 90 }), 12_000);
    expect(screen.getByText('90')).toBeVisible();
  });

  it('announces the remaining time every 5 s', async () => {
    const services = await startCheck();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    for (let second = 0; second < 11; second += 1) await deliverFrames(services, 990);
    expect(announce.mock.calls.flat()).toEqual(['20 seconds left', '15 seconds left']);
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await startCheck();
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('a completed check', () => {
  it('check 4: a steady 25 s check is saved, and appears in History and on Home', async () => {
    const services = await startCheck({ bpm: 68 });
    await advanceTime(25_000);
    await advanceTime();
    await press('Save');

    expect(await readStoredReadings(services, 'pulse')).toMatchObject([
      { bpm: 68, durationSec: 25, signalQuality: 'good' },
    ]);
    expect(screen.getByRole('button', { name: /^68 BPM/ })).toBeVisible();
    await press('Back');
    expect(screen.getByRole('button', { name: /^Pulse, 68 BPM/ })).toBeVisible();
  });

  it('measures a replayed recording on its own timestamps', async () => {
    const options = { bpm: 110, framesPerSecond: 24, startTimestampMs: 9_000_000 };
    const services = await startCheck({ recording: generatePulseFrames(27_000, options) });
    await completeCheck(services);
    await press('Save');
    expect(await readStoredReadings(services, 'pulse')).toMatchObject([{ bpm: 110 }]);
  });

  it('turns the torch off and saves nothing before Save', async () => {
    const services = await startCheck();
    await completeCheck(services);
    expect(services.pulseCamera.isTorchOn()).toBe(false);
    expect(await readStoredReadings(services, 'pulse')).toEqual([]);
  });

  it('reports one completed measurement', async () => {
    const services = await startCheck();
    await completeCheck(services);
    expect(listCompletionEvents(services)).toEqual([true]);
  });

  it('gives advice and no number for noise', async () => {
    await completeCheck(await startCheck({ hasPulse: false }));
    expect(screen.getByText('No clear pulse found')).toBeVisible();
    expect(screen.getByText('Warm your hand first')).toBeVisible();
  });

  it('starts from zero on Try again', async () => {
    await completeCheck(await startCheck({ hasPulse: false }));
    await press('Try again');
    expect(screen.getByText('25 seconds left')).toBeVisible();
  });
});

describe('an abandoned check', () => {
  it.each([
    ['Close', () => press('Close')],
    ['the app moving to the background', () => setAppState('background')],
    ['a call', async (services) => act(() => services.pulseCamera.interrupt())],
  ])('turns the torch off and saves nothing after %s', async (_cause, abandonCheck) => {
    const services = await startCheck();
    await deliverFrames(services, 23_000);
    await abandonCheck(services);
    expect(services.pulseCamera.isTorchOn()).toBe(false);

    await advanceTime(5000);
    expect(await readStoredReadings(services, 'pulse')).toEqual([]);
    expect(listCompletionEvents(services)).toEqual([false]);
  });

  it('explains the interruption on return to the app', async () => {
    await startCheck();
    await setAppState('inactive');
    await setAppState('active');
    expect(screen.getByText('The check was interrupted')).toBeVisible();
  });
});

describe('camera problems', () => {
  it('shows an error when the camera fails to start', async () => {
    await startCheck({ fault: 'startFailure' });
    expect(screen.getByText('The camera did not respond')).toBeVisible();
  });

  it('shows an error after 3 s without a frame', async () => {
    const { pulseCamera } = await startCheck();
    act(() => pulseCamera.setState({ fault: 'noFrames' }));
    await advanceTime(2900);
    expect(screen.queryByText('The camera did not respond')).toBeNull();
    await advanceTime(100);
    expect(screen.getByText('The camera did not respond')).toBeVisible();
  });

  it.each([
    ['noCamera', 'No rear camera found'],
    ['noTorch', 'This camera has no flash'],
  ])('explains %s before any permission prompt', async (availability, title) => {
    await startCheck({ availability, permission: 'undetermined' });
    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter by hand' })).toBeVisible();
  });

  it('opens the pulse form from Enter by hand', async () => {
    await startCheck({ availability: 'noTorch' });
    await press('Enter by hand');
    expect(screen.getByRole('heading', { name: 'Add pulse' })).toBeVisible();
  });
});
