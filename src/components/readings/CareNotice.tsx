import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CareAdvice } from '../../domain/readings/careAdvice';
import { Notice } from '../common/Notice';
import type { NoticeProps } from '../common/Notice';

const TONES: Record<CareAdvice, NoticeProps['tone']> = {
  crisis: 'urgent',
  lowPressure: 'info',
  lowGlucose: 'warning',
  veryLowGlucose: 'urgent',
};

export function CareNotice({ advice }: { advice: CareAdvice | null }): ReactElement | null {
  const { t } = useTranslation();
  if (advice === null) return null;
  return (
    <Notice
      tone={TONES[advice]}
      title={t(`forms.care.${advice}.title`)}
      message={t(`forms.care.${advice}.message`)}
      isAnnounced
    />
  );
}
