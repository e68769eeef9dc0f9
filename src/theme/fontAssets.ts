import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';

import type { FontFamily } from './typography';

/** Each weight is imported by its own path; a package's root would bundle all of them. */
export const FONT_ASSETS: Record<FontFamily, number> = {
  Raleway_700Bold,
  DMSans_400Regular,
  DMSans_600SemiBold,
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
};
