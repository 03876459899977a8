import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader speak the truthy `sentences` when they appear or change. */
export function useAnnouncement(sentences) {
  const text = sentences.filter(Boolean).join('\n');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
