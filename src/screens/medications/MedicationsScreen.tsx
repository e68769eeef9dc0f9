import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { ExactAlarmNotice } from '../../components/medications/ExactAlarmNotice';
import { ReminderWarnings } from '../../components/medications/ReminderWarnings';
import { TimeZoneNotice } from '../../components/medications/TimeZoneNotice';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectHasReminders,
  selectMedicationChanges,
  selectMedications,
} from '../../store/selectors/medications';

import { MedicationList } from './MedicationList';
import { TodayCard } from './TodayCard';
import { WeekAdherenceCard } from './WeekAdherenceCard';

export function MedicationsScreen(): ReactElement {
  const { t, formatDayHeading } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const medications = useAppSelector(selectMedications);
  const hasMedications = medications.length > 0;
  const hasReminders = useAppSelector(selectHasReminders);
  const hasHistory = useAppSelector(selectMedicationChanges).length > 0;
  const addMedication = (): void => navigation.navigate('MedicationEditor');
  const openHistory = (): void => navigation.navigate('DoseHistory');

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Medications')}
        caption={formatDayHeading(today, today)}
        action={
          hasMedications && (
            <IconButton
              icon="add"
              label={t('medications.add')}
              variant="primary"
              onPress={addMedication}
            />
          )
        }
      />
      <DamagedRowsNotice collections={['medications']} />
      {hasMedications ? (
        <>
          <ReminderWarnings />
          {hasReminders && <ExactAlarmNotice />}
          <TimeZoneNotice />
          <WeekAdherenceCard onPress={openHistory} />
          <TodayCard />
          <MedicationList
            title={t('medications.yourMedicines')}
            medications={medications.filter(({ active }) => active)}
          />
          <MedicationList
            title={t('medications.pausedMedicines')}
            medications={medications.filter(({ active }) => !active)}
          />
        </>
      ) : (
        <EmptyState
          icon="medkit"
          title={t('medications.emptyTitle')}
          message={t('medications.emptyMessage')}
        >
          <Button label={t('medications.add')} icon="add" onPress={addMedication} />
        </EmptyState>
      )}
      {(hasMedications || hasHistory) && (
        <ListCard>
          <ListRow icon="calendar" title={t('medications.history.title')} onPress={openHistory} />
        </ListCard>
      )}
    </Screen>
  );
}
