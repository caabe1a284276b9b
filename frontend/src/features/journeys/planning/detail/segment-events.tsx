import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Segment, SegmentEvent } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";
import { ServerPhotoThumbnail } from "@/widgets/photos/photo-thumbnail";

import { EVENT_TYPES } from "../../event-types";
import { EVENT_TYPE_LABELS } from "../../labels";
import { describeAuthor, describeEventValues, findKeptEvent } from "./event-descriptions";

function EventAttachments({ event }: { event: SegmentEvent }): ReactElement | null {
  if (event.photo_url === null && event.remark === "") return null;
  return (
    <Row style={styles.attachments}>
      {event.photo_url !== null && (
        <ServerPhotoThumbnail
          url={event.photo_url}
          caption={joinDetails(EVENT_TYPE_LABELS[event.type], event.author_name)}
        />
      )}
      {event.remark !== "" && <Text style={styles.remark}>{`“${event.remark}”`}</Text>}
    </Row>
  );
}

/** The kept event of each type. */
export function EventTimeline({ segment }: { segment: Segment }): ReactElement {
  const steps = EVENT_TYPES.map((type): TimelineStep => {
    const title = EVENT_TYPE_LABELS[type];
    const event = findKeptEvent(segment, type);
    if (!event) return { state: "upcoming", title };
    return {
      state: "done",
      title,
      trailing: formatShortDateTime(event.occurred_at),
      subtitle: (
        <>
          <Text variant="caption">{describeAuthor(event)}</Text>
          <EventAttachments event={event} />
        </>
      ),
    };
  });
  return <Timeline steps={steps} />;
}

function ConflictRow({ event, quantityUnit }: { event: SegmentEvent; quantityUnit: string }): ReactElement {
  return (
    <Column gap="none" style={styles.conflictRow}>
      <Row accessible>
        <Column gap="none" isFlexible>
          <Text variant="strong">{describeEventValues(event, quantityUnit)}</Text>
          <Text variant="caption">{describeAuthor(event)}</Text>
        </Column>
        {event.is_kept ? <Pill label="Kept" tone="accent" /> : <Pill label="Replaced" tone="neutral" />}
      </Row>
      {/* EventTimeline already shows the attachments of the kept event. */}
      {!event.is_kept && <EventAttachments event={event} />}
    </Column>
  );
}

/** Every event of each type that was recorded more than once. */
export function ConflictLog({ segment }: { segment: Segment }): ReactNode {
  return segment.conflicts.map(({ type }) => (
    <Section key={type} title="Conflicting records" trailing={EVENT_TYPE_LABELS[type]}>
      <RowGroup>
        {segment.events
          .filter((event) => event.type === type)
          .map((event) => (
            <ConflictRow key={event.id} event={event} quantityUnit={segment.quantity_unit} />
          ))}
      </RowGroup>
    </Section>
  ));
}

const styles = StyleSheet.create({
  attachments: { paddingTop: spacing.sm },
  remark: { flex: 1 },
  conflictRow: { paddingVertical: spacing.md },
});
