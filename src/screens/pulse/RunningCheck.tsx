import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import type { PulseEstimate } from '../../domain/pulse/types';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { trackEvent } from '../../store/thunks/analytics';
import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { CheckPrompt } from './CheckPrompt';
import { createLiveCheck } from './liveCheck';
import { LivePreview } from './LivePreview';
import { PulseDial } from './PulseDial';
import { SignalCard } from './SignalCard';
import type { CheckFailure } from './useMeasureStage';

const PREVIEW_SIZE = 56;

interface RunningCheckProps {
  onResult: (result: PulseEstimate) => void;
  onFailure: (failure: CheckFailure) => void;
  onManualEntry: () => void;
}

/** One attempt: each mount starts a new check. */
export function RunningCheck({
  onResult,
  onFailure,
  onManualEntry,
}: RunningCheckProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { hasLargeText } = useLayout();
  // The screen stays mounted during its exit transition and under other screens.
  const isFocused = useIsFocused();
  const [check] = useState(createLiveCheck);
  const status = useSyncExternalStore(check.subscribe, check.getStatus);
  const isFinished = status.phase === 'finished';

  const reportOutcome = useEffectEvent(() => {
    if (!isFocused) return;
    system.playHaptic(status.result ? 'success' : 'warning');
    if (status.result) onResult(status.result);
    else onFailure('noPulse');
  });

  useEffect(() => {
    if (isFinished) reportOutcome();
  }, [isFinished]);

  useEffect(
    () => () => {
      const completed = check.getStatus().result !== null;
      dispatch(trackEvent('measurementCompleted', { completed }));
    },
    [check, dispatch],
  );

  return (
    <>
      <View style={styles.dialArea}>
        <PulseDial status={status} />
        <CheckPrompt status={status} />
      </View>
      <View style={[styles.feedback, hasLargeText && styles.previewFirst]}>
        <SignalCard check={check} status={status} />
        <Row gap={SPACING.md} style={styles.instruction}>
          <View aria-hidden style={styles.preview}>
            {isFocused && !isFinished && (
              <LivePreview check={check} status={status} onFailure={onFailure} />
            )}
          </View>
          <View style={styles.instructionTexts}>
            <Text variant="bodyStrong">{t('pulse.coverLens')}</Text>
            <Text variant="caption" tone="secondary">
              {t(status.phase === 'waiting' ? 'pulse.findLens' : 'pulse.restLightly')}
            </Text>
          </View>
        </Row>
      </View>
      <View>
        <Button
          variant="plain"
          size="small"
          icon="create-outline"
          label={t('pulse.enterByHand')}
          onPress={onManualEntry}
          style={styles.manualEntry}
        />
        <Text variant="caption" tone="secondary" isCentered>
          {t('common.wellnessOnly')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dialArea: { alignItems: 'center', flexGrow: 1, gap: SPACING.md, justifyContent: 'center' },
  feedback: { gap: SPACING.md },
  // The user cannot scroll to the preview while holding a finger on the lens.
  previewFirst: { flexDirection: 'column-reverse', marginTop: SPACING.md },
  instruction: { paddingHorizontal: SPACING.xs },
  instructionTexts: { flex: 1 },
  preview: {
    backgroundColor: COLORS.card,
    borderColor: COLORS.secondaryText,
    borderRadius: RADII.pill,
    borderWidth: 2,
    height: PREVIEW_SIZE,
    overflow: 'hidden',
    width: PREVIEW_SIZE,
  },
  manualEntry: { alignSelf: 'center' },
});
