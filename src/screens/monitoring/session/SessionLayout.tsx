import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { GridCell } from '../../../domain/monitoring/grid';

interface SessionLayoutProps {
  cell: GridCell;
  footer?: ReactNode;
  children: ReactNode;
}

export function SessionLayout({ cell, footer, children }: SessionLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t(`monitoring.measurement.${cell.dayPart}`)} exitStyle="close" />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
