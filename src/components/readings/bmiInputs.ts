import { FEET_LIMITS, HEIGHT_UNITS, WEIGHT_UNITS } from '../../domain/readings/forms/bmiForm';
import type { BmiValues } from '../../domain/readings/forms/bmiForm';
import { INPUT_ERRORS } from '../../domain/readings/forms/numberInput';
import type { UnitSystem } from '../../domain/settings';
import type { Formatter } from '../../i18n/formatter';
import { formatHeight } from '../../i18n/metrics/bmi';

import type { NumberInputDefinition } from './NumberInputGroup';

type BmiInput = NumberInputDefinition<BmiValues>;

export function defineHeightInputs(units: UnitSystem, formatter: Formatter): BmiInput[] {
  const { t } = formatter;
  const { limits, toStoredValue } = HEIGHT_UNITS[units];
  const formatLimit = (value: number): string =>
    formatHeight(toStoredValue(value), { ...formatter, unitSystem: units });
  const formatError = (): string =>
    t('forms.error.height', { min: formatLimit(limits.min), max: formatLimit(limits.max) });
  const label = t('readings.height');

  if (units === 'metric') {
    return [
      { name: 'height.cm', label, caption: t('readings.unit.cm'), characterCount: 5, formatError },
    ];
  }
  return [
    {
      name: 'height.feet',
      label,
      accessibleName: t('forms.heightFeet'),
      caption: t('readings.unit.ft'),
      characterCount: 2,
      integerLimits: FEET_LIMITS,
      formatError,
    },
    {
      name: 'height.inches',
      label,
      accessibleName: t('forms.heightInches'),
      caption: t('readings.unit.in'),
      characterCount: 4,
      formatError: (error) =>
        error === INPUT_ERRORS.outOfRange ? formatError() : t('forms.error.inches'),
    },
  ];
}

export function defineWeightInput(units: UnitSystem, { t, formatNumber }: Formatter): BmiInput {
  const unitKey = units === 'metric' ? 'kg' : 'lb';
  const unit = t(`readings.unit.${unitKey}`);
  const { min, max } = WEIGHT_UNITS[units].limits;
  const formatLimit = (value: number): string =>
    formatNumber(value, Number.isInteger(value) ? 0 : 1);
  return {
    name: `weight.${unitKey}`,
    label: t('readings.weight'),
    caption: unit,
    characterCount: 5,
    formatError: () =>
      t('forms.error.weight', { min: formatLimit(min), max: formatLimit(max), unit }),
  };
}
