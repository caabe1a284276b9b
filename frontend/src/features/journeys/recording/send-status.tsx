import type { ReactElement } from "react";

import { Icon } from "@/components/icon";
import { Row } from "@/components/layout";
import { Text } from "@/components/text";

import type { LocalSegment } from "./apply-outbox";

/** Says that one of `segments` has a refused or an unsent record. */
export function SendStatus({ segments }: { segments: LocalSegment[] }): ReactElement | null {
  const isRefused = segments.some((segment) => segment.refusedEntry);
  const events = segments.flatMap((segment) => Object.values(segment.keptEventByType));
  if (!isRefused && events.every((event) => event.isSent && !event.unsentPhoto)) return null;
  const color = isRefused ? "danger" : "warning";
  return (
    <Row gap="xs">
      <Icon name={isRefused ? "alert-circle" : "cloud-upload"} size={15} color={color} />
      <Text variant="caption" color={color}>
        {isRefused ? "Needs fixing" : "Not sent yet"}
      </Text>
    </Row>
  );
}
