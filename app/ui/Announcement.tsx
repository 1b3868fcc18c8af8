import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
  message: string;
  /** An alert is announced on mount too. Any other message is announced only when it changes. */
  isAlert: boolean;
}

/** A phone's screen reader announces neither `role="alert"` nor `aria-live` on text by itself. */
export function Announcement({ message, isAlert }: AnnouncementProps) {
  const previousMessage = useRef(isAlert ? null : message);
  useEffect(() => {
    if (message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
  return null;
}
