import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useLayout } from '../../hooks/useLayout';
import type { Breakdown } from '../../i18n/metrics/types';
import { SPACING } from '../../theme/layout';

const MISSING_VALUE = '–';

/** Labelled figures side by side, or two to a line where space is short. */
export function StatisticsRow({ figures }: { figures: readonly Breakdown[] }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <Row wraps style={styles.row}>
      {figures.map(({ label, text }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labelledValue', { label, value: text ?? t('history.noValue') })}
          style={[styles.figure, isCompact && styles.compactFigure]}
        >
          <Text variant="caption" tone="secondary" isCentered>
            {label}
          </Text>
          <Text variant="figureSmall">{text ?? MISSING_VALUE}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', columnGap: SPACING.xs },
  figure: { alignItems: 'center', flexGrow: 1, maxWidth: '100%' },
  compactFigure: { minWidth: '45%' },
});
