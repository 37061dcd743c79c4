import { useEffect, useRef } from 'react';

/**
 * Returns a ref for the ScrollView of the notices and the message card. Where
 * both do not fit, it shows a dictation's outcome: its error, or else the text.
 */
export function useDictationScroll({ isListening, errorCode }) {
  const scrollRef = useRef(null);
  const wasListening = useRef(false);

  useEffect(() => {
    if (errorCode) {
      scrollRef.current.scrollTo({ y: 0, animated: false });
    } else if (wasListening.current && !isListening) {
      scrollRef.current.scrollToEnd({ animated: false });
    }
    wasListening.current = isListening;
  }, [isListening, errorCode]);

  return scrollRef;
}
