import type { DayPart } from '../../domain/dates/timestamp';
import { METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';
import type { IconName } from '../common/Icon';

export const DAY_PART_ICONS: Record<DayPart, { name: IconName; color: string }> = {
  morning: { name: 'sunny', color: STATUS_COLORS.elevated },
  evening: { name: 'moon', color: METRIC_COLORS.bmi },
};
