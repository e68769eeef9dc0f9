import type { Metric } from '../domain/readings/types';
import type { ScreenName } from '../navigation/routes';

/** Every property is a closed set, so no value, note, name or route parameter can be passed. */
export interface AnalyticsEvents {
  screenViewed: { screen: ScreenName };
  measurementCompleted: { completed: boolean };
  entryAdded: { type: Metric | 'medication' };
}

export type AnalyticsEventName = keyof AnalyticsEvents;

export interface Analytics {
  /** Returns at once and never throws. */
  track: <TName extends AnalyticsEventName>(
    name: TName,
    props: AnalyticsEvents[TName] & { anonymousId: string },
  ) => void;
}
