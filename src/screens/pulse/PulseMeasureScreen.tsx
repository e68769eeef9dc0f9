import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import type { PulseEstimate } from '../../domain/pulse/types';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

import { CHECK_DURATION_SEC } from './liveCheck';
import { MeasureIntro } from './MeasureIntro';
import { ProblemState } from './ProblemState';
import { RunningCheck } from './RunningCheck';
import { useMeasureStage } from './useMeasureStage';

export function PulseMeasureScreen({ navigation }: ScreenProps<'PulseMeasure'>): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { stage, attemptCount, start, requestPermission, reportFailure } = useMeasureStage();

  function showResult({ bpm, quality }: PulseEstimate): void {
    navigation.replace('PulseResult', {
      bpm,
      signalQuality: quality,
      durationSec: CHECK_DURATION_SEC,
    });
  }

  function openManualEntry(): void {
    navigation.replace('ReadingEditor', { metric: 'pulse' });
  }

  function renderActions(label: string, onPress: () => void): ReactElement {
    return (
      <>
        <Button label={label} onPress={onPress} />
        <Button variant="secondary" label={t('pulse.enterByHand')} onPress={openManualEntry} />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    switch (stage) {
      case 'preparing':
      case 'running':
        return null;
      case 'intro':
        return renderActions(t('common.continue'), requestPermission);
      case 'permissionDenied':
        return renderActions(t('common.openSettings'), () => void system.openSettings());
      case 'noCamera':
      case 'noTorch':
        return <Button label={t('pulse.enterByHand')} onPress={openManualEntry} />;
      default:
        return renderActions(t('common.tryAgain'), start);
    }
  }

  function renderBody(): ReactElement | null {
    switch (stage) {
      case 'preparing':
        return null;
      case 'intro':
        return <MeasureIntro />;
      case 'running':
        return (
          <RunningCheck
            key={attemptCount}
            onResult={showResult}
            onFailure={reportFailure}
            onManualEntry={openManualEntry}
          />
        );
      default:
        return <ProblemState problem={stage} />;
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('pulse.title')} exitStyle="close" />}
      footer={renderFooter()}
    >
      {renderBody()}
    </Screen>
  );
}
