import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { FlashMessageHost } from './components/common/FlashMessageHost';
import { ScreenBackground } from './components/common/ScreenBackground';
import { FormatterProvider } from './components/FormatterProvider';
import { NowProvider } from './components/NowProvider';
import { FontScaleContext } from './hooks/useLayout';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { LoadFailureScreen } from './screens/startup/LoadFailureScreen';
import { useStoreLoader } from './screens/startup/useStoreLoader';
import type { Services } from './services/services';
import { selectSettings } from './store/selectors/settings';
import { FONT_ASSETS } from './theme/fontAssets';

function LoadedApp(): ReactElement {
  return (
    <FormatterProvider settings={useAppSelector(selectSettings)}>
      <NowProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <FlashMessageHost />
      </NowProvider>
    </FormatterProvider>
  );
}

function RehydrationGate(): ReactElement {
  const { result, retry } = useStoreLoader(useServices());
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // When a font fails to load, the diary still opens, in the system font.
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <ScreenBackground />;
  if ('error' in result) return <LoadFailureScreen error={result.error} onRetry={retry} />;
  return (
    <StoreProvider store={result.store}>
      <LoadedApp />
    </StoreProvider>
  );
}

/** The entry point supplies the services and the safe area contexts. */
export function App({ services }: { services: Services }): ReactElement {
  const { subscribeToFontScale, getFontScale } = services.system;
  const fontScale = useSyncExternalStore(subscribeToFontScale, getFontScale);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <FontScaleContext value={fontScale}>
            <StatusBar style="light" />
            <RehydrationGate />
          </FontScaleContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
