import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { FONT_ASSETS } from '../../theme/fontAssets';
import type { FontFamily } from '../../theme/typography';
import type { EmbeddedFont, PrintJob, ReportPrinter } from '../reportPrinter';

import { prepareExportFile } from './files';

/** expo-print never settles when its web view's process is terminated. */
const PRINT_TIMEOUT_MS = 120_000;
/** Android's web view would otherwise follow the phone's font size and overfill every page. */
const TEXT_ZOOM_PERCENT = 100;

async function loadFont(family: FontFamily): Promise<EmbeddedFont> {
  // In an Android release build the asset is a raw resource; downloadAsync copies it to a file.
  const { localUri } = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
  if (localUri === null) throw new Error(`Font family=${family} has no localUri`);
  return { family, base64: await new File(localUri).base64() };
}

function printWithTimeout({ html, paper }: PrintJob): Promise<{ uri: string }> {
  const { widthPt, heightPt, marginPt } = paper;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      textZoom: TEXT_ZOOM_PERCENT,
    })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function createPdf(job: PrintJob): Promise<string> {
  const exportFile = prepareExportFile(job.fileName);
  for (const entry of exportFile.parentDirectory.list()) {
    if (entry.name.endsWith('.pdf')) entry.delete();
  }
  const { uri } = await printWithTimeout(job);
  await new File(uri).move(exportFile);
  return exportFile.uri;
}

async function sharePdf(uri: string): Promise<void> {
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  // On Android the receiving app can read the file later, so it stays until the next report.
  const file = new File(uri);
  if (Platform.OS === 'ios' && file.exists) file.delete();
}

export function createDeviceReportPrinter(): ReportPrinter {
  // Android ignores the margins option and reads the HTML's @page rule.
  return { appliesMargins: Platform.OS === 'ios', loadFont, createPdf, sharePdf };
}
