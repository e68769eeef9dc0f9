import { createDoseDiaryReducer } from './doseDiary';

export const medicationsReducer = createDoseDiaryReducer('medications', []);
