import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../domain/settings';
import { useForegroundEffect } from '../hooks/useAppStateChange';
import { FormatterContext } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { createFormatter } from '../i18n/formatter';
import { getI18n } from '../i18n/i18n';

interface FormatterProviderProps {
  settings: Pick<Settings, 'language' | 'unitSystem' | 'glucoseUnit'>;
  children: ReactNode;
}

/** Supplies useTranslation and useFormatter. */
export function FormatterProvider({ settings, children }: FormatterProviderProps): ReactElement {
  const { system } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(system.getLocale);
  // Android keeps the app running while the user changes the region or the clock style.
  useForegroundEffect(() => {
    const currentLocale = system.getLocale();
    if (JSON.stringify(currentLocale) !== JSON.stringify(deviceLocale))
      setDeviceLocale(currentLocale);
  });

  const { language, unitSystem, glucoseUnit } = settings;
  const formatter = useMemo(
    () => createFormatter({ language, unitSystem, glucoseUnit }, deviceLocale),
    [language, unitSystem, glucoseUnit, deviceLocale],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
