import type { DateRange } from '../domain/dates/period';
import type { ZonedTime } from '../domain/dates/timeZone';
import type { Metric } from '../domain/readings/types';
import type { DeviceLocale, HomeGuideline } from '../domain/settings';
import type { Formatter } from '../i18n/formatter';
import type { EmbeddedFont } from '../services/reportPrinter';

/** Which records a report contains. */
export interface ReportScope {
  range: DateRange;
  metrics: readonly Metric[];
  includesMedications: boolean;
}

/** What the user chooses on the Report screen. */
export interface ReportChoices extends ReportScope {
  includesNotes: boolean;
  /** Empty for a report without a name. */
  personName: string;
}

export interface ReportOptions extends ReportChoices {
  now: ZonedTime;
  locale: DeviceLocale;
  /** The files of listFontFamilies(). A typeface that is absent falls back to the system font. */
  fonts: readonly EmbeddedFont[];
  /** See ReportPrinter.appliesMargins. */
  printerAppliesMargins: boolean;
}

/** What every section reads. */
export interface ReportContext extends ReportOptions {
  formatter: Formatter;
  homeGuideline: HomeGuideline;
  /** Of the area inside the margins. */
  widthPx: number;
}
