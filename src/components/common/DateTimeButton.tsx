import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { SURFACE_STYLE } from './Card';
import { DateTimeDialog } from './DateTimeDialog';
import type { DateTimeDialogProps } from './DateTimeDialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeButtonProps extends Omit<DateTimeDialogProps, 'title' | 'onClose'> {
  /** Names the value for screen readers and titles the picker. */
  label: string;
}

/** Shows a date or a time and opens its picker. Several share a wrapping Row evenly. */
export function DateTimeButton({ label, ...dialogProps }: DateTimeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = dialogProps.mode === 'date';
  const value = isDate
    ? formatRelativeDate(dialogProps.value, today)
    : formatTime(dialogProps.value);

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label, value })}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} color={COLORS.accent} />
        <Text>{value}</Text>
      </Touchable>
      {isOpen && <DateTimeDialog {...dialogProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    ...SURFACE_STYLE,
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 50,
    minWidth: '46%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
