import { useRef, useState } from "react";

import { getUserMessage } from "@/utils/user-message";

interface AsyncAction<Arguments extends unknown[]> {
  runAction(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
  errorMessage: string | undefined;
}

/** Tracks a button's asynchronous work, and ignores presses while it runs. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...actionArguments);
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, errorMessage };
}
