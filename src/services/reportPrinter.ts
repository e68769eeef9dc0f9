import type { FontFamily } from '../theme/typography';

export interface Paper {
  widthPt: number;
  heightPt: number;
  /** On all four sides. */
  marginPt: number;
}

export interface EmbeddedFont {
  family: FontFamily;
  /** The TrueType file. */
  base64: string;
}

export interface PrintJob {
  fileName: string;
  html: string;
  paper: Paper;
}

export interface ReportPrinter {
  /** True when the printer adds the paper's margins, so the HTML must declare none. */
  appliesMargins: boolean;
  loadFont: (family: FontFamily) => Promise<EmbeddedFont>;
  /** Deletes earlier reports from the cache and resolves to the new file's URI. */
  createPdf: (job: PrintJob) => Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  sharePdf: (uri: string) => Promise<void>;
}
