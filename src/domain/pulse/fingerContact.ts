import type { ExposureDirection, FrameSample } from './types';

/** `dim` is a finger on the lens that receives too little light to count as present. */
export type FingerContact = 'present' | 'dim' | 'absent';

const MIN_FINGER_RED = 150;
const MIN_RED_DOMINANCE = 2;
/** Below this level a frame is darkness, whose channel ratios are sensor noise. */
const MIN_DIM_RED = 15;
/** A mean above this level implies that many pixels are clipped at 255. */
export const SATURATED_LEVEL = 250;

export function classifyFingerContact({ red, green, blue }: FrameSample): FingerContact {
  const isRedDominant = red >= MIN_RED_DOMINANCE * Math.max(green, blue);
  if (!isRedDominant || red < MIN_DIM_RED) return 'absent';
  return red > MIN_FINGER_RED ? 'present' : 'dim';
}

export function getExposureDirection(frame: FrameSample): ExposureDirection {
  const contact = classifyFingerContact(frame);
  if (contact === 'dim') return 1;
  return contact === 'present' && frame.red > SATURATED_LEVEL ? -1 : 0;
}
