import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function MedicationEditorScreen(): ReactElement {
  return <ScreenBackground />;
}
