import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ReportPrinter } from '../reportPrinter';

export function createDeviceReportPrinter(): ReportPrinter {
  return {
    async sharePdf({ html }) {
      const { uri } = await printToFileAsync({ html });
      await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
