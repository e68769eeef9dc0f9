import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';

import { BrowserFrame } from './BrowserFrame';
import { createPreview } from './createPreview';
import type { Preview } from './createPreview';

// The default on phones. Without it, a browser keeps covered screens focusable.
enableScreens();

const previewPromise = createPreview();

function PreviewRoot(): ReactElement | null {
  const [preview, setPreview] = useState<Preview | null>(null);
  useEffect(() => void previewPromise.then(setPreview), []);
  if (preview === null) return null;

  const app = <App services={preview.services} />;
  if (Platform.OS !== 'web') return <SafeAreaProvider>{app}</SafeAreaProvider>;
  return <BrowserFrame fakes={preview.fakes}>{app}</BrowserFrame>;
}

registerRootComponent(PreviewRoot);
