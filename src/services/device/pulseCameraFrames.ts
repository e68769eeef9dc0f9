import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';

import type { FrameSample } from '../../domain/pulse/types';

/** Reading every pixel of a VGA frame takes half a frame interval on Hermes. */
const PIXEL_STRIDE = 8;
const BYTES_PER_PIXEL = 4;
/** Frame timestamps are seconds on iOS and nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1000 : 1e-6;

/** Runs on the camera's thread. */
export function calculateFrameSample(frame: Frame): FrameSample {
  'worklet';
  // Each property read is a native call.
  const { width, height, bytesPerRow, pixelFormat, timestamp } = frame;
  if (pixelFormat !== 'rgb-bgra-8-bit' && pixelFormat !== 'rgb-rgba-8-bit') {
    throw new TypeError(`Frame has pixelFormat=${pixelFormat}; expected 8-bit BGRA or RGBA`);
  }
  const redOffset = pixelFormat === 'rgb-bgra-8-bit' ? 2 : 0;
  const blueOffset = 2 - redOffset;
  const bytes = new Uint8Array(frame.getPixelBuffer());
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let pixelCount = 0;
  for (let row = 0; row < height; row += PIXEL_STRIDE) {
    for (let column = 0; column < width; column += PIXEL_STRIDE) {
      const byteIndex = row * bytesPerRow + column * BYTES_PER_PIXEL;
      redSum += bytes[byteIndex + redOffset] ?? 0;
      greenSum += bytes[byteIndex + 1] ?? 0;
      blueSum += bytes[byteIndex + blueOffset] ?? 0;
      pixelCount += 1;
    }
  }
  return {
    timestampMs: timestamp * MS_PER_TIMESTAMP_UNIT,
    red: redSum / pixelCount,
    green: greenSum / pixelCount,
    blue: blueSum / pixelCount,
  };
}
