import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';

/**
 * Returns true for a moment after `contentKey` changes, while the second tap of
 * a double tap could still land on a control that the first one revealed.
 */
export function useDoubleTapGuard(contentKey) {
  const [settledKey, setSettledKey] = useState(contentKey);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(contentKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timer);
      setSettledKey(null);
    };
  }, [contentKey]);

  return settledKey !== contentKey;
}
