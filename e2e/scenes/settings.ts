import type { PreviewPage } from '../support/preview';
import type { Scene } from '../support/scenes';

async function openSettings({ press, t }: PreviewPage): Promise<void> {
  await press(t('common.tabs.Settings'), 'tab');
}

async function openDeletion(preview: PreviewPage): Promise<void> {
  await openSettings(preview);
  await preview.press(preview.t('settings.deleteAll.title'));
}

async function typeDeletionWord(preview: PreviewPage): Promise<void> {
  const word = preview.t('settings.deleteAll.word');
  await openDeletion(preview);
  await preview.enterText(preview.t('settings.deleteAll.wordLabel', { word }), word);
}

export const SCENES: Scene[] = [
  { name: 'settings-tab', options: { sample: 'sample' }, open: openSettings },
  {
    name: 'settings-privacy',
    options: { sample: 'empty' },
    async open(preview) {
      await openSettings(preview);
      await preview.press(preview.t('settings.privacy.link'));
    },
  },
  { name: 'settings-delete', options: { sample: 'empty' }, open: openDeletion },
  { name: 'settings-delete-typed', options: { sample: 'sample' }, open: typeDeletionWord },
  {
    name: 'settings-delete-incomplete',
    options: { sample: 'empty' },
    async open(preview) {
      await typeDeletionWord(preview);
      await preview.page.evaluate(() => {
        previewFakes.files.deleteCachedFiles = () => Promise.reject(new Error('Unable to delete'));
      });
      await preview.press(preview.t('settings.deleteAll.confirm'));
      await preview.page.getByRole('alert').waitFor();
    },
  },
];
