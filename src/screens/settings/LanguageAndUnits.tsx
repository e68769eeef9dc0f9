import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { Field } from '../../components/common/Field';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { GLUCOSE_UNITS, LANGUAGES, UNIT_SYSTEMS } from '../../domain/settings';
import { useFormatter } from '../../hooks/useFormatter';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { SPACING } from '../../theme/layout';

import { useSettingsChange } from './useSettingsChange';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageAndUnits(): ReactElement {
  const { t, language, unitSystem, glucoseUnit } = useFormatter();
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
          <View style={styles.unit}>
            <Field label={t('settings.unitSystem')}>
              <SegmentedControl
                label={t('settings.unitSystem')}
                options={unitSystemOptions}
                value={unitSystem}
                onChange={(value) => changeSetting('unitSystem', value)}
              />
            </Field>
          </View>
          <View style={styles.unit}>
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
  unit: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
