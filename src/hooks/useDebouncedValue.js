import { startTransition, useEffect, useState } from 'react';

/** Follows `value` once it has been stable for `delayMs`, in an interruptible render. */
export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setDebouncedValue(value)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
