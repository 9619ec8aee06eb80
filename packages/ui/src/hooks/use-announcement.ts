import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// By default, VoiceOver drops an announcement at the next one or at a focus change.
const VOICE_OVER_OPTIONS = {
  queued: { queue: true },
  replaceable: { queue: false },
  urgent: { priority: 'high' },
} as const;

export type AnnouncementMode = keyof typeof VOICE_OVER_OPTIONS;

/**
 * Speaks `message` through VoiceOver or TalkBack. It does nothing on the web,
 * where an `alert` or `status` role has the same effect.
 */
export function announceMessage(
  message: string,
  mode: AnnouncementMode = 'queued'
): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(
      message,
      VOICE_OVER_OPTIONS[mode]
    );
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` whenever it changes. */
export function useAnnouncement(
  message: string | undefined,
  mode?: AnnouncementMode
): void {
  useEffect(() => {
    if (message) announceMessage(message, mode);
  }, [message, mode]);
}
