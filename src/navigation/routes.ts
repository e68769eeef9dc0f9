import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { LocalDate } from '../domain/dates/localDate';
import type { DateRange } from '../domain/dates/period';
import type { Metric } from '../domain/readings/types';

import type { CsvRoutes } from './groups/csvScreens';
import type { MedicationRoutes } from './groups/medicationScreens';
import type { MonitoringRoutes } from './groups/monitoringScreens';
import type { ReadingRoutes } from './groups/readingScreens';
import type { SettingsRoutes } from './groups/settingsScreens';

export type TabRoutes = {
  Home: undefined;
  Summary: undefined;
  Medications: undefined;
  Settings: undefined;
};

export type StackRoutes = CsvRoutes &
  MedicationRoutes &
  MonitoringRoutes &
  ReadingRoutes &
  SettingsRoutes & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** Opens on the period that contains date, which defaults to today. */
    History: { metric: Metric; date?: LocalDate; savedReadingId?: string };
    PulseMeasure: undefined;
    /** range preselects the report's dates. */
    Report: { range: DateRange } | undefined;
    Restore: undefined;
  };

export type ScreenName = keyof StackRoutes | keyof TabRoutes;

export type ScreenProps<TName extends keyof StackRoutes> = StackScreenProps<StackRoutes, TName>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types useNavigation(), and only an interface can be merged.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
