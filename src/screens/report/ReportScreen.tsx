import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function ReportScreen(): ReactElement {
  return <ScreenBackground />;
}
