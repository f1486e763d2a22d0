import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Follows `value` once it has stopped changing, such as search text sent to the server. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
