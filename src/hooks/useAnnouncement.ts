import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface AnnouncementOptions {
  /** For text that is out of date within seconds. Only VoiceOver can be interrupted. */
  interrupts?: boolean;
}

/** Has the screen reader speak the text whenever it appears or changes. */
export function useAnnouncement(
  text: string | null | undefined,
  { interrupts = false }: AnnouncementOptions = {},
): void {
  useEffect(() => {
    if (!text) return;
    // Without the queue, VoiceOver speaks only the last of several errors that appear together.
    if (Platform.OS === 'ios' && !interrupts) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, interrupts]);
}
