import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

async function openReport({ press, t }: PreviewPage): Promise<void> {
  await press(t('common.tabs.Summary'), 'tab');
  await press(t('summary.report'));
}

export const SCENES: Scene[] = [
  { name: 'report-choices', options: { sample: 'sample' }, open: openReport },
  { name: 'report-empty', options: { sample: 'empty' }, open: openReport },
  {
    name: 'report-daily-averages',
    options: { sample: 'tenYears' },
    async open(preview) {
      await openReport(preview);
      await preview.press(preview.t('common.period.all'), 'radio');
    },
  },
  {
    name: 'report-creating',
    options: { sample: 'sample' },
    async open(preview) {
      await openReport(preview);
      await preview.page.evaluate(() => (previewFakes.reportPrinter.printDurationMs = 600_000));
      await preview.press(preview.t('report.share'));
    },
  },
  {
    name: 'report-failed',
    options: { sample: 'sample' },
    async open(preview) {
      await openReport(preview);
      await preview.page.evaluate(() => (previewFakes.reportPrinter.failsPrinting = true));
      await preview.press(preview.t('report.share'));
      await preview.page.getByText(preview.t('report.failed')).waitFor();
    },
  },
];
