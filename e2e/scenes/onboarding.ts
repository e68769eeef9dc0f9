import type { Scene } from '../support/scenes';

const FRESH_INSTALL = { storageRows: [] };

export const SCENES: Scene[] = [
  { name: 'onboarding-welcome', options: FRESH_INSTALL },
  {
    name: 'onboarding-language',
    options: FRESH_INSTALL,
    open: ({ press, t }) => press(new RegExp(`^${t('settings.language')}`)),
  },
];
