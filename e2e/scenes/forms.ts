import { generatePulseFrames } from '../../test/fakes/pulseSignal';
import { buildBMIEntry, buildBPReading, buildPulseReading } from '../../test/fakes/readings';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const EMPTY = { sample: 'empty' } as const;
const IMPERIAL = { contents: { settings: { unitSystem: 'imperial', glucoseUnit: 'mmolL' } } };

async function enterPressure({ t, press, enterText }: PreviewPage, texts: string[]) {
  await press(t('readings.add.bloodPressure'));
  const labels = [t('readings.systolic'), t('readings.diastolic'), t('readings.metric.pulse')];
  for (const [index, text] of texts.entries()) await enterText(labels[index], text);
}

async function enterGlucose({ t, press, enterText }: PreviewPage, text: string) {
  await press(t('readings.add.glucose'));
  await enterText(t('readings.metric.glucose'), text);
}

async function enterImperialBmi({ t, press, enterText }: PreviewPage, texts: string[]) {
  await press(t('readings.add.bmi'));
  const labels = [t('forms.heightFeet'), t('forms.heightInches'), t('readings.weight')];
  for (const [index, text] of texts.entries()) await enterText(labels[index], text);
}

async function openStoredReading({ press }: PreviewPage, metricName: string, rowName: RegExp) {
  await press(new RegExp(`^${metricName}`));
  await press(rowName);
}

async function openPulseResult({ page, t, press }: PreviewPage, rhythmIrregularity = 0) {
  const recording = generatePulseFrames(30_000, { rhythmIrregularity });
  await page.evaluate((state) => previewFakes.pulseCamera.setState(state), { recording });
  await press(t('home.measurePulse'));
  await page.waitForFunction(() => previewFakes.pulseCamera.isTorchOn());
  await page.evaluate(() => previewFakes.pulseCamera.fastForward(26_000));
  await page.getByRole('button', { name: t('common.save'), exact: true }).waitFor();
}

export const SCENES: Scene[] = [
  { name: 'forms-pressure-empty', options: EMPTY, open: (preview) => enterPressure(preview, []) },
  {
    name: 'forms-pressure-filled',
    options: EMPTY,
    open: async (preview) => {
      await enterPressure(preview, ['134', '86', '71']);
      await preview.press(preview.t('readings.mood.calm'), 'radio');
    },
  },
  {
    name: 'forms-pressure-crisis',
    options: EMPTY,
    open: (preview) => enterPressure(preview, ['185', '95']),
  },
  {
    name: 'forms-pressure-low',
    options: EMPTY,
    open: (preview) => enterPressure(preview, ['88', '56']),
  },
  {
    name: 'forms-pressure-error',
    options: EMPTY,
    open: (preview) => enterPressure(preview, ['80', '90', '280']),
  },
  {
    name: 'forms-pressure-discard',
    options: EMPTY,
    open: async (preview) => {
      await enterPressure(preview, ['128']);
      await preview.press(preview.t('common.close'));
    },
  },
  {
    name: 'forms-pressure-save-failed',
    options: EMPTY,
    open: async (preview) => {
      await enterPressure(preview, ['128', '82']);
      await preview.page.evaluate(() => (previewFakes.storage.failsWrites = true));
      await preview.press(preview.t('common.save'));
    },
  },
  {
    name: 'forms-pressure-edit',
    options: { contents: { bloodPressure: [buildBPReading({ pulse: 66, note: 'After a walk' })] } },
    open: (preview) =>
      openStoredReading(preview, preview.t('readings.metric.bloodPressure'), /^128\/82/),
  },
  {
    name: 'forms-glucose-filled',
    options: IMPERIAL,
    open: async (preview) => {
      await enterGlucose(preview, '6.1');
      await preview.press(preview.t('readings.context.fasting'), 'radio');
    },
  },
  {
    name: 'forms-glucose-very-low',
    options: EMPTY,
    open: async (preview) => {
      await enterGlucose(preview, '48');
      await preview.page.getByText(preview.t('forms.care.veryLowGlucose.title')).waitFor();
    },
  },
  {
    name: 'forms-glucose-error',
    options: EMPTY,
    open: async (preview) => {
      await enterGlucose(preview, '640');
      await preview.press(preview.t('common.save'));
    },
  },
  {
    name: 'forms-bmi-prefilled',
    options: { contents: { bmi: [buildBMIEntry()] } },
    open: ({ t, press }) => press(t('readings.add.bmi')),
  },
  {
    name: 'forms-bmi-imperial',
    options: IMPERIAL,
    open: (preview) => enterImperialBmi(preview, ['5', '10', '180']),
  },
  {
    name: 'forms-bmi-error',
    options: IMPERIAL,
    open: async (preview) => {
      await enterImperialBmi(preview, ['8', '3', '18']);
      await preview.press(preview.t('common.save'));
    },
  },
  {
    name: 'forms-pulse-edit',
    options: { contents: { pulse: [buildPulseReading({ tag: 'rest' })] } },
    open: async (preview) => {
      const name = preview.t('readings.metric.pulse');
      await openStoredReading(preview, name, /^68/);
      await preview.enterText(name, '72');
    },
  },
  {
    name: 'forms-pulse-by-hand',
    options: EMPTY,
    open: async ({ t, press }) => {
      await press(t('home.measurePulse'));
      await press(t('pulse.enterByHand'));
    },
  },
  { name: 'forms-pulse-result', options: EMPTY, open: (preview) => openPulseResult(preview) },
  {
    name: 'forms-pulse-result-poor',
    options: EMPTY,
    open: (preview) => openPulseResult(preview, 0.3),
  },
];
