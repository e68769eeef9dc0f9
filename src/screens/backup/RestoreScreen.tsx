import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function RestoreScreen(): ReactElement {
  return <ScreenBackground />;
}
