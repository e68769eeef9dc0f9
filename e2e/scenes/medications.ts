import {
  EMPTY_DOSE_DIARY,
  listDoses,
  NEW_YORK,
  parseTime,
  saveInto,
  takeDose,
} from '../../test/doseFixtures';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const LONG_NAME = 'Hydrochlorothiazide and valsartan extended-release tablets';

/** Every kind of medicine and dose status, at 12:30 on the preview's Tuesday. */
function createVariedContents() {
  const savedAt = parseTime('2027-01-11 06:00');
  const inputs = [
    { id: 'a', notes: 'Before breakfast, with water' },
    { id: 'b', name: 'Metformin', dosage: '500 mg', reminderTimes: ['08:00', '12:00', '20:00'] },
    {
      id: 'c',
      name: LONG_NAME,
      dosage: '160/12.5 mg',
      frequency: 'weekdays',
      weekdays: [2, 5],
      reminderTimes: ['12:00'],
    },
    { id: 'd', name: 'Ibuprofen', dosage: '200 mg', frequency: 'asNeeded' },
    { id: 'e', name: 'Atorvastatin', dosage: '20 mg', reminderTimes: ['21:00'] },
  ];
  let diary = inputs.reduce((result, input) => saveInto(result, savedAt, input), EMPTY_DOSE_DIARY);
  diary = takeDose(diary, parseTime('2027-01-11 08:04'), 'a/2027-01-11/08:00');
  diary = takeDose(diary, parseTime('2027-01-11 08:04'), 'b/2027-01-11/08:00');
  diary = takeDose(diary, parseTime('2027-01-12 00:20'), 'b/2027-01-11/20:00');
  diary = saveInto(diary, parseTime('2027-01-12 07:00'), { ...inputs[4], active: false });
  diary = takeDose(diary, parseTime('2027-01-12 08:04'), 'b/2027-01-12/08:00');
  return { ...diary, doses: listDoses(diary), settings: { showsMedicineNames: true } };
}

const VARIED = { contents: createVariedContents(), time: '2027-01-12T12:30:00+05:00' };

function openTab({ press, t }: PreviewPage) {
  return press(t('common.tabs.Medications'), 'tab');
}

async function openNewEditor(preview: PreviewPage) {
  await openTab(preview);
  await preview.press(preview.t('medications.add'));
}

async function openEditor(preview: PreviewPage) {
  await openTab(preview);
  await preview.press(/^Metformin\s*500 mg ·/);
}

async function openHistory(preview: PreviewPage) {
  await openTab(preview);
  await preview.press(preview.t('medications.history.title'));
}

export const SCENES: Scene[] = [
  { name: 'medications-empty', options: { sample: 'empty' }, open: openTab },
  { name: 'medications-filled', options: { sample: 'sample' }, open: openTab },
  { name: 'medications-varied', options: VARIED, open: openTab },
  { name: 'medications-home', options: VARIED },
  {
    name: 'medications-travel-android',
    options: { ...VARIED, platform: 'android', timeZoneId: NEW_YORK },
    open: openTab,
  },
  {
    name: 'medications-warnings',
    options: { sample: 'sample' },
    async open(preview) {
      await openTab(preview);
      await preview.page.evaluate(() => {
        Object.assign(previewFakes.notificationScheduler.state, {
          permission: 'denied',
          failsToSchedule: true,
        });
        previewFakes.system.locale = { ...previewFakes.system.locale, uses24HourClock: false };
        document.dispatchEvent(new Event('visibilitychange'));
      });
    },
  },
  { name: 'medications-editor-new', options: { sample: 'empty' }, open: openNewEditor },
  {
    name: 'medications-editor-errors',
    options: { sample: 'empty' },
    async open(preview) {
      await openNewEditor(preview);
      await preview.press(preview.t('medications.frequency.weekdays'), 'radio');
      await preview.press(preview.t('common.save'));
    },
  },
  {
    name: 'medications-editor-changed',
    options: VARIED,
    async open(preview) {
      await openEditor(preview);
      await preview.press(preview.t('medications.editor.removeTime', { time: '12:00' }));
    },
  },
  {
    name: 'medications-editor-delete',
    options: VARIED,
    async open(preview) {
      await openEditor(preview);
      await preview.press(preview.t('medications.editor.delete'));
    },
  },
  {
    name: 'medications-permission',
    options: { sample: 'empty' },
    async open(preview) {
      await openNewEditor(preview);
      await preview.enterText(preview.t('medications.editor.name'), 'Amlodipine');
      await preview.press(preview.t('common.save'));
    },
  },
  { name: 'medications-history', options: VARIED, open: openHistory },
  {
    name: 'medications-history-empty',
    options: VARIED,
    async open(preview) {
      await openHistory(preview);
      await preview.press(preview.t('common.period.previous'));
    },
  },
  {
    name: 'medications-dose',
    options: VARIED,
    async open(preview) {
      await openTab(preview);
      await preview.press(/^Amlodipine, 5 mg/);
      await preview.press(preview.t('medications.status.taken'), 'radio');
    },
  },
];
