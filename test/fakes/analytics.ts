import type { Analytics, AnalyticsEventName } from '../../src/services/analytics';

export interface FakeAnalytics extends Analytics {
  events: { name: AnalyticsEventName; props: object }[];
}

export function createFakeAnalytics(): FakeAnalytics {
  const events: FakeAnalytics['events'] = [];
  return { events, track: (name, props) => events.push({ name, props }) };
}
