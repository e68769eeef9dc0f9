import axios from 'axios';

import type { Analytics } from './analytics';

const TIMEOUT_MS = 3000;

/** Posts each event once. Without an endpointUrl, and on any failure, the event is dropped. */
export function createHttpAnalytics(
  endpointUrl: string | undefined,
  timeoutMs = TIMEOUT_MS,
): Analytics {
  return {
    track(name, props) {
      if (!endpointUrl) return;
      axios
        // React Native sends cookies unless withCredentials is false.
        .post(endpointUrl, { name, props }, { timeout: timeoutMs, withCredentials: false })
        .catch(() => undefined);
    },
  };
}
