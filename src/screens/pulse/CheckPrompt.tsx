import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

import { CHECK_DURATION_SEC } from './liveCheck';
import type { LiveStatus } from './liveCheck';

/** More frequent speech would cut off the hints. */
const ANNOUNCEMENT_INTERVAL_SEC = 5;

/** What to do now, and how long the check still takes. */
export function CheckPrompt({ status }: { status: LiveStatus }): ReactElement {
  const { t } = useTranslation();
  const { phase, hint, elapsedSec } = status;
  const prompt = hint === null ? t('pulse.holdStill') : t(`pulse.hint.${hint}`);
  const remainingTime = t('pulse.secondsLeft', { count: CHECK_DURATION_SEC - elapsedSec });
  const details = {
    waiting: t('pulse.startsAutomatically'),
    measuring: remainingTime,
    paused: t('pulse.paused'),
    finished: t('common.done'),
  };
  const isTimeAnnounced =
    phase === 'measuring' && elapsedSec > 0 && elapsedSec % ANNOUNCEMENT_INTERVAL_SEC === 0;

  useAnnouncement(prompt, { interrupts: true });
  useAnnouncement(isTimeAnnounced ? remainingTime : null, { interrupts: true });

  return (
    <View style={styles.container}>
      <Text variant="heading" isCentered>
        {prompt}
      </Text>
      <Text tone="secondary" isCentered>
        {details[phase]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 2 },
});
