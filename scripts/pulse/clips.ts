import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { CHECK_DURATION_MS } from '../../src/domain/pulse/pulseCheck';
import type { FrameSample } from '../../src/domain/pulse/types';
import type { Recording } from '../../test/fakes/recording';
import { parseRecording } from '../../test/fakes/recording';

export interface Clip extends Recording {
  name: string;
}

function readClip(directory: string, name: string): Clip {
  const path = join(directory, name);
  try {
    return { name, ...parseRecording(readFileSync(path, 'utf8')) };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid clip at path=${path}: ${reason}`, { cause: error });
  }
}

export function readClips(directory: string): Clip[] {
  const names = readdirSync(directory).filter((name) => name.endsWith('.json'));
  if (names.length === 0) throw new Error(`No .json clips in directory=${directory}`);
  return names.sort().map((name) => readClip(directory, name));
}

/** The frames that an uninterrupted check would receive. */
export function getCheckFrames({ frames }: Clip): FrameSample[] {
  const endMs = (frames[0]?.timestampMs ?? 0) + CHECK_DURATION_MS;
  return frames.filter(({ timestampMs }) => timestampMs <= endMs);
}
