import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function ReadingEditorScreen(): ReactElement {
  return <ScreenBackground />;
}
