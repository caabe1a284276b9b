import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import { Column } from "@/components/layout";
import { Text } from "@/components/text";

import { buildHeadline } from "./headline";
import { useTracking } from "./tracking/use-live-state";

export function RideHeadline({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  const { liveState, now } = useTracking(commuteRequest);
  const { caption, value, detail, isOutdated } = buildHeadline(commuteRequest, liveState, now);
  return (
    <Column gap="none" accessible>
      <Text variant="caption">{caption}</Text>
      <Text variant="display" color={isOutdated ? "secondary" : "primary"}>
        {value}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Column>
  );
}
