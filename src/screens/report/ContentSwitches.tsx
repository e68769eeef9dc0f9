import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { SwitchRow } from '../../components/common/SwitchRow';
import { METRICS } from '../../domain/readings/types';
import type { Metric, ReadingLists } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { createMetricDefinition } from '../../i18n/metrics/metricDefinition';
import type { ReportChoices } from '../../report/types';
import { STATUS_COLORS } from '../../theme/colors';

interface ContentSwitchesProps {
  choices: ReportChoices;
  /** Of every metric within the chosen dates, selected or not. */
  readings: ReadingLists;
  hasMedications: boolean;
  onChange: (change: Partial<ReportChoices>) => void;
}

export function ContentSwitches({
  choices,
  readings,
  hasMedications,
  onChange,
}: ContentSwitchesProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;

  function setMetricSelected(changedMetric: Metric, isSelected: boolean): void {
    const metrics = METRICS.filter((metric) =>
      metric === changedMetric ? isSelected : choices.metrics.includes(metric),
    );
    onChange({ metrics });
  }

  return (
    <ListCard>
      {METRICS.map((metric) => {
        const { name, icon, color } = createMetricDefinition(metric, formatter);
        return (
          <SwitchRow
            key={metric}
            title={name}
            caption={t('readings.count', { count: readings[metric].length })}
            icon={icon}
            iconColor={color}
            value={choices.metrics.includes(metric)}
            onChange={(isSelected) => setMetricSelected(metric, isSelected)}
          />
        );
      })}
      {hasMedications && (
        <SwitchRow
          title={t('common.tabs.Medications')}
          caption={t('report.medicinesCaption')}
          icon="medkit"
          value={choices.includesMedications}
          onChange={(includesMedications) => onChange({ includesMedications })}
        />
      )}
      <SwitchRow
        title={t('report.notes')}
        caption={t('report.notesCaption')}
        icon="create"
        iconColor={STATUS_COLORS.neutral}
        value={choices.includesNotes}
        onChange={(includesNotes) => onChange({ includesNotes })}
      />
    </ListCard>
  );
}
