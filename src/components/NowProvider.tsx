import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { MS_PER_MINUTE } from '../domain/dates/localDate';
import { getToday } from '../domain/dates/timestamp';
import { useForegroundEffect } from '../hooks/useAppStateChange';
import { NowContext, TodayContext } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';

/** Supplies useNow and useToday. */
export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const delayMs = MS_PER_MINUTE - (now.epochMs % MS_PER_MINUTE);
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return (
    <NowContext value={now}>
      <TodayContext value={getToday(now)}>{children}</TodayContext>
    </NowContext>
  );
}
