import { useState, type ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/button";
import { ReorderableList } from "@/components/reorderable-list";
import { SectionHeader } from "@/components/section";
import { StateMessage } from "@/components/state-message";

import { moveSegment } from "../schedule";
import { MAX_SEGMENT_COUNT } from "./journey-form";
import { buildNewSegmentValues, buildSegmentValues, type SegmentFormValues, type SegmentPlan } from "./segment-form";
import { SegmentPlanCard } from "./segment-plan-card";
import { SegmentSheet } from "./segment-sheet";

interface SegmentListProps {
  segments: SegmentPlan[];
  getErrorMessage(index: number): string | undefined;
  onChange: (segments: SegmentPlan[]) => void;
}

/** Adds, edits, removes and reorders the segments of a plan. */
export function SegmentList({ segments, getErrorMessage, onChange }: SegmentListProps): ReactElement {
  // For a new segment, `index` equals segments.length.
  const [edited, setEdited] = useState<{ index: number; values: SegmentFormValues } | null>(null);
  const isFull = segments.length >= MAX_SEGMENT_COUNT;
  const addAction: ButtonProps = {
    label: isFull ? `At most ${MAX_SEGMENT_COUNT} segments` : "Add segment",
    icon: "add",
    isDisabled: isFull,
    onPress: () => setEdited({ index: segments.length, values: buildNewSegmentValues(segments.at(-1)) }),
  };

  function replaceSegment(index: number, replacements: SegmentPlan[]): void {
    onChange([...segments.slice(0, index), ...replacements, ...segments.slice(index + 1)]);
    setEdited(null);
  }

  return (
    <>
      {segments.length === 0 ? (
        <StateMessage
          icon="cube-outline"
          title="What needs to move?"
          message="Add a segment for each load: from where, to where, what and when. Then choose a vehicle and a driver."
          action={addAction}
        />
      ) : (
        <>
          <SectionHeader title="Segments" trailing={segments.length > 1 && "Drag to reorder"} />
          <ReorderableList
            items={segments}
            getKey={(segment) => segment.id}
            getLabel={(segment) => segment.cargo}
            onMove={(fromIndex, toIndex) => onChange(moveSegment(segments, fromIndex, toIndex))}
            renderItem={(segment, index, dragHandle) => (
              <SegmentPlanCard
                segment={segment}
                sequence={index + 1}
                dragHandle={dragHandle}
                errorMessage={getErrorMessage(index)}
                onPress={() => setEdited({ index, values: buildSegmentValues(segment) })}
              />
            )}
          />
          <Button {...addAction} variant="secondary" />
        </>
      )}
      {edited && (
        <SegmentSheet
          sequence={edited.index + 1}
          initialValues={edited.values}
          onSave={(segment) => replaceSegment(edited.index, [segment])}
          onRemove={edited.index < segments.length ? () => replaceSegment(edited.index, []) : undefined}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
