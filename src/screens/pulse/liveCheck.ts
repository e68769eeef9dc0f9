import { shallowEqual } from 'react-redux';

import { CHECK_DURATION_MS, createPulseCheck } from '../../domain/pulse/pulseCheck';
import type { FrameSample, PulseCheckStatus } from '../../domain/pulse/types';

export const CHECK_DURATION_SEC = CHECK_DURATION_MS / 1000;

/** The check's status in whole seconds, so that it does not change with every frame. */
export interface LiveStatus extends Omit<PulseCheckStatus, 'validDurationMs'> {
  elapsedSec: number;
}

/** A pulse check as an external store: each getter keeps its value's identity until it changes. */
export interface LiveCheck {
  addFrame: (frame: FrameSample) => void;
  subscribe: (listener: () => void) => () => void;
  getStatus: () => LiveStatus;
  getWaveform: () => readonly number[];
}

function toLiveStatus({ validDurationMs, ...status }: PulseCheckStatus): LiveStatus {
  return { ...status, elapsedSec: Math.floor(validDurationMs / 1000) };
}

export function createLiveCheck(): LiveCheck {
  const check = createPulseCheck();
  const listeners = new Set<() => void>();
  let status = toLiveStatus(check.getStatus());

  return {
    addFrame(frame) {
      check.addFrame(frame);
      const nextStatus = toLiveStatus(check.getStatus());
      if (!shallowEqual(status, nextStatus)) status = nextStatus;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getStatus: () => status,
    getWaveform: check.getWaveform,
  };
}
