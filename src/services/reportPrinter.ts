export interface PrintJob {
  fileName: string;
  html: string;
}

export interface ReportPrinter {
  sharePdf: (job: PrintJob) => Promise<void>;
}
