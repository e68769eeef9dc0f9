import { buildWeek, repeatSession } from '../../test/monitoringFixtures';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const FIRST_DAYS = [
  '138/88 135/86',
  '134/85 131/84',
  '133/84 130/82',
  '',
  '131/83 129/82',
  '127/80',
];
const ACTIVE_WEEK = buildWeek('2027-01-09', FIRST_DAYS);
const ENDED_WEEK = buildWeek('2027-01-05', [...FIRST_DAYS, ...repeatSession('132/81', 8)]);
const STOPPED_WEEK = buildWeek('2027-01-05', FIRST_DAYS, { stoppedOn: '2027-01-08' });
const AFTERNOON = '2027-01-12T14:00:00+05:00';

async function openWeek({ press, t }: PreviewPage): Promise<void> {
  await press(new RegExp(`^${t('monitoring.title')}`));
}

async function openPastWeek(preview: PreviewPage): Promise<void> {
  await openWeek(preview);
  await preview.press(/ · /);
}

async function openResult({ press, t }: PreviewPage): Promise<void> {
  await press(new RegExp(`^${t('monitoring.result.ready')}`));
}

async function openForm({ press, t }: PreviewPage): Promise<void> {
  await press(t('monitoring.next.measure'));
  await press(t('monitoring.instructions.ready'));
}

async function enterPressure({ enterText, t }: PreviewPage, pressure: string): Promise<void> {
  const [systolic = '', diastolic = ''] = pressure.split('/');
  await enterText(t('readings.systolic'), systolic);
  await enterText(t('readings.diastolic'), diastolic);
}

async function saveFirstReading(preview: PreviewPage, pressure: string): Promise<void> {
  await openForm(preview);
  await enterPressure(preview, pressure);
  await preview.press(preview.t('monitoring.session.saveReading'));
}

async function enterLateReading(preview: PreviewPage): Promise<void> {
  await openForm(preview);
  await enterPressure(preview, '128/82');
  await preview.page.evaluate((time) => {
    previewFakes.clock.setTime(time);
    document.dispatchEvent(new Event('visibilitychange'));
  }, AFTERNOON);
}

export const SCENES: Scene[] = [
  { name: 'monitoring-start', options: { sample: 'empty' }, open: openWeek },
  { name: 'monitoring-start-past-weeks', options: { sample: 'sample' }, open: openWeek },
  { name: 'monitoring-home-active', options: { contents: ACTIVE_WEEK } },
  { name: 'monitoring-home-ended', options: { contents: ENDED_WEEK } },
  { name: 'monitoring-active', options: { contents: ACTIVE_WEEK }, open: openWeek },
  {
    name: 'monitoring-active-android',
    options: { contents: ACTIVE_WEEK, platform: 'android' },
    open: openWeek,
  },
  {
    name: 'monitoring-home-reminders-off',
    options: { contents: ACTIVE_WEEK },
    open: ({ page }) =>
      page.evaluate(() => {
        previewFakes.notificationScheduler.state.permission = 'denied';
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  },
  {
    name: 'monitoring-reminders-off',
    options: { sample: 'empty', time: AFTERNOON },
    async open(preview) {
      await preview.page.evaluate(() => {
        previewFakes.notificationScheduler.state.promptResult = 'denied';
      });
      await openWeek(preview);
      await preview.press(preview.t('monitoring.start.action'));
    },
  },
  {
    name: 'monitoring-stop',
    options: { contents: ACTIVE_WEEK },
    async open(preview) {
      await openWeek(preview);
      await preview.press(preview.t('monitoring.stop.action'));
    },
  },
  {
    name: 'monitoring-instructions',
    options: { contents: ACTIVE_WEEK },
    open: ({ press, t }) => press(t('monitoring.next.measure')),
  },
  {
    name: 'monitoring-rest',
    options: { contents: ACTIVE_WEEK },
    async open({ press, t }) {
      await press(t('monitoring.next.measure'));
      await press(t('monitoring.instructions.startTimer'));
    },
  },
  {
    name: 'monitoring-reading',
    options: { contents: ACTIVE_WEEK },
    async open(preview) {
      await openForm(preview);
      await enterPressure(preview, '128/82');
    },
  },
  {
    name: 'monitoring-pause',
    options: { contents: ACTIVE_WEEK },
    async open(preview) {
      await saveFirstReading(preview, '128/82');
      await preview.page.getByRole('timer').waitFor();
      await preview.page.evaluate(() => previewFakes.clock.advanceBy(20_000));
      await preview.page.waitForTimeout(1000);
    },
  },
  {
    name: 'monitoring-pause-crisis',
    options: { contents: ACTIVE_WEEK },
    open: (preview) => saveFirstReading(preview, '185/95'),
  },
  {
    name: 'monitoring-session-complete',
    options: { contents: ACTIVE_WEEK },
    async open(preview) {
      await saveFirstReading(preview, '128/82');
      await preview.press(preview.t('monitoring.session.skipWait'));
      await enterPressure(preview, '124/78');
      await preview.press(preview.t('monitoring.session.saveReading'));
    },
  },
  { name: 'monitoring-reading-late', options: { contents: ACTIVE_WEEK }, open: enterLateReading },
  {
    name: 'monitoring-session-ended',
    options: { contents: ACTIVE_WEEK },
    async open(preview) {
      await enterLateReading(preview);
      await preview.press(preview.t('monitoring.session.saveReading'));
    },
  },
  { name: 'monitoring-result-below', options: { sample: 'sample' }, open: openPastWeek },
  { name: 'monitoring-result-above', options: { contents: ENDED_WEEK }, open: openResult },
  { name: 'monitoring-result-too-few', options: { contents: STOPPED_WEEK }, open: openPastWeek },
  {
    name: 'monitoring-threshold',
    options: { contents: ENDED_WEEK },
    async open(preview) {
      await openResult(preview);
      await preview.press(new RegExp(`^${preview.t('monitoring.result.threshold')}`));
    },
  },
  {
    name: 'monitoring-session-sheet',
    options: { contents: ENDED_WEEK },
    async open(preview) {
      await openResult(preview);
      await preview.press(/133\/84, 130\/82$/);
    },
  },
];
