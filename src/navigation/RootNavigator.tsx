import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ReminderLifecycle } from '../screens/medications/ReminderLifecycle';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PulseMeasureScreen } from '../screens/pulse/PulseMeasureScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { selectSettings } from '../store/selectors/settings';
import { trackEvent } from '../store/thunks/analytics';
import { COLORS } from '../theme/colors';

import { renderCsvScreens } from './groups/csvScreens';
import { renderMedicationScreens } from './groups/medicationScreens';
import { renderMonitoringScreens } from './groups/monitoringScreens';
import { renderReadingScreens } from './groups/readingScreens';
import { renderSettingsScreens } from './groups/settingsScreens';
import type { StackRoutes } from './routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.accent },
};

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const isDisclaimerAccepted = useAppSelector((state) => selectSettings(state).disclaimerAccepted);
  const prefersReducedMotion = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const trackedRouteKey = useRef<string>(undefined);

  function trackScreenView(): void {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === trackedRouteKey.current) return;
    trackedRouteKey.current = route.key;
    dispatch(trackEvent('screenViewed', { screen: route.name }));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={trackScreenView}
      onStateChange={trackScreenView}
    >
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, ...(prefersReducedMotion && { animation: 'none' }) }}
      >
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="PulseMeasure" component={PulseMeasureScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            {renderReadingScreens()}
            {renderMedicationScreens()}
            {renderMonitoringScreens()}
            {renderSettingsScreens()}
            {renderCsvScreens()}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          // A changed key removes the screen when the first launch ends or starts again.
          navigationKey={String(isDisclaimerAccepted)}
        />
      </Stack.Navigator>
      {isDisclaimerAccepted && <ReminderLifecycle />}
    </NavigationContainer>
  );
}
