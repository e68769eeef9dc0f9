import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageSourcePropType } from 'react-native';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { SPACING } from '../../theme/layout';
import { RestoreRow } from '../backup/RestoreRow';
import { AnalyticsSwitch } from '../settings/AnalyticsSwitch';
import { Disclaimer } from '../settings/Disclaimer';
import { LanguageAndUnits } from '../settings/LanguageAndUnits';
import { useSettingsChange } from '../settings/useSettingsChange';

const LOGO = require('../../../assets/splash.png') as ImageSourcePropType;
const LOGO_SIZE = 72;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const changeSetting = useSettingsChange();
  return (
    <Screen
      footer={
        <Button
          label={t('onboarding.accept')}
          onPress={() => changeSetting('disclaimerAccepted', true)}
        />
      }
    >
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
      <LanguageAndUnits />
      <ListCard>
        <AnalyticsSwitch />
        <RestoreRow />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  logo: { height: LOGO_SIZE, width: LOGO_SIZE },
});
