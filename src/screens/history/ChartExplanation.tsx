import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import type { ChartData } from '../../domain/charts/chartPoints';
import type { Metric } from '../../domain/readings/types';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

interface ChartExplanationProps {
  metric: Metric;
  bucketPeriod: ChartData['bucketPeriod'];
}

/** A link to how the figures are derived. Renders nothing when there is nothing to explain. */
export function ChartExplanation({
  metric,
  bucketPeriod,
}: ChartExplanationProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isPressure = metric === 'bloodPressure';
  const paragraphs = [
    ...(bucketPeriod ? [t(`history.bucket.${bucketPeriod}`)] : []),
    ...(isPressure ? [t('history.separateExtremes'), t('readings.bpScaleNote')] : []),
  ];
  if (paragraphs.length === 0) return null;

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.link}>
        <Icon name="information-circle-outline" size={18} color={COLORS.accent} />
        <Text variant="caption" tone="accent">
          {t(isPressure ? 'history.aboutWithScale' : 'history.about')}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t('history.about')} onClose={() => setIsOpen(false)}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
          <Button label={t('common.close')} variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    marginBottom: -SPACING.md,
    marginTop: -SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
