import type { ReactElement } from 'react';

import { BackupScreen } from '../../screens/backup/BackupScreen';
import { DeleteAllDataScreen } from '../../screens/settings/DeleteAllDataScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { Stack } from '../stack';

export type SettingsRoutes = {
  Backup: undefined;
  DeleteAllData: undefined;
  Privacy: undefined;
};

export function renderSettingsScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </>
  );
}
