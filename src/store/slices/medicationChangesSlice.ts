import { createDoseDiaryReducer } from './doseDiary';

export const medicationChangesReducer = createDoseDiaryReducer('medicationChanges', []);
