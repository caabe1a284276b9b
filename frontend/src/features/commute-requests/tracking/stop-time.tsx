import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import { Text } from "@/components/text";
import { formatShortDateTime } from "@/utils/format-time";

import { getRouteStop, type StopKind } from "../route-stops";
import { useLiveState } from "./use-live-state";

interface StopTimeProps {
  commuteRequest: CommuteRequestDetail;
  kind: StopKind;
}

export function StopTime({ commuteRequest, kind }: StopTimeProps): ReactElement | null {
  const { expectedAt } = getRouteStop(commuteRequest, kind, useLiveState(commuteRequest));
  return expectedAt ? <Text color="secondary">{formatShortDateTime(expectedAt)}</Text> : null;
}
