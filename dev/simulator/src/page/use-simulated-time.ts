import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 1000;

export function useSimulatedTime(clockOffsetMs: number): Date {
  const [realTimeMs, setRealTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setRealTimeMs(Date.now()),
      REFRESH_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, []);
  return new Date(realTimeMs + clockOffsetMs);
}
