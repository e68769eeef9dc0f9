import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SURFACE_STYLE } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { OptionButton } from '../../components/common/OptionButton';
import { Row } from '../../components/common/Row';
import { WEEKDAYS } from '../../domain/dates/localDate';
import type { Weekday } from '../../domain/dates/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { formatWeekday } from '../../i18n/doseText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/layout';

/** Seven touch targets, the gaps between them and the screen's margins. */
const MIN_ONE_ROW_WIDTH = 7 * MIN_TOUCH_SIZE + 6 * SPACING.xs + 2 * SPACING.lg;

interface WeekdaysFieldProps {
  weekdays: Weekday[];
  error: string | undefined;
  onChange: (weekdays: Weekday[]) => void;
}

/** Seven equal columns like a calendar, or rows of four where those would be too narrow. */
export function WeekdaysField({ weekdays, error, onChange }: WeekdaysFieldProps): ReactElement {
  const formatter = useFormatter();
  const { width, isCompact } = useLayout();
  const label = formatter.t('medications.editor.weekdays');
  const hasOneRow = !isCompact && width >= MIN_ONE_ROW_WIDTH;

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      WEEKDAYS.filter((day) =>
        day === weekday ? !weekdays.includes(day) : weekdays.includes(day),
      ),
    );
  }

  return (
    <Field label={label} error={error}>
      <Row wraps={!hasOneRow} gap={SPACING.xs} role="group" aria-label={label}>
        {WEEKDAYS.map((weekday) => (
          <OptionButton
            key={weekday}
            option={{
              value: weekday,
              label: formatWeekday(formatter, weekday, 'weekdayShort'),
              accessibleName: formatWeekday(formatter, weekday, 'weekday'),
            }}
            role="checkbox"
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, hasOneRow ? styles.oneOfSeven : styles.oneOfFour]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { ...SURFACE_STYLE, borderRadius: RADII.control, paddingHorizontal: 0 },
  oneOfSeven: { flex: 1 },
  oneOfFour: { minWidth: '23.5%' },
});
