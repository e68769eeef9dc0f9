import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeButton } from '../../components/common/DateTimeButton';
import { Field } from '../../components/common/Field';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { DateRange } from '../../domain/dates/period';
import type { Diary } from '../../domain/diary';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { getDiaryRange, getRecentRange, setRangeBound } from '../../report/ranges';
import { SPACING } from '../../theme/layout';

const PRESETS = [7, 30, 90, 'all'] as const;
type Preset = (typeof PRESETS)[number];

const BOUNDS = [
  { bound: 'startDate', labelKey: 'report.from' },
  { bound: 'endDate', labelKey: 'report.to' },
] as const;

interface RangeFieldsProps {
  diary: Diary;
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ diary, range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const today = useToday();
  // The whole diary can span exactly as many days as another preset.
  const [pressedPreset, setPressedPreset] = useState<Preset>(PRESETS[0]);

  const getPresetRange = (preset: Preset): DateRange =>
    preset === 'all' ? getDiaryRange(diary, today) : getRecentRange(preset, today);
  const selectedPreset = [pressedPreset, ...PRESETS].find((preset) => {
    const { startDate, endDate } = getPresetRange(preset);
    return startDate === range.startDate && endDate === range.endDate;
  });

  return (
    <>
      <SegmentedControl
        label={t('common.period.label')}
        options={PRESETS.map((preset) => ({
          value: preset,
          label:
            preset === 'all' ? t('common.period.all') : t('report.lastDays', { count: preset }),
        }))}
        value={selectedPreset ?? null}
        onChange={(preset) => {
          setPressedPreset(preset);
          onChange(getPresetRange(preset));
        }}
      />
      <View style={[styles.bounds, !isCompact && styles.sideBySide]}>
        {BOUNDS.map(({ bound, labelKey }) => (
          <View key={bound} style={!isCompact && styles.column}>
            <Field label={t(labelKey)}>
              <DateTimeButton
                mode="date"
                label={t(labelKey)}
                value={range[bound]}
                maximumDate={today}
                onChange={(date) => onChange(setRangeBound(range, bound, date))}
              />
            </Field>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
