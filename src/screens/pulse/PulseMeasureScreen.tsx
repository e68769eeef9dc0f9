import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function PulseMeasureScreen(): ReactElement {
  return <ScreenBackground />;
}
