import { createElement } from 'react';
import { Platform, View } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export function createDevice(overrides = {}) {
  return {
    id: 'wide',
    position: 'back',
    type: 'wide-angle',
    isVirtualDevice: false,
    hasTorch: true,
    supportsTorchStrength: true,
    supportsExposureBias: true,
    minExposureBias: IS_IOS ? -8 : -12,
    maxExposureBias: IS_IOS ? 8 : 12,
    supportsExposureMetering: true,
    supportsFocusMetering: true,
    supportsWhiteBalanceMetering: true,
    ...overrides,
  };
}

/** A 16 x 16 frame of one color in the platform's byte order and time unit, with padded rows. */
export function createFrame({ red = 200, green = 40, blue = 20, timestampMs = 1500 } = {}) {
  const size = 16;
  const bytesPerRow = size * 4 + 24;
  const bytes = new Uint8Array(size * bytesPerRow).fill(255);
  const pixel = IS_IOS ? [blue, green, red, 255] : [red, green, blue, 255];
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      bytes.set(pixel, row * bytesPerRow + column * 4);
    }
  }
  return {
    width: size,
    height: size,
    bytesPerRow,
    pixelFormat: IS_IOS ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
    timestamp: IS_IOS ? timestampMs / 1000 : timestampMs * 1e6,
    getPixelBuffer: () => bytes.buffer,
    dispose: jest.fn(),
  };
}

function createNativeState() {
  return {
    devices: [createDevice()],
    permissionStatus: 'not-determined',
    promptResult: 'authorized',
    isRunning: false,
    failsTorch: false,
    failsMetering: false,
    torchStrength: 0,
    exposureBias: 0,
    meteringOptions: null,
    cameraProps: null,
    frameOutputProps: null,
    controller: null,
  };
}

export const nativeState = createNativeState();

export function resetNativeState() {
  Object.assign(nativeState, createNativeState());
}

function createController(device) {
  async function setTorchStrength(strength) {
    if (!IS_IOS && !nativeState.isRunning) throw new Error('Camera is not active');
    if (nativeState.failsTorch) throw new Error('Torch is unavailable');
    nativeState.torchStrength = strength;
  }

  return {
    device,
    setTorchMode: (mode) => setTorchStrength(mode === 'on' ? 1 : 0),
    // Android truncates strengths and biases to integers.
    enableTorchWithStrength: (value) => setTorchStrength(IS_IOS ? value : Math.trunc(value)),
    async setExposureBias(bias) {
      if (bias < device.minExposureBias || bias > device.maxExposureBias) {
        throw new RangeError(`bias=${bias} is out of range`);
      }
      nativeState.exposureBias = IS_IOS ? bias : Math.trunc(bias);
    },
    async focusTo(_point, options) {
      if (nativeState.failsMetering) throw new Error('The metering operation timed out');
      nativeState.meteringOptions = options;
    },
    async resetFocus() {
      nativeState.meteringOptions = null;
    },
  };
}

export const visionCameraModule = {
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  VisionCamera: {
    get cameraPermissionStatus() {
      return nativeState.permissionStatus;
    },
    async requestCameraPermission() {
      nativeState.permissionStatus = nativeState.promptResult;
      return nativeState.permissionStatus === 'authorized';
    },
    createDeviceFactory: async () => ({ cameraDevices: nativeState.devices }),
    createNormalizedMeteringPoint: (x, y) => ({ x, y }),
  },
  NativePreviewView: () => createElement(View),
  usePreviewOutput: () => ({}),
  useFrameOutput(props) {
    nativeState.frameOutputProps = props;
    return {};
  },
  useCamera(props) {
    nativeState.cameraProps = props;
    nativeState.controller ??= createController(props.device);
    return nativeState.controller;
  },
};
