import { useEffect, useEffectEvent } from "react";

import { useAppDispatch } from "@/hooks/use-store";
import type { AppThunk } from "@/shell/store";

import type { SocketEvent } from "./event-socket";

function subscribeToSocket(listener: (event: SocketEvent) => void): AppThunk<() => void> {
  return (_dispatch, _getState, { eventSocket }) => eventSocket.subscribe(listener);
}

export function useSocketEvent(onEvent: (event: SocketEvent) => void): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => dispatch(subscribeToSocket((event) => handleEvent(event))), [dispatch]);
}
