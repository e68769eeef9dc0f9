import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { METRICS } from '../../domain/readings/types';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  collectContent,
  isContentEmpty,
  listCollections,
  MAX_LISTED_READING_COUNT,
} from '../../report/content';
import { getRecentRange, limitRangeToToday } from '../../report/ranges';
import type { ReportChoices } from '../../report/types';

import { ContentSwitches } from './ContentSwitches';
import { RangeFields } from './RangeFields';
import { useReportSharing } from './useReportSharing';

const DEFAULT_DAY_COUNT = 30;
const MAX_NAME_LENGTH = 60;

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const diary = useAppSelector((state) => state.diary);
  const [choices, setChoices] = useState<ReportChoices>(() => ({
    range: limitRangeToToday(
      route.params?.range ?? getRecentRange(DEFAULT_DAY_COUNT, today),
      today,
    ),
    metrics: METRICS,
    includesMedications: true,
    // Notes can be personal, so they leave the app only when the user asks.
    includesNotes: false,
    personName: '',
  }));
  const { status, shareReport } = useReportSharing(diary, choices);

  const { range, metrics, includesMedications } = choices;
  const available = useMemo(
    () => collectContent(diary, { range, metrics: METRICS, includesMedications: true }),
    [diary, range],
  );
  const selected = useMemo(
    () => collectContent(diary, { range, metrics, includesMedications }),
    [diary, range, metrics, includesMedications],
  );
  const isEmpty = isContentEmpty(selected);
  const changeChoices = (change: Partial<ReportChoices>): void =>
    setChoices((current) => ({ ...current, ...change }));

  const header = <StackHeader title={t('report.title')} />;
  if (status === 'creating') {
    return (
      <Screen header={header}>
        <ProgressState title={t('report.creating')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {status === 'failed' ? (
            <Notice tone="warning" message={t('report.failed')} isAnnounced />
          ) : (
            <Text variant="caption" isCentered>
              {t(isEmpty ? 'common.period.empty' : 'report.privacy')}
            </Text>
          )}
          <Button
            label={t(status === 'failed' ? 'common.tryAgain' : 'report.share')}
            icon={status === 'failed' ? 'refresh' : 'share-outline'}
            isLoading={status === 'sharing'}
            isDisabled={isEmpty}
            onPress={() => shareReport()}
          />
        </>
      }
    >
      <Text tone="secondary">{t('report.introduction')}</Text>
      <RangeFields
        diary={diary}
        range={range}
        onChange={(newRange) => changeChoices({ range: newRange })}
      />
      {isEmpty && (
        <Notice
          tone="info"
          title={t('report.emptyTitle')}
          message={t('report.emptyMessage')}
          isAnnounced
        />
      )}
      {selected.listsDailyAverages && (
        <Notice
          tone="info"
          message={t('report.dailyAveragesNote', { maximum: MAX_LISTED_READING_COUNT })}
        />
      )}
      <DamagedRowsNotice collections={listCollections(choices)} range={range} />
      <SectionHeading title={t('report.contents')} />
      <ContentSwitches
        choices={choices}
        readings={available.readings}
        hasMedications={
          available.medications.length + available.doses.length + available.changes.length > 0
        }
        onChange={changeChoices}
      />
      <TextField
        label={t('report.name')}
        value={choices.personName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(personName) => changeChoices({ personName })}
      />
    </Screen>
  );
}
