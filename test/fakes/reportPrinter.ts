import type { PrintJob, ReportPrinter } from '../../src/services/reportPrinter';

export interface FakeReportPrinter extends ReportPrinter {
  /** The jobs whose PDF was handed to the share sheet, oldest first. */
  sharedJobs: PrintJob[];
  printDurationMs: number;
  failsPrinting: boolean;
  failsSharing: boolean;
}

/** Its fonts are empty, so the HTML displays in the system font. */
export function createFakeReportPrinter(): FakeReportPrinter {
  const jobByUri = new Map<string, PrintJob>();
  const printer: FakeReportPrinter = {
    appliesMargins: false,
    sharedJobs: [],
    printDurationMs: 300,
    failsPrinting: false,
    failsSharing: false,
    loadFont: (family) => Promise.resolve({ family, base64: '' }),
    async createPdf(job) {
      await new Promise((resolve) => setTimeout(resolve, printer.printDurationMs));
      if (printer.failsPrinting) throw new Error(`Printing fileName=${job.fileName} failed`);
      const uri = `file:///cache/${job.fileName}`;
      jobByUri.clear();
      jobByUri.set(uri, job);
      return uri;
    },
    sharePdf(uri) {
      const job = jobByUri.get(uri);
      if (!job || printer.failsSharing)
        return Promise.reject(new Error(`Sharing uri=${uri} failed`));
      printer.sharedJobs.push(job);
      return Promise.resolve();
    },
  };
  return printer;
}
