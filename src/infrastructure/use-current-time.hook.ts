import { useEffect, useState } from 'react';

/** Returns the time, renewed every `intervalMs`, for text that ages on screen. */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
