import { useEffect, useRef, useState } from 'react';

/** Returns `value`, updated at most once per `intervalMs`. The last change is never lost. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const lastUpdateTimeRef = useRef(0);
  useEffect(() => {
    const delayMs = Math.min(intervalMs, lastUpdateTimeRef.current + intervalMs - Date.now());
    const timer = setTimeout(() => {
      lastUpdateTimeRef.current = Date.now();
      setThrottledValue(value);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [intervalMs, value]);
  return throttledValue;
}
