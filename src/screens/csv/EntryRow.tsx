import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Figure } from '../../components/readings/Figure';
import type { EntryValues, ImportEntry } from '../../domain/csv/import/types';
import { getLocalDate, getLocalTime } from '../../domain/dates/timestamp';
import { convertToPounds } from '../../domain/readings/bmi';
import { convertFromMgDl, GLUCOSE_FRACTION_DIGITS } from '../../domain/readings/glucose';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { Formatter } from '../../i18n/formatter';
import { SPACING } from '../../theme/layout';

import { getMetricAppearance } from './metricAppearance';

interface ValueTexts {
  value: string;
  unit: string;
  detail?: string | null;
}

function describeValues(
  values: EntryValues,
  { t, formatNumber, glucoseUnit, unitSystem }: Formatter,
): ValueTexts {
  const bpmUnit = t('readings.unit.bpm');
  switch (values.metric) {
    case 'bloodPressure':
      return {
        value: `${values.systolic}/${values.diastolic}`,
        unit: t('readings.unit.mmHg'),
        detail: values.pulse === null ? null : `${values.pulse}\u00A0${bpmUnit}`,
      };
    case 'pulse':
      return { value: String(values.bpm), unit: bpmUnit };
    case 'glucose':
      return {
        value: formatNumber(
          convertFromMgDl(values.valueMgDl, glucoseUnit),
          GLUCOSE_FRACTION_DIGITS[glucoseUnit],
        ),
        unit: t(`readings.unit.${glucoseUnit}`),
        detail: values.context && t(`readings.context.${values.context}`),
      };
    case 'bmi':
      return unitSystem === 'metric'
        ? { value: formatNumber(values.weightKg, 1), unit: t('readings.unit.kg') }
        : { value: formatNumber(convertToPounds(values.weightKg), 1), unit: t('readings.unit.lb') };
  }
}

export function EntryRow({ entry }: { entry: ImportEntry }): ReactElement {
  const formatter = useFormatter();
  const { hasLargeText } = useLayout();
  const { icon, color } = getMetricAppearance(entry.values.metric, formatter);
  const { value, unit, detail } = describeValues(entry.values, formatter);
  const date = formatter.formatDate(getLocalDate(entry.measuredAt), 'dayMonthYearShort');
  const time = formatter.formatTime(getLocalTime(entry.measuredAt));
  return (
    <Row accessible gap={SPACING.md} style={styles.row}>
      {!hasLargeText && <IconCircle name={icon} color={color} />}
      <View style={styles.texts}>
        <Figure value={value} unit={unit} variant="figureRow" />
        <Text variant="caption" tone="secondary">
          {[date, time, detail].filter(Boolean).join(' · ')}
        </Text>
        {entry.note ? (
          <Text variant="caption" numberOfLines={2}>
            {entry.note}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
