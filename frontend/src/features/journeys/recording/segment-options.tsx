import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { SegmentEventType } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Sheet } from "@/components/sheet";
import { joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";

import { EVENT_TYPES } from "../event-types";
import type { LocalEvent } from "./apply-outbox";
import { getRecordLabel } from "./descriptions";
import { canRecordEvent, type JourneySegment } from "./segment-rules";

interface StepRowProps {
  type: SegmentEventType;
  keptEvent: LocalEvent | undefined;
  onPress: () => void;
}

function StepRow({ type, keptEvent, onPress }: StepRowProps): ReactElement {
  return keptEvent ? (
    <ListRow
      leading={<Badge icon="refresh" tone="info" />}
      title={`${getRecordLabel(type)} again`}
      subtitle={`Recorded ${formatShortDateTime(keptEvent.occurred_at)} by ${keptEvent.author_name}`}
      onPress={onPress}
    />
  ) : (
    <ListRow
      leading={<Badge icon="arrow-forward" tone="violet" />}
      title={getRecordLabel(type)}
      subtitle={type === "unload_start" ? "If loading was recorded on another phone" : "Not recorded yet"}
      onPress={onPress}
    />
  );
}

interface SegmentOptionsProps extends JourneySegment {
  currentType: SegmentEventType | undefined;
  hasUnsavedChanges: boolean;
  onSelectType: (type: SegmentEventType) => void;
}

/** Links to the journey and to the other steps: one to record again, or unloading without a loading record. */
export function SegmentOptions({
  journey,
  segment,
  currentType,
  hasUnsavedChanges,
  onSelectType,
}: SegmentOptionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const types = EVENT_TYPES.filter((type) => type !== currentType && canRecordEvent(segment, type));
  const [title, subtitle] = types.every((type) => segment.keptEventByType[type])
    ? ["Record a step again", "If a time or a quantity is wrong"]
    : ["Record another step", "Skip ahead, or redo a wrong record"];

  function selectType(type: SegmentEventType): void {
    setIsSheetOpen(false);
    onSelectType(type);
  }

  return (
    <Section title="More">
      <RowGroup>
        {types.length > 0 && !segment.refusedEntry && (
          <ListRow
            leading={<Badge icon="refresh" tone="info" />}
            title={title}
            subtitle={subtitle}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow
          leading={<Badge icon="cube" tone="violet" />}
          title={`Journey ${journey.reference}`}
          subtitle={joinDetails(journey.vehicle?.plate, journey.driver?.name)}
          onPress={() => router.push(`/assigned-journey/${journey.id}`)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          {hasUnsavedChanges && (
            <Banner
              tone="warning"
              title="This step is not recorded yet"
              message="Choosing another clears what you entered."
            />
          )}
          <RowGroup>
            {types.map((type) => (
              <StepRow
                key={type}
                type={type}
                keptEvent={segment.keptEventByType[type]}
                onPress={() => selectType(type)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}
