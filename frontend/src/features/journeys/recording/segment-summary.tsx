import { router } from "expo-router";
import { use, type ReactElement, type ReactNode } from "react";

import { useSession } from "@/api/use-session";
import { Button, type ButtonProps } from "@/components/button";
import { Row } from "@/components/layout";
import { ActionBar, ScrollBody } from "@/components/screen";
import { IsDetailPaneContext } from "@/components/split-view";
import { StatTile } from "@/components/stat-tile";
import { navigateBack } from "@/utils/navigation";

import { describeDifference, describePlanDeviation, formatQuantity, isOffPlan } from "../quantity";
import type { LocalSegment } from "./apply-outbox";
import { findCurrentSegment, findQuantityOnBoard, type JourneySegment } from "./segment-rules";
import { SegmentTimeline } from "./segment-timeline";

function QuantityTile({ segment, type }: { segment: LocalSegment; type: "load_end" | "unload_end" }): ReactElement {
  const { planned_quantity: plannedQuantity, quantity_unit: unit } = segment;
  const label = type === "load_end" ? "Loaded" : "Unloaded";
  const quantity = segment.keptEventByType[type]?.quantity;
  if (!quantity) {
    return (
      <StatTile
        tone="neutral"
        label={label}
        value="No record"
        caption={`Planned ${formatQuantity(plannedQuantity, unit)}`}
      />
    );
  }
  const difference = describeDifference(quantity, findQuantityOnBoard(segment, type) ?? quantity);
  return (
    <StatTile
      tone={difference || isOffPlan(quantity, plannedQuantity) ? "warning" : "accent"}
      label={label}
      value={formatQuantity(quantity, unit)}
      caption={difference ?? describePlanDeviation(quantity, plannedQuantity)}
    />
  );
}

function useNextAction({ journey, segment }: JourneySegment): ButtonProps | null {
  const isDetailPane = use(IsDetailPaneContext);
  const { activeRole } = useSession();
  const { refusedEntry } = segment;
  const nextSegment = findCurrentSegment(journey);
  if (refusedEntry) return { label: "Fix and resend", onPress: () => router.push(`/segment/fix/${refusedEntry.id}`) };
  if (isDetailPane) return null;
  if (activeRole === "driver" && nextSegment) {
    return {
      label: "Next segment",
      icon: "arrow-forward",
      onPress: () => router.replace(`/segment/${nextSegment.id}`),
    };
  }
  return { label: "Done", onPress: navigateBack };
}

interface SegmentSummaryProps extends JourneySegment {
  isLocked: boolean;
  banners: ReactNode;
  footer: ReactNode;
}

/** The segment while the user has no step to record. */
export function SegmentSummary({ journey, segment, isLocked, banners, footer }: SegmentSummaryProps): ReactElement {
  const action = useNextAction({ journey, segment });
  return (
    <>
      <ScrollBody>
        {banners}
        <Row align="stretch">
          <QuantityTile segment={segment} type="load_end" />
          <QuantityTile segment={segment} type="unload_end" />
        </Row>
        <SegmentTimeline segment={segment} />
        {footer}
      </ScrollBody>
      {action && (
        <ActionBar>
          <Button {...action} isDisabled={isLocked} />
        </ActionBar>
      )}
    </>
  );
}
