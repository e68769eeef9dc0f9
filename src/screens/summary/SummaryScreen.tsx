import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function SummaryScreen(): ReactElement {
  return <ScreenBackground />;
}
