import type { Metric } from '../../src/domain/readings/types';
import { buildBPReading, buildPulseReading } from '../../test/fakes/readings';
import { openHistory, swipeRow } from '../support/history';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const SAMPLE = { sample: 'sample' } as const;

const TWO_READINGS = { contents: { pulse: [buildPulseReading({ bpm: 72 }), buildPulseReading()] } };

async function deleteFirstRow(preview: PreviewPage) {
  await openHistory(preview, 'pulse');
  await swipeRow(preview.page.getByRole('button', { name: /^68 / }));
}

async function showPreviousPeriod(
  preview: PreviewPage,
  metric: Metric,
  period: 'week' | 'month' | 'year',
) {
  await openHistory(preview, metric, period);
  await preview.press(preview.t('common.period.previous'));
}

export const SCENES: Scene[] = [
  {
    name: 'history-empty',
    options: { sample: 'empty' },
    open: (preview) => openHistory(preview, 'bloodPressure'),
  },
  {
    name: 'history-empty-period',
    options: {
      contents: { bloodPressure: [buildBPReading({ measuredAt: '2026-11-02T08:00:00+05:00' })] },
    },
    open: (preview) => openHistory(preview, 'bloodPressure'),
  },
  {
    name: 'history-one-reading-and-damaged-month',
    options: {
      contents: {
        bloodPressure: [buildBPReading({ pulse: 66, mood: 'calm', note: 'After a walk' })],
        damagedRows: [{ collection: 'bloodPressure', partitionKey: '2026-12' }],
      },
    },
    open: (preview) => openHistory(preview, 'bloodPressure', 'all'),
  },
  {
    name: 'history-pressure-week',
    options: SAMPLE,
    open: (preview) => showPreviousPeriod(preview, 'bloodPressure', 'week'),
  },
  {
    name: 'history-pressure-all',
    options: SAMPLE,
    open: (preview) => openHistory(preview, 'bloodPressure', 'all'),
  },
  {
    name: 'history-medication-change',
    options: SAMPLE,
    async open(preview) {
      await showPreviousPeriod(preview, 'bloodPressure', 'month');
      await preview.press(new RegExp(preview.t('history.changes.marker', { dates: '.*2026.*' })));
    },
  },
  {
    name: 'history-pulse-month',
    options: SAMPLE,
    open: (preview) => showPreviousPeriod(preview, 'pulse', 'month'),
  },
  {
    name: 'history-glucose-week',
    options: SAMPLE,
    open: (preview) => showPreviousPeriod(preview, 'glucose', 'week'),
  },
  {
    name: 'history-bmi-year',
    options: SAMPLE,
    open: (preview) => showPreviousPeriod(preview, 'bmi', 'year'),
  },
  {
    name: 'history-explanation',
    options: SAMPLE,
    async open(preview) {
      await openHistory(preview, 'bloodPressure', 'all');
      await preview.press(preview.t('history.aboutWithScale'));
    },
  },
  { name: 'history-deleted', options: TWO_READINGS, open: (preview) => deleteFirstRow(preview) },
  {
    name: 'history-delete-failed',
    options: TWO_READINGS,
    async open(preview) {
      await preview.page.evaluate(() => Object.assign(previewFakes.storage, { failsWrites: true }));
      await deleteFirstRow(preview);
    },
  },
];
