import type { ReactElement } from 'react';

import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { Stack } from '../stack';

export type SettingsRoutes = {
  Privacy: undefined;
};

export function renderSettingsScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </>
  );
}
