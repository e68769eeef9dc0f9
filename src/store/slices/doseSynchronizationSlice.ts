import { INITIAL_DOSE_SYNCHRONIZATION } from '../../domain/doses/types';

import { createDoseDiaryReducer } from './doseDiary';

export const doseSynchronizationReducer = createDoseDiaryReducer(
  'doseSynchronization',
  INITIAL_DOSE_SYNCHRONIZATION,
);
