import FIXTURE from '../../test/fixtures/backup-v1.json';
import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

const DAMAGED_ROWS = [{ collection: 'glucose', partitionKey: '2026-11' }] as const;
const STOP_CHANGE = {
  ...FIXTURE.diary.medicationChanges[0],
  id: 'change-2',
  type: 'stopped',
  updatedAt: '2027-01-01T00:00:00.000Z',
};

async function openSettingsRow({ press, t }: PreviewPage, title: string): Promise<void> {
  await press(t('common.tabs.Settings'), 'tab');
  await press(new RegExp(`^${title}`));
}

const openBackup = (preview: PreviewPage) => openSettingsRow(preview, preview.t('backup.backUp'));
const openRestore = (preview: PreviewPage) => openSettingsRow(preview, preview.t('backup.restore'));

async function shareBackup(preview: PreviewPage): Promise<void> {
  await openBackup(preview);
  await preview.press(preview.t('backup.create'));
}

async function chooseFile(preview: PreviewPage, text: string): Promise<void> {
  await openRestore(preview);
  await preview.page.evaluate(
    (content) => previewFakes.files.setNextPickedFile('backup.json', content),
    text,
  );
  await preview.press(preview.t('backup.chooseFile'));
}

export const SCENES: Scene[] = [
  {
    name: 'backup-suggestion',
    options: {
      sample: 'sample',
      contents: { backupStatus: { lastBackupAt: null, suggestionDismissedAt: null } },
    },
  },
  { name: 'backup-start', options: { sample: 'sample' }, open: openBackup },
  {
    name: 'backup-damaged',
    options: { contents: { damagedRows: DAMAGED_ROWS } },
    open: openBackup,
  },
  { name: 'backup-confirm', options: { sample: 'empty' }, open: shareBackup },
  {
    name: 'backup-failed',
    options: { sample: 'empty' },
    async open(preview) {
      await preview.page.evaluate(() => (previewFakes.files.failsSharing = true));
      await shareBackup(preview);
    },
  },
  { name: 'backup-restore-start', options: { sample: 'empty' }, open: openRestore },
  {
    name: 'backup-restore-reading',
    options: { sample: 'empty' },
    async open(preview) {
      await openRestore(preview);
      await preview.page.evaluate(() => {
        const file = { name: 'backup.json', byteCount: 1, readBytes: () => new Promise(() => {}) };
        previewFakes.files.pickFile = () => Promise.resolve(file);
      });
      await preview.press(preview.t('backup.chooseFile'));
    },
  },
  {
    name: 'backup-restore-preview',
    options: { sample: 'empty' },
    open: (preview) => chooseFile(preview, JSON.stringify(FIXTURE)),
  },
  {
    name: 'backup-restore-warnings',
    options: { contents: { medicationChanges: [STOP_CHANGE] } },
    open: (preview) =>
      chooseFile(
        preview,
        JSON.stringify({ ...FIXTURE, diary: { ...FIXTURE.diary, damagedRows: DAMAGED_ROWS } }),
      ),
  },
  {
    name: 'backup-restore-refused',
    options: { sample: 'empty' },
    open: (preview) => chooseFile(preview, JSON.stringify(FIXTURE).slice(0, 200)),
  },
  {
    name: 'backup-restore-done',
    options: { sample: 'empty' },
    async open(preview) {
      await chooseFile(preview, JSON.stringify(FIXTURE));
      await preview.press(preview.t('backup.confirmRestore'));
    },
  },
];
