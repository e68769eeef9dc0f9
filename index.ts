import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

function PhoneRoot(): ReactElement {
  const app = createElement(App, { services });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

registerRootComponent(PhoneRoot);
