import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { FakeServices } from '../test/fakes/services';

import { ControlPanel } from './panel/ControlPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const FRAME_MARGIN = 16;
const MIN_WIDTH_WITH_PANEL = 800;
const MAX_SMALL_PHONE_WIDTH = 340;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const BASE_CSS = 'input:focus, textarea:focus { outline: none } * { scrollbar-width: none }';

/** The transform makes the body the containing block of modals, which keeps them in the frame. */
function createFrameCss(height: number): string {
  return `
    html { background: #12102b; overflow: hidden }
    html body {
      width: ${PHONE_SIZE.width}px; height: ${height}px; overflow: visible; transform: translateZ(0);
      margin: ${FRAME_MARGIN}px 0 0 calc(50% - ${PHONE_SIZE.width}px); outline: 6px solid #000;
    }`;
}

interface BrowserFrameProps {
  fakes: FakeServices;
  children: ReactNode;
}

/** Gives the app a phone's size and safe area; a wide window also shows the control panel. */
export function BrowserFrame({ fakes, children }: BrowserFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const hasPanel = windowSize.width >= MIN_WIDTH_WITH_PANEL;
  const width = hasPanel ? PHONE_SIZE.width : windowSize.width;
  const height = hasPanel
    ? Math.min(PHONE_SIZE.height, windowSize.height - 2 * FRAME_MARGIN)
    : windowSize.height;

  return (
    <>
      <style>{BASE_CSS + (hasPanel ? createFrameCss(height) : '')}</style>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext
          value={width <= MAX_SMALL_PHONE_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_INSETS}
        >
          <View style={styles.phone}>{children}</View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {hasPanel && <ControlPanel fakes={fakes} />}
    </>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, overflow: 'hidden' },
});
