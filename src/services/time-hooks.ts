import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getEndOfLocalDate, getLocalDate, type IsoDate } from '@/lib/dates';

import { useServices } from './services-context';

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Returns the time at which the component mounted or the app last entered the foreground. */
export function useForegroundTime(): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => subscribeToForeground(() => setTime(clock.getTime())), [clock]);
  return time;
}

/** Returns the current time, and re-renders the calling component every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return Math.max(time, useForegroundTime());
}

/** Returns the phone's date, and re-renders the calling component at midnight. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getTime()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday(): void {
      const time = clock.getTime();
      const date = getLocalDate(time);
      setToday(date);
      clearTimeout(timer);
      timer = setTimeout(refreshToday, getEndOfLocalDate(date) + 1 - time);
    }
    refreshToday();
    const unsubscribe = subscribeToForeground(refreshToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock]);

  return today;
}
