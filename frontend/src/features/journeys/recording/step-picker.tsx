import { useState, type ReactElement } from "react";

import type { SegmentEventType } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { formatShortDateTime } from "@/utils/format-time";

import { EVENT_TYPES } from "../event-types";
import type { LocalSegment } from "./apply-outbox";
import { getRecordLabel } from "./descriptions";
import { canRecordEvent, isLoadingUnconfirmed } from "./segment-rules";

interface StepPickerProps {
  segment: LocalSegment;
  currentType: SegmentEventType | undefined;
  hasUnsavedChanges: boolean;
  onSelect: (type: SegmentEventType) => void;
}

function describeStep(segment: LocalSegment, type: SegmentEventType): string {
  const event = segment.keptEventByType[type];
  if (event) return `Recorded ${formatShortDateTime(event.occurred_at)} by ${event.author_name}`;
  return isLoadingUnconfirmed(segment, type) ? "If loading was recorded on another phone" : "Not recorded yet";
}

/** Offers the steps other than the form's: one to record again, or unloading before the loading record has arrived. */
export function StepPicker({
  segment,
  currentType,
  hasUnsavedChanges,
  onSelect,
}: StepPickerProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const types = EVENT_TYPES.filter((type) => type !== currentType && canRecordEvent(segment, type));
  if (types.length === 0) return null;

  const isRecorded = (type: SegmentEventType): boolean => segment.keptEventByType[type] !== undefined;
  const title = types.every(isRecorded) ? "Record a step again" : "Record another step";

  function selectType(type: SegmentEventType): void {
    setIsOpen(false);
    onSelect(type);
  }

  return (
    <>
      <Button label={title} variant="secondary" icon="list" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {hasUnsavedChanges && (
            <Banner
              tone="warning"
              title="This step is not recorded yet"
              message="Choosing another clears what you entered."
            />
          )}
          <RowGroup>
            {types.map((type) => (
              <ListRow
                key={type}
                leading={
                  isRecorded(type) ? <Badge icon="refresh" tone="info" /> : <Badge icon="arrow-forward" tone="violet" />
                }
                title={isRecorded(type) ? `${getRecordLabel(type)} again` : getRecordLabel(type)}
                subtitle={describeStep(segment, type)}
                onPress={() => selectType(type)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
