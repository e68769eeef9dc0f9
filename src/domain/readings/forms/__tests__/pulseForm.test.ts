import { buildPulseReading } from '../../../../../test/fakes/readings';
import { createPulseSchema } from '../pulseForm';

import { listIssues } from './listIssues';

const cameraSchema = createPulseSchema(buildPulseReading({ bpm: 68, signalQuality: 'fair' }));

it('gives a hand entry no duration and no signal quality', () => {
  expect(createPulseSchema().parse({ bpm: '72', tag: null })).toEqual({
    bpm: 72,
    tag: null,
    durationSec: 0,
    signalQuality: null,
  });
});

it('keeps a camera reading when only its tag changes', () => {
  expect(cameraSchema.parse({ bpm: '68', tag: 'rest' })).toMatchObject({
    durationSec: 25,
    signalQuality: 'fair',
  });
});

it('turns a camera reading into a hand entry when its bpm changes', () => {
  expect(cameraSchema.parse({ bpm: '70', tag: null })).toMatchObject({
    durationSec: 0,
    signalQuality: null,
  });
});

it.each(['29', '251'])('refuses bpm=%s', (bpm) => {
  expect(listIssues(createPulseSchema(), { bpm, tag: null })).toEqual(['bpm: outOfRange']);
});
