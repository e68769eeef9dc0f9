import { useEffect, useState } from 'react';

import type { Services } from '../../services/services';
import { openStore } from '../../store/openStore';
import type { AppStore } from '../../store/types';

type LoadResult = { store: AppStore } | { error: unknown };

/**
 * Android can recreate the root view while JavaScript keeps running. Reusing the store keeps a
 * second writer from starting on the same storage.
 */
const storeByServices = new WeakMap<Services, Promise<AppStore>>();

async function loadStore(services: Services): Promise<LoadResult> {
  const store = storeByServices.get(services) ?? openStore(services);
  storeByServices.set(services, store);
  try {
    return { store: await store };
  } catch (error) {
    storeByServices.delete(services);
    return { error };
  }
}

/** result is null while loading. */
export function useStoreLoader(services: Services): {
  result: LoadResult | null;
  retry: () => void;
} {
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    if (result === null) void loadStore(services).then(setResult);
  }, [services, result]);

  return { result, retry: () => setResult(null) };
}
