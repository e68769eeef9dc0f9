import { createDoseDiaryReducer } from './doseDiary';

export const dosesReducer = createDoseDiaryReducer('doses', {});
