import { addTagTypes as ALL_TOPICS, api } from "@/api/generated";
import type { Topic } from "@/api/topics";

import type { AppDispatch, AppThunk } from "./store";

// A busy hub produces several changes a second, and each invalidation refetches every open list.
const INVALIDATION_INTERVAL_MS = 1000;

function createThrottledInvalidator(dispatch: AppDispatch): {
  addTopics(topics: readonly Topic[]): void;
  cancel(): void;
} {
  const pendingTopics = new Set<Topic>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTopics(): void {
    timer = undefined;
    if (pendingTopics.size === 0) return;
    dispatch(api.util.invalidateTags([...pendingTopics]));
    pendingTopics.clear();
    timer = setTimeout(flushTopics, INVALIDATION_INTERVAL_MS);
  }

  return {
    addTopics(topics) {
      topics.forEach((topic) => pendingTopics.add(topic));
      if (!timer) flushTopics();
    },
    cancel: () => clearTimeout(timer),
  };
}

/** Opens the socket and refetches what its events name, until the returned function is called. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { eventSocket }) => {
    const invalidator = createThrottledInvalidator(dispatch);
    const unsubscribe = eventSocket.subscribe((event) => {
      if (event.type === "changed") invalidator.addTopics(event.topics);
      if (event.type === "notification") invalidator.addTopics(["notifications"]);
      // The server does not replay the events that it published while the socket was closed.
      if (event.type === "reconnected") invalidator.addTopics(ALL_TOPICS);
      // The profile call refreshes the access token, or finds out why the user has lost access.
      if (event.type === "unauthenticated") invalidator.addTopics(["profile"]);
    });
    eventSocket.connect();
    return () => {
      eventSocket.disconnect();
      unsubscribe();
      invalidator.cancel();
    };
  };
}
