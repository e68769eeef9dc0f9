import { useContext } from 'react';
import type { TextStyle } from 'react-native';

import { getFont, TEXT_VARIANTS } from '../theme/typography';
import type { TextVariant } from '../theme/typography';

import { useFormatter } from './useFormatter';
import { FontScaleContext } from './useLayout';

export type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

/** The size already includes the phone's font scale, so pass allowFontScaling={false} with it. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): ScaledTextStyle {
  const { language } = useFormatter();
  const definition = TEXT_VARIANTS[variant];
  const scale = Math.min(useContext(FontScaleContext), definition.maxScale, maxScale);
  return {
    ...getFont(definition.fontRole, language),
    fontSize: definition.fontSize * scale,
    lineHeight: definition.lineHeight * scale,
    // Raleway's default figures are old-style.
    ...(definition.fontRole === 'heading' && { fontVariant: ['lining-nums'] }),
  };
}
