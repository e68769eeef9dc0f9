import type { ReactElement } from 'react';

import { DoseHistoryScreen } from '../../screens/medications/DoseHistoryScreen';
import { MedicationEditorScreen } from '../../screens/medications/MedicationEditorScreen';
import { Stack } from '../stack';

export type MedicationRoutes = {
  MedicationEditor: { medicationId: string } | undefined;
  DoseHistory: { medicationId: string } | undefined;
};

export function renderMedicationScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
      <Stack.Screen name="DoseHistory" component={DoseHistoryScreen} />
    </>
  );
}
