import { useEffect, useState } from "react";

import { getNow } from "@/utils/clock";

/** Returns the server's time, and renders again every `intervalMs`. */
export function useNow(intervalMs = 10_000): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
