import type { ReactElement } from "react";

import type { SegmentEventType } from "@/api/generated";
import { Card, RowGroup } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { Timeline, type TimelineStep } from "@/components/timeline";
import { useDeviceServices } from "@/device/device-services";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";
import { PhotoThumbnail, ServerPhotoThumbnail } from "@/widgets/photos/photo-thumbnail";

import { EVENT_TYPES } from "../event-types";
import { EVENT_TYPE_LABELS } from "../labels";
import { formatQuantity } from "../quantity";
import type { LocalEvent, LocalSegment } from "./apply-outbox";

function EventDetails({ segment, event }: { segment: LocalSegment; event: LocalEvent }): ReactElement {
  const { photos } = useDeviceServices();
  const caption = joinDetails(EVENT_TYPE_LABELS[event.type], segment.cargo);
  return (
    <Column gap="xs">
      <Text variant="caption">
        {joinDetails(
          event.quantity && formatQuantity(event.quantity, segment.quantity_unit),
          event.isCorrection ? `Corrected by ${event.author_name}` : event.author_name,
        )}
      </Text>
      {event.remark !== "" && <Text variant="caption" color="primary">{`“${event.remark}”`}</Text>}
      {event.photo_url ? (
        <ServerPhotoThumbnail url={event.photo_url} caption={caption} />
      ) : (
        event.unsentPhoto && (
          <Row>
            <PhotoThumbnail uri={photos.getUri(event.unsentPhoto.path)} caption={caption} />
            <Text variant="caption" color="warning">
              Photo not sent
            </Text>
          </Row>
        )
      )}
    </Column>
  );
}

function buildStep(segment: LocalSegment, type: SegmentEventType, currentType?: SegmentEventType): TimelineStep {
  const title = EVENT_TYPE_LABELS[type];
  const { refusedEntry, keptEventByType } = segment;
  const event = keptEventByType[type];
  if (refusedEntry?.payload.event.type === type) {
    const subtitle = (
      <Text variant="caption" color="danger">
        {refusedEntry.error?.message}
      </Text>
    );
    const trailing = joinDetails(formatShortDateTime(refusedEntry.payload.event.occurred_at), "refused");
    return { title, state: "failed", subtitle, trailing };
  }
  if (type === currentType) return { title, state: "current", trailing: "Now" };
  if (event) {
    return {
      title,
      state: event.isSent ? "done" : "unsent",
      subtitle: !currentType && <EventDetails segment={segment} event={event} />,
      trailing: joinDetails(formatShortDateTime(event.occurred_at), event.isSent ? "sent" : "not sent"),
    };
  }
  const isSkipped = EVENT_TYPES.slice(EVENT_TYPES.indexOf(type)).some((laterType) => keptEventByType[laterType]);
  return isSkipped ? { title, state: "skipped", trailing: "Not recorded" } : { title, state: "upcoming" };
}

interface SegmentTimelineProps {
  segment: LocalSegment;
  /** The step of the form below. With it, events show no details, so that the quantity stays on screen. */
  currentType?: SegmentEventType;
}

export function SegmentTimeline({ segment, currentType }: SegmentTimelineProps): ReactElement {
  return (
    <Card>
      <Timeline steps={EVENT_TYPES.map((type) => buildStep(segment, type, currentType))} />
    </Card>
  );
}

/** The details that the timeline above a form leaves out. */
export function RecordedEvents({ segment }: { segment: LocalSegment }): ReactElement | null {
  const events = EVENT_TYPES.flatMap((type) => segment.keptEventByType[type] ?? []);
  if (events.length === 0) return null;
  return (
    <Section title="Recorded so far">
      <RowGroup>
        {events.map((event) => (
          <ListRow
            key={event.id}
            title={EVENT_TYPE_LABELS[event.type]}
            subtitle={<EventDetails segment={segment} event={event} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
