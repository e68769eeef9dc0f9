import type { ReactElement } from 'react';

import { CsvExportScreen } from '../../screens/csv/CsvExportScreen';
import { CsvImportScreen } from '../../screens/csv/CsvImportScreen';
import { Stack } from '../stack';

export type CsvRoutes = {
  CsvImport: undefined;
  CsvExport: undefined;
};

export function renderCsvScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen name="CsvExport" component={CsvExportScreen} />
    </>
  );
}
