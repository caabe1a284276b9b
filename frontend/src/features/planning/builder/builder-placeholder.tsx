import type { ReactElement } from "react";

import type { QueryState } from "@/components/query-state";
import { QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { navigateBack } from "@/utils/navigation";

interface BuilderPlaceholderProps {
  title: string;
  /** Loads the record that the builder starts from. */
  query: QueryState<unknown>;
  /** Shown once `query` has loaded a record that cannot be edited. */
  lockedMessage: string;
}

export function BuilderPlaceholder({ title, query, lockedMessage }: BuilderPlaceholderProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} subject="the trip">
        {() => (
          <ScrollBody>
            <StateMessage
              icon="lock-closed-outline"
              tone="neutral"
              title="This trip can no longer be changed"
              message={lockedMessage}
              action={{ label: "Go back", variant: "secondary", onPress: navigateBack }}
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
