import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import type { IconName } from '../../components/common/Icon';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { METRIC_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import type { MeasureProblem } from './useMeasureStage';

const PROBLEM_ICONS: Record<MeasureProblem, IconName> = {
  permissionDenied: 'camera',
  noCamera: 'videocam-off',
  noTorch: 'flash-off',
  cameraError: 'alert-circle',
  interrupted: 'pause',
  noPulse: 'pulse',
};

const ADVICE = [
  { key: 'warmHand', icon: 'flame' },
  { key: 'pressLess', icon: 'finger-print' },
  { key: 'holdStill', icon: 'hand-left' },
] as const;

export function ProblemState({ problem }: { problem: MeasureProblem }): ReactElement {
  const { t } = useTranslation();
  const title = t(`pulse.problem.${problem}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={PROBLEM_ICONS[problem]}
      iconColor={METRIC_COLORS.pulse}
      title={title}
      message={t(`pulse.problem.${problem}.message`)}
    >
      {problem === 'noPulse' && (
        <Card style={styles.advice}>
          {ADVICE.map(({ key, icon }) => (
            <Row key={key} gap={SPACING.md}>
              <IconCircle name={icon} />
              <Text>{t(`pulse.advice.${key}`)}</Text>
            </Row>
          ))}
          <Text variant="caption" tone="secondary">
            {t('pulse.rangeNote')}
          </Text>
        </Card>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  advice: { alignSelf: 'stretch' },
});
