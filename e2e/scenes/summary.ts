import type { Scene } from '../support/scenes';

export const SCENES: Scene[] = [
  {
    name: 'summary-empty',
    options: { sample: 'empty' },
    open: ({ t, press }) => press(t('common.tabs.Summary'), 'tab'),
  },
  {
    name: 'summary-filled',
    options: { sample: 'sample' },
    async open({ t, press }) {
      await press(t('common.tabs.Summary'), 'tab');
      await press(t('common.period.previous'));
    },
  },
];
