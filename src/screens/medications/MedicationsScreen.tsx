import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function MedicationsScreen(): ReactElement {
  return <ScreenBackground />;
}
