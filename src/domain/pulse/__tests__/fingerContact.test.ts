import { classifyFingerContact, getExposureDirection } from '../fingerContact';

it.each([
  [151, 75, 75, 'present'],
  [200, 100, 100, 'present'],
  [150, 20, 10, 'dim'],
  [125, 20, 10, 'dim'],
  [200, 101, 10, 'absent'],
  [200, 10, 101, 'absent'],
  [2, 0, 0, 'absent'],
])('classifies red=%d green=%d blue=%d as %s', (red, green, blue, expectedContact) => {
  expect(classifyFingerContact({ timestampMs: 0, red, green, blue })).toBe(expectedContact);
});

it.each([
  [125, 20, 1],
  [210, 40, 0],
  [254, 60, -1],
  [110, 110, 0],
  [255, 255, 0],
])('gives red=%d green=%d the exposure direction %d', (red, green, expectedDirection) => {
  expect(getExposureDirection({ timestampMs: 0, red, green, blue: 10 })).toBe(expectedDirection);
});
