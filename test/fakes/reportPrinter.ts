import type { PrintJob, ReportPrinter } from '../../src/services/reportPrinter';

export interface FakeReportPrinter extends ReportPrinter {
  jobs: PrintJob[];
}

export function createFakeReportPrinter(): FakeReportPrinter {
  const jobs: PrintJob[] = [];
  return {
    jobs,
    sharePdf(job) {
      jobs.push(job);
      return Promise.resolve();
    },
  };
}
