import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";

function replaceWithHome(): void {
  // dismissTo does nothing on a tab, which has no screen to dismiss.
  if (router.canDismiss()) router.dismissTo("/");
  else router.replace("/");
}

export function UnavailableScreen(): ReactElement {
  return (
    <Screen>
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title="This screen is not available"
        message="The link is out of date, or it is for a role that you do not have."
        action={{ label: "Go to home", onPress: replaceWithHome }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Records that you saved are still on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: retry }}
      />
    </Screen>
  );
}
