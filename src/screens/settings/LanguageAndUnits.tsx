import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { Field } from '../../components/common/Field';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { GLUCOSE_UNITS, LANGUAGES, UNIT_SYSTEMS } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { SPACING } from '../../theme/layout';

import { useSettingsChange } from './useSettingsChange';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** In points at font scale 1. Two controls share a line where both have this width. */
const MIN_UNIT_CONTROL_WIDTH = 150;

/** children are further rows of the card. */
export function LanguageAndUnits({ children }: { children?: ReactNode }): ReactElement {
  const { t, language, unitSystem, glucoseUnit } = useFormatter();
  const { fontScale } = useLayout();
  const changeSetting = useSettingsChange();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const unitSystemOptions = UNIT_SYSTEMS.map((value) => ({
    value,
    label: t(`forms.unitSystem.${value}`),
  }));
  const glucoseUnitOptions = GLUCOSE_UNITS.map((value) => ({
    value,
    label: t(`readings.unit.${value}`),
  }));
  const unitStyle = { flexBasis: MIN_UNIT_CONTROL_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 };

  return (
    <>
      <ListCard>
        <ListRow
          icon="language"
          title={t('settings.language')}
          caption={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <View style={styles.units}>
          <View style={unitStyle}>
            <Field label={t('settings.unitSystem')}>
              <SegmentedControl
                label={t('settings.unitSystem')}
                options={unitSystemOptions}
                value={unitSystem}
                onChange={(value) => changeSetting('unitSystem', value)}
              />
            </Field>
          </View>
          <View style={unitStyle}>
            <Field label={t('readings.metric.glucose')}>
              <SegmentedControl
                label={t('readings.metric.glucose')}
                options={glucoseUnitOptions}
                value={glucoseUnit}
                onChange={(value) => changeSetting('glucoseUnit', value)}
              />
            </Field>
          </View>
        </View>
        {children}
      </ListCard>
      {isChoosingLanguage && (
        <ChoiceSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => changeSetting('language', value)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingVertical: SPACING.md },
});
