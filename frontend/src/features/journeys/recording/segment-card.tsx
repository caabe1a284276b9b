import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { colors, radius } from "@/theme";
import { formatShortDateTime } from "@/utils/format-time";

import { EVENT_TYPES } from "../event-types";
import { SEGMENT_STATUS_PILLS } from "../labels";
import type { LocalSegment } from "./apply-outbox";
import { describeCargo, getRecordLabel } from "./descriptions";
import { findNextEventType } from "./segment-rules";
import { SendStatus } from "./send-status";

function StepBars({ segment }: { segment: LocalSegment }): ReactElement {
  const recordedCount = Object.keys(segment.keptEventByType).length;
  return (
    <Row gap="xs" accessible role="img" aria-label={`${recordedCount} of ${EVENT_TYPES.length} steps recorded`}>
      {EVENT_TYPES.map((type) => (
        <View key={type} style={[styles.bar, segment.keptEventByType[type] && styles.recordedBar]} />
      ))}
    </Row>
  );
}

function describeProgress({ keptEventByType: events }: LocalSegment): string | undefined {
  if (events.unload_end) return `unloaded ${formatShortDateTime(events.unload_end.occurred_at)}`;
  if (events.unload_start) return `started ${formatShortDateTime(events.unload_start.occurred_at)}`;
  if (events.load_end) return `loaded ${formatShortDateTime(events.load_end.occurred_at)}`;
  return events.load_start && `started ${formatShortDateTime(events.load_start.occurred_at)}`;
}

interface SegmentCardProps {
  segment: LocalSegment;
  /** Highlights the card and gives it a button for the next step. */
  isCurrent: boolean;
  /** Shown opposite the status. */
  trailing: ReactNode;
  /** Omitted for a read-only card. */
  onOpen?: () => void;
}

export function SegmentCard({ segment, isCurrent, trailing, onOpen }: SegmentCardProps): ReactElement {
  const nextType = isCurrent ? findNextEventType(segment) : undefined;
  const { load_end: loadEnd, unload_end: unloadEnd } = segment.keptEventByType;
  const progress = describeProgress(segment);
  return (
    <Card tone={nextType && "accent"} onPress={nextType ? undefined : onOpen}>
      <Row justify="space-between" gap="sm" isWrapping>
        <Pill {...SEGMENT_STATUS_PILLS[segment.status]} />
        {trailing}
      </Row>
      <Column gap="none">
        <Text variant="heading">{describeCargo(segment, (unloadEnd ?? loadEnd)?.quantity)}</Text>
        <Text color="secondary">
          <RouteText variant="body" color="secondary" names={[segment.origin.name, segment.destination.name]} />
          {progress && ` · ${progress}`}
        </Text>
      </Column>
      <StepBars segment={segment} />
      <SendStatus segments={[segment]} />
      {nextType && onOpen && (
        <Button label={segment.refusedEntry ? "Open segment" : getRecordLabel(nextType)} onPress={onOpen} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  recordedBar: { backgroundColor: colors.accent },
});
