import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRoute } from 'expo-router';
import { useEffect } from 'react';

import { announceMessage } from '@/components/announce-message';
import type { Verdict } from '@/core/verdict/schema';

const HAPTIC_TYPES: Record<Verdict, NotificationFeedbackType | null> = {
  valid: NotificationFeedbackType.Success,
  expired: NotificationFeedbackType.Warning,
  untrusted: NotificationFeedbackType.Error,
  invalid: NotificationFeedbackType.Error,
  unsigned: null,
};

// Outside the component: with large text, every tab mounts a banner of its own.
let lastFeedbackKey: string | null = null;

/** Announces the verdict and plays its haptic once for each opening, and again if it changes. */
export function useVerdictFeedback(
  documentId: string,
  verdict: Verdict,
  announcement: string,
): void {
  const feedbackKey = `${useRoute().key} ${documentId} ${verdict}`;

  useEffect(() => {
    if (feedbackKey === lastFeedbackKey) return;
    lastFeedbackKey = feedbackKey;
    announceMessage(announcement);
    const hapticType = HAPTIC_TYPES[verdict];
    if (hapticType) void notificationAsync(hapticType);
  }, [feedbackKey, verdict, announcement]);
}
