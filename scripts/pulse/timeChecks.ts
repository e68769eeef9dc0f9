// Entry point for runJitless. Prints the CPU milliseconds of whole checks as a JSON array.
import { createPulseCheck } from '../../src/domain/pulse/pulseCheck';
import type { FrameSample } from '../../src/domain/pulse/types';

import { readClips } from './clips';

/** Timing every clip of a directory without a JIT compiler would take a minute. */
const MAX_TIMED_CLIP_COUNT = 5;
/** Above the finger rule's minimum and below saturation. */
const FINGER_RED_LEVEL = 200;

/** Shifts the levels of a dim clip so that it passes the finger rule and is fully processed. */
function applyFingerLevels(frames: FrameSample[]): FrameSample[] {
  const redOffset = Math.max(0, FINGER_RED_LEVEL - (frames[0]?.red ?? 0));
  return frames.map(({ timestampMs, red, green, blue }) => ({
    timestampMs,
    red: red + redOffset,
    green: green / 4,
    blue: blue / 4,
  }));
}

/** CPU time, so that other processes on the machine do not count. */
function measureCheckMs(frames: FrameSample[]): number {
  const startUsage = process.cpuUsage();
  const check = createPulseCheck();
  for (const frame of frames) {
    check.addFrame(frame);
    check.getStatus();
    check.getWaveform();
  }
  const { user, system } = process.cpuUsage(startUsage);
  return (user + system) / 1000;
}

const clips = readClips(process.argv[2] ?? '.');
const stride = Math.ceil(clips.length / MAX_TIMED_CLIP_COUNT);
const timesMs = clips
  .filter((_, index) => index % stride === 0)
  .map(({ frames }) => measureCheckMs(applyFingerLevels(frames)));
console.log(JSON.stringify(timesMs));
