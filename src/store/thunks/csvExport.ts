import { exportDoses } from '../../domain/csv/export/exportDoses';
import { exportReadings } from '../../domain/csv/export/exportReadings';
import { getToday } from '../../domain/dates/timestamp';
import type { DoseLog } from '../../domain/doses/types';
import type { ProgressListener } from '../../domain/progress';
import type { Reading } from '../../domain/readings/types';
import { getTranslator } from '../../i18n/i18n';
import type { AppThunk } from '../types';

function shareCsvFile(subject: 'readings' | 'doses', chunks: readonly string[]): AppThunk {
  return (_dispatch, _getState, { clock, files }) => {
    const name = `pulse-diary-${subject}-${getToday(clock.getNow())}.csv`;
    return files.shareTextFile({ name, mimeType: 'text/csv', chunks });
  };
}

export function shareReadingsCsv(
  readings: readonly Reading[],
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState, { system }) => {
    const { language, unitSystem, glucoseUnit } = getState().diary.settings;
    const { decimalSeparator } = system.getLocale();
    const options = { language, unitSystem, glucoseUnit, decimalSeparator };
    await dispatch(shareCsvFile('readings', await exportReadings(readings, options, onProgress)));
  };
}

export function shareDosesCsv(doses: readonly DoseLog[], onProgress: ProgressListener): AppThunk {
  return async (dispatch, getState, { system }) => {
    const t = getTranslator(getState().diary.settings.language);
    const labels = t('csv.doseFile', { returnObjects: true });
    const chunks = await exportDoses(
      doses,
      labels,
      system.getLocale().decimalSeparator,
      onProgress,
    );
    await dispatch(shareCsvFile('doses', chunks));
  };
}
