import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function DoseHistoryScreen(): ReactElement {
  return <ScreenBackground />;
}
