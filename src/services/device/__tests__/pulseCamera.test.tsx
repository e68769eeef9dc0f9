import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDevicePulseCamera } from '../pulseCamera';

import { createDevice, createFrame, nativeState, resetNativeState } from './visionCameraMock';

jest.mock(
  'react-native-vision-camera',
  () => jest.requireActual('./visionCameraMock').visionCameraModule,
);
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...parameters) => callback(...parameters),
}));

const camera = createDevicePulseCamera();
const callbacks = { onFrame: jest.fn(), onError: jest.fn(), onInterruption: jest.fn() };

function createView(props) {
  return (
    <camera.CameraView exposureDirection={0} isFingerPresent={false} {...callbacks} {...props} />
  );
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountCamera(props) {
  render(createView(props));
  await advanceTime(0);
}

async function startCamera(props) {
  await mountCamera(props);
  nativeState.isRunning = true;
  await act(async () => nativeState.cameraProps.onStarted());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNativeState();
});

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', (status, expected) => {
    nativeState.permissionStatus = status;
    expect(camera.getPermission()).toBe(expected);
  });

  it('returns the answer to the prompt', async () => {
    nativeState.promptResult = 'denied';
    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('device selection', () => {
  it.each([
    ['noCamera', { position: 'front' }],
    ['noTorch', { hasTorch: false }],
    ['available', {}],
  ])('reports %s for the only device %j', async (expected, overrides) => {
    nativeState.devices = [createDevice(overrides)];
    expect(await camera.getAvailability()).toBe(expected);
  });

  it('prefers the physical wide-angle camera', async () => {
    nativeState.devices = [
      createDevice({ id: 'triple', type: 'triple', isVirtualDevice: true }),
      createDevice({ id: 'telephoto', type: 'telephoto' }),
      createDevice({ id: 'wide' }),
    ];
    await mountCamera();
    expect(nativeState.cameraProps.device.id).toBe('wide');
  });

  it('falls back to the virtual camera when the main lens is not exposed', async () => {
    nativeState.devices = [
      createDevice({ id: 'ultraWide', type: 'ultra-wide-angle' }),
      createDevice({ id: 'dual', type: 'dual', isVirtualDevice: true }),
    ];
    await mountCamera();
    expect(nativeState.cameraProps.device.id).toBe('dual');
  });
});

describe('frames', () => {
  it('requests RGB frames at 30 fps', async () => {
    await startCamera();
    expect(nativeState.frameOutputProps.pixelFormat).toBe('rgb');
    expect(nativeState.cameraProps.constraints).toEqual([{ fps: 30 }]);
  });

  it('reports channel means and milliseconds from the native byte order and time unit', async () => {
    await startCamera();
    nativeState.frameOutputProps.onFrame(createFrame());
    expect(callbacks.onFrame.mock.calls).toEqual([
      [{ timestampMs: 1500, red: 200, green: 40, blue: 20 }],
    ]);
  });

  it('disposes a frame after reading it', async () => {
    await startCamera();
    const frame = createFrame();
    nativeState.frameOutputProps.onFrame(frame);
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes a frame of an unsupported format and reports no sample', async () => {
    await startCamera();
    const frame = { ...createFrame(), pixelFormat: 'yuv-420-8-bit-full' };
    expect(() => nativeState.frameOutputProps.onFrame(frame)).toThrow('pixelFormat=yuv-420');
    expect(frame.dispose).toHaveBeenCalledTimes(1);
    expect(callbacks.onFrame).not.toHaveBeenCalled();
  });
});

describe('torch', () => {
  it('stays off until the session has started', async () => {
    await mountCamera();
    expect(nativeState.torchStrength).toBe(0);
    expect(callbacks.onError).not.toHaveBeenCalled();
  });

  it('turns on at half strength on iOS and at the default strength on Android', async () => {
    await startCamera();
    expect(nativeState.torchStrength).toBe(Platform.select({ ios: 0.5, android: 1 }));
  });

  it('turns on without strength support', async () => {
    nativeState.devices = [createDevice({ supportsTorchStrength: false })];
    await startCamera();
    expect(nativeState.torchStrength).toBe(1);
  });

  it('turns off on unmount', async () => {
    await startCamera();
    screen.unmount();
    expect(nativeState.torchStrength).toBe(0);
  });

  it('reports a torch failure', async () => {
    nativeState.failsTorch = true;
    await startCamera();
    expect(callbacks.onError).toHaveBeenCalledWith(new Error('Torch is unavailable'));
  });
});

describe('exposure bias', () => {
  it('rises by one step of the platform unit per interval', async () => {
    await startCamera({ exposureDirection: 1 });
    await advanceTime(700);
    expect(nativeState.exposureBias).toBe(Platform.select({ ios: 0.5, android: 3 }));
  });

  it('stops falling after four steps', async () => {
    await startCamera({ exposureDirection: -1 });
    await advanceTime(10_000);
    expect(nativeState.exposureBias).toBe(Platform.select({ ios: -2, android: -12 }));
  });

  it('stays within the range of the device', async () => {
    nativeState.devices = [createDevice({ minExposureBias: -1, maxExposureBias: 1 })];
    await startCamera({ exposureDirection: 1 });
    await advanceTime(10_000);
    expect(nativeState.exposureBias).toBe(1);
  });

  it('keeps its value once the direction is 0', async () => {
    await startCamera({ exposureDirection: 1 });
    await advanceTime(1400);
    screen.update(createView({ exposureDirection: 0 }));
    await advanceTime(5000);
    expect(nativeState.exposureBias).toBe(Platform.select({ ios: 1, android: 6 }));
  });

  it('clears the bias of a previous check', async () => {
    nativeState.exposureBias = 2;
    await startCamera();
    expect(nativeState.exposureBias).toBe(0);
  });
});

describe('metering lock', () => {
  it('locks the supported modes one second after finger contact', async () => {
    nativeState.devices = [createDevice({ supportsFocusMetering: false })];
    await startCamera({ isFingerPresent: true });
    await advanceTime(1000);
    expect(nativeState.meteringOptions).toEqual({
      modes: ['AE', 'AWB'],
      adaptiveness: 'locked',
      autoResetAfter: null,
    });
  });

  it('unlocks when the finger is lifted', async () => {
    await startCamera({ isFingerPresent: true });
    await advanceTime(1000);
    screen.update(createView({ isFingerPresent: false }));
    expect(nativeState.meteringOptions).toBeNull();
  });

  it('does not report a failed lock as an error', async () => {
    nativeState.failsMetering = true;
    await startCamera({ isFingerPresent: true });
    await advanceTime(1000);
    expect(callbacks.onError).not.toHaveBeenCalled();
  });
});

describe('session events', () => {
  it('forwards an error', async () => {
    await startCamera();
    nativeState.cameraProps.onError(new Error('Camera disabled'));
    expect(callbacks.onError).toHaveBeenCalledWith(new Error('Camera disabled'));
  });

  it('forwards an interruption', async () => {
    await startCamera();
    nativeState.cameraProps.onInterruptionStarted('video-device-in-use-by-another-client');
    expect(callbacks.onInterruption).toHaveBeenCalledTimes(1);
  });
});
