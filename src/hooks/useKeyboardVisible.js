import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS reports the keyboard before it moves.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

export function useKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}

/** Calls the stable `listener` each time the keyboard has closed. */
export function useKeyboardHideListener(listener) {
  useEffect(() => {
    const subscription = Keyboard.addListener(`${EVENT_PREFIX}Hide`, listener);
    return () => subscription.remove();
  }, [listener]);
}
