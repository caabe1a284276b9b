import { useState } from "react";

import { useAppSelector } from "@/hooks/use-store";

import type { Profile } from "./generated";
import type { Session } from "./session-slice";

/** For screens behind sign-in. While such a screen unmounts after sign-out, it keeps the last session. */
export function useSession(): Session {
  const session = useAppSelector((state) => state.session.current);
  const [initialSession] = useState(session);
  const availableSession = session ?? initialSession;
  if (!availableSession) throw new Error("useSession was called while no user is signed in");
  return availableSession;
}

export function useProfile(): Profile {
  return useSession().profile;
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.session.isOffline);
}
