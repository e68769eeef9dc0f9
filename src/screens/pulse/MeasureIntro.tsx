import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common/Text';
import { SPACING } from '../../theme/layout';

import { FingerDrawing } from './FingerDrawing';
import { CHECK_DURATION_SEC } from './liveCheck';
import { useDialSize } from './PulseDial';

/** Explains the check before the system asks for the camera. */
export function MeasureIntro(): ReactElement {
  const { t } = useTranslation();
  const size = useDialSize();
  return (
    <View style={styles.container}>
      <FingerDrawing size={size} />
      <View style={styles.texts}>
        <Text variant="heading" isCentered>
          {t('pulse.introTitle')}
        </Text>
        <Text tone="secondary" isCentered>
          {t('pulse.introMessage', { seconds: CHECK_DURATION_SEC })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, gap: SPACING.xl, justifyContent: 'center' },
  texts: { alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
