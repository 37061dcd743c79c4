import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsMicrophoneOpen } from '../context/StoresContext';

/**
 * Has the screen reader speak each new `text` once. It waits while the
 * microphone is open, because the recognizer would transcribe the announcement.
 */
export function useAnnouncement(text) {
  const isMicrophoneOpen = useIsMicrophoneOpen();
  const announcedText = useRef(null);

  useEffect(() => {
    if (!text) {
      announcedText.current = null;
    } else if (!isMicrophoneOpen && text !== announcedText.current) {
      announcedText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isMicrophoneOpen]);
}
