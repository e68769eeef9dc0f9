import type { ReactElement } from 'react';

import { FormatterProvider } from '../../components/FormatterProvider';
import { getRegionalDefaults } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { NewerFormatError } from '../../store/persistence/errors';

import { FailureScreen } from './FailureScreen';

interface LoadFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Uses the phone's language, because the user's settings could not be read. */
export function LoadFailureScreen({ error, onRetry }: LoadFailureScreenProps): ReactElement {
  const { system } = useServices();
  const cause = error instanceof NewerFormatError ? 'newerFormat' : 'readFailed';
  return (
    <FormatterProvider settings={getRegionalDefaults(system.getLocale())}>
      <FailureScreen cause={cause} onRetry={onRetry} />
    </FormatterProvider>
  );
}
