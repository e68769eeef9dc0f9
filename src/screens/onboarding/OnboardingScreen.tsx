import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageSourcePropType } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/layout';
import { RestoreRow } from '../backup/RestoreRow';
import { AnalyticsSwitch } from '../settings/AnalyticsSwitch';
import { Disclaimer } from '../settings/Disclaimer';
import { LanguageAndUnits } from '../settings/LanguageAndUnits';
import { useSettingsChange } from '../settings/useSettingsChange';

const LOGO = require('../../../assets/splash.png') as ImageSourcePropType;
const LOGO_SIZE = 56;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const changeSetting = useSettingsChange();
  const { isCompact } = useLayout();
  const acceptButton = (
    <Button
      label={t('onboarding.accept')}
      onPress={() => changeSetting('disclaimerAccepted', true)}
    />
  );
  // Where the disclaimer and the analytics switch need scrolling, the button comes after them.
  return (
    <Screen footer={!isCompact && acceptButton}>
      <View style={styles.welcome}>
        <Image source={LOGO} style={styles.logo} aria-hidden />
        <Text variant="title" isCentered>
          {t('onboarding.title')}
        </Text>
        <Text tone="secondary" isCentered>
          {t('onboarding.tagline')}
        </Text>
      </View>
      <Disclaimer />
      <ListCard>
        <AnalyticsSwitch />
      </ListCard>
      <LanguageAndUnits>
        <RestoreRow />
      </LanguageAndUnits>
      {isCompact && acceptButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACING.xs },
  logo: { height: LOGO_SIZE, width: LOGO_SIZE },
});
