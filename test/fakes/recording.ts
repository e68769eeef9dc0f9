import { z } from 'zod';

import type { FrameSample } from '../../src/domain/pulse/types';

export interface Recording {
  frames: FrameSample[];
  /** The rate over seconds 15 to 25; null for a recording that must yield no result. */
  referenceBpm: number | null;
}

const recordingFileSchema = z.object({
  referenceBpmLast10s: z.number().nullish(),
  frames: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])).min(1),
});

/** Parses `{"referenceBpmLast10s": 70, "frames": [[timestampMs, red, green, blue], …]}`. */
export function parseRecording(json: string): Recording {
  const file = recordingFileSchema.parse(JSON.parse(json));
  return {
    frames: file.frames.map(([timestampMs, red, green, blue]) => ({
      timestampMs,
      red,
      green,
      blue,
    })),
    referenceBpm: file.referenceBpmLast10s ?? null,
  };
}
