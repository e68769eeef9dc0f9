import type { Scene } from '../support/scenes';

export const SCENES: Scene[] = [
  { name: 'startup-read-failed', options: { sample: 'empty', failsReads: true } },
  { name: 'startup-newer-format', options: { storageRows: [['diary:999:1:index', '[]']] } },
];
