import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Diary } from '../../domain/diary';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { createReport } from '../../report/createReport';
import { listFontFamilies } from '../../report/fonts';
import type { ReportChoices } from '../../report/types';

/** Lets the progress state appear before createReport occupies the JavaScript thread. */
const RENDER_DELAY_MS = 50;

interface ReportSharing {
  status: 'idle' | 'creating' | 'sharing' | 'failed';
  shareReport: () => void;
}

export function useReportSharing(diary: Diary, choices: ReportChoices): ReportSharing {
  const { clock, reportPrinter, system } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ReportSharing['status']>('idle');

  async function createPdf(): Promise<string> {
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    const families = listFontFamilies(diary.settings.language);
    const job = createReport(diary, {
      ...choices,
      personName: choices.personName.trim(),
      now: clock.getNow(),
      locale: system.getLocale(),
      fonts: await Promise.all(families.map(reportPrinter.loadFont)),
      printerAppliesMargins: reportPrinter.appliesMargins,
    });
    return reportPrinter.createPdf(job);
  }

  // useSave ignores a second tap, for which the share sheet would reject.
  const { save: shareReport } = useSave(async () => {
    Keyboard.dismiss();
    setStatus('creating');
    try {
      const uri = await createPdf();
      setStatus('sharing');
      // Going back during creation cancels the report.
      if (navigation.isFocused()) await reportPrinter.sharePdf(uri);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  });

  return { status, shareReport };
}
