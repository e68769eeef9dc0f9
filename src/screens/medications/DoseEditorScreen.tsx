import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { findDose } from '../../domain/doses/queries';
import { hideFlashMessage } from '../../hooks/flashMessage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectDoses } from '../../store/selectors/medications';

import { DoseForm } from './DoseForm';

export function DoseEditorScreen({ route }: ScreenProps<'DoseEditor'>): ReactElement {
  const { t } = useTranslation();
  const doses = useAppSelector(selectDoses);
  // Read once, so that the screen does not change under its own save or deletion.
  const [dose] = useState(() => findDose(doses, route.params.dose));
  // An Undo from the previous screen would change the dose while the form shows the old answer.
  useEffect(() => hideFlashMessage(), []);
  if (dose) return <DoseForm dose={dose} />;

  return (
    <Screen header={<StackHeader title={t('medications.dose.title')} exitStyle="close" />}>
      <EmptyState icon="calendar" title={t('medications.dose.notScheduled')} />
    </Screen>
  );
}
