import { buildBPReading, buildGlucoseReading, buildPulseReading } from '../../test/fakes/readings';
import type { Scene } from '../support/scenes';

export const SCENES: Scene[] = [
  { name: 'home-empty', options: { sample: 'empty' } },
  { name: 'home-filled', options: { sample: 'sample' } },
  {
    name: 'home-longest-values',
    options: {
      contents: {
        bloodPressure: [150, 170, 205].map((systolic) =>
          buildBPReading({ systolic, diastolic: 124 }),
        ),
        pulse: [
          buildPulseReading({ bpm: 148, tag: 'exercise', measuredAt: '2026-08-01T08:00:00+05:00' }),
        ],
        glucose: [buildGlucoseReading({ valueMgDl: 188, context: 'afterMeal' })],
        damagedRows: [{ collection: 'medications', partitionKey: null }],
      },
    },
  },
];
