import { useState, type ReactElement } from "react";

import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useAppDispatch } from "@/hooks/use-store";
import { formatCount } from "@/utils/format-text";

import { signOut } from "./session-thunks";

export function SignOutButton({ unsentCount }: { unsentCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentMessage = `${formatCount(unsentCount, "unsent record is", "unsent records are")} kept on this phone, and sent when you sign in here again.`;
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          icon="log-out"
          tone={unsentCount > 0 ? "warning" : "info"}
          title="Sign out?"
          message={unsentCount > 0 ? unsentMessage : "You need a connection and your password to sign in again."}
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
