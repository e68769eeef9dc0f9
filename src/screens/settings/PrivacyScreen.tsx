import type { ReactElement } from 'react';

import { ScreenBackground } from '../../components/common/ScreenBackground';

export function PrivacyScreen(): ReactElement {
  return <ScreenBackground />;
}
