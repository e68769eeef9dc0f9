import type { AnalyticsEventName, AnalyticsEvents } from '../../services/analytics';
import type { AppThunk } from '../types';

/** Drops the event unless the disclaimer is accepted and analytics is on. */
export function trackEvent<TName extends AnalyticsEventName>(
  name: TName,
  props: AnalyticsEvents[TName],
): AppThunk<void> {
  return (_dispatch, getState, { analytics }) => {
    const { disclaimerAccepted, analyticsEnabled, anonymousId } = getState().diary.settings;
    if (disclaimerAccepted && analyticsEnabled) analytics.track(name, { ...props, anonymousId });
  };
}
