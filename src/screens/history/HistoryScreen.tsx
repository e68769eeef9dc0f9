import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { PeriodSelector } from '../../components/common/PeriodSelector';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { StackHeader } from '../../components/common/StackHeader';
import { DamagedRowsNotice } from '../../components/readings/DamagedRowsNotice';
import { ReadingCareNotice } from '../../components/readings/ReadingCareNotice';
import type { Reading } from '../../domain/readings/types';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { selectHistory } from '../../store/selectors/history';
import type { HistoryItem } from '../../store/selectors/history';
import { SPACING } from '../../theme/layout';

import { EmptyHistory } from './EmptyHistory';
import { GuidedWeekLink } from './GuidedWeekLink';
import { OverviewCard } from './OverviewCard';
import { ReadingList } from './ReadingList';

export function HistoryScreen({
  navigation,
  route: { params },
}: ScreenProps<'History'>): ReactElement {
  const { metric, savedReadingId } = params;
  const { t } = useTranslation();
  const selection = usePeriodSelection();
  const history = useAppSelector((state) => selectHistory(state, metric, selection.range));
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const savedReading = savedReadingId && history.readings.find(({ id }) => id === savedReadingId);

  // A form returns here with new params; its reading and any care notice are brought into view.
  const showParams = useEffectEvent(({ date }: StackRoutes['History']) => {
    if (date === undefined) return;
    selection.showDate(date);
    listRef.current?.scrollToTop({ animated: false });
  });
  useEffect(() => showParams(params), [params]);

  function openEditor(reading?: Reading): void {
    // The reading comes from this metric's own partitions.
    navigation.navigate('ReadingEditor', { metric, reading } as StackRoutes['ReadingEditor']);
  }

  const header = (
    <View style={styles.header}>
      {savedReading ? <ReadingCareNotice metric={metric} reading={savedReading} /> : null}
      <View>
        <PeriodSelector selection={selection} />
        {history.statistics ? (
          <OverviewCard
            metric={metric}
            selection={selection}
            history={history}
            statistics={history.statistics}
          />
        ) : (
          <EmptyHistory metric={metric} onShowDate={selection.showDate} />
        )}
      </View>
      <DamagedRowsNotice collections={[metric]} range={selection.range} />
      {metric === 'bloodPressure' && <GuidedWeekLink />}
      {metric === 'pulse' && (
        <Button
          label={t('home.measurePulse')}
          icon="pulse"
          variant="secondary"
          onPress={() => navigation.navigate('PulseMeasure')}
        />
      )}
    </View>
  );

  return (
    <ScreenBackground>
      <StackHeader
        title={t(`readings.metric.${metric}`)}
        action={<IconButton icon="add" label={t(`readings.add.${metric}`)} onPress={openEditor} />}
      />
      <ReadingList
        ref={listRef}
        metric={metric}
        items={history.items}
        header={header}
        onEdit={openEditor}
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
});
