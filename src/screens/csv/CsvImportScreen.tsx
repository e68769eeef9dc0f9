import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function CsvImportScreen(): ReactElement {
  return <ScreenBackground />;
}
