import { createContext, useContext } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Below this many points per unit of font scale, side-by-side content no longer fits. */
const MIN_REGULAR_WIDTH = 340;
const LARGE_FONT_SCALE = 1.3;

export const FontScaleContext = createContext(1);

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** A narrow phone or enlarged text: stack what would otherwise be side by side. */
  isCompact: boolean;
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const fontScale = useContext(FontScaleContext);
  return {
    width,
    height,
    fontScale,
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
