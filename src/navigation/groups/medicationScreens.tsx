import type { ReactElement } from 'react';

import type { DoseLog } from '../../domain/doses/types';
import { DoseEditorScreen } from '../../screens/medications/DoseEditorScreen';
import { DoseHistoryScreen } from '../../screens/medications/DoseHistoryScreen';
import { MedicationEditorScreen } from '../../screens/medications/MedicationEditorScreen';
import { Stack } from '../stack';

export type MedicationRoutes = {
  MedicationEditor: { medicationId: string } | undefined;
  DoseHistory: { medicationId: string } | undefined;
  DoseEditor: { dose: Pick<DoseLog, 'id' | 'localDate'> };
};

export function renderMedicationScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
      <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
      <Stack.Screen name="DoseEditor" component={DoseEditorScreen} />
    </>
  );
}
