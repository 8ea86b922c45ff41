import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** On a phone, `role="alert"` alone makes a screen reader say nothing. */
export const useAnnouncement = (message: string | null | undefined): void =>
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
