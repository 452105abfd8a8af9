import { useEffect, useState } from "react";

import { useServices } from "@/src/context/ServicesContext";

const UPDATE_INTERVAL_MILLISECONDS = 30_000;

/** The time in epoch milliseconds, refreshed often enough for labels such as "2 min ago". */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.now()), UPDATE_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [clock]);
  return time;
}
