import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Period } from '../../domain/dates/period';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import type { PeriodSelection } from '../../hooks/usePeriodSelection';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

import type { ButtonVariant } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface PeriodStepperProps {
  selection: PeriodSelection;
  buttonVariant?: ButtonVariant;
}

export function PeriodStepper({ selection, buttonVariant }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDayHeading } = useFormatter();
  const today = useToday();
  const { period, range } = selection;
  const titleFormatters: Record<Period, () => string> = {
    day: () => formatDayHeading(range.startDate, today),
    week: () => formatDateRange(range, today),
    month: () => formatDate(range.startDate, 'monthYear'),
    year: () => formatDate(range.startDate, 'year'),
    all: () => t('common.period.allTime'),
  };
  const title = titleFormatters[period]();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? title : null);

  function stepPeriod(showPeriod: () => void): void {
    setHasStepped(true);
    showPeriod();
  }

  return (
    <Row style={styles.stepper}>
      {period !== 'all' && (
        <IconButton
          icon="chevron-back"
          label={t('common.period.previous')}
          variant={buttonVariant}
          onPress={() => stepPeriod(selection.showPrevious)}
        />
      )}
      <Text variant="bodyStrong" isCentered style={styles.title}>
        {title}
      </Text>
      {period !== 'all' && (
        <IconButton
          icon="chevron-forward"
          label={t('common.period.next')}
          variant={buttonVariant}
          isDisabled={!selection.hasNext}
          onPress={() => stepPeriod(selection.showNext)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
