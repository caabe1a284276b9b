import { useState, type ReactElement } from "react";

import type { Segment } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Column, Divider, Row } from "@/components/layout";
import { RouteText } from "@/components/route-text";
import { Section } from "@/components/section";
import { StatTile } from "@/components/stat-tile";
import { Text } from "@/components/text";
import { joinDetails } from "@/utils/format-text";

import { formatPeriodAndWeight, formatRecordedPeriod } from "../../format-period";
import { SEGMENT_STATUS_PILLS } from "../../labels";
import { formatQuantity } from "../../quantity";
import { describeSegmentFlag, FLAG_EXPLANATIONS } from "../flag-descriptions";
import { CorrectionSheet } from "./correction-sheet";
import { FlagMessage } from "./flag-message";
import { ConflictLog, EventTimeline } from "./segment-events";

function SegmentPlanText({ segment }: { segment: Segment }): ReactElement {
  const plannedQuantity = formatQuantity(segment.planned_quantity, segment.quantity_unit);
  return (
    <Column gap="none" isFlexible>
      <RouteText names={[segment.origin.name, segment.destination.name]} />
      <Text variant="caption">{joinDetails(segment.cargo, `planned ${plannedQuantity}`)}</Text>
      <Text variant="caption" color="tertiary">
        {formatPeriodAndWeight(segment)}
      </Text>
    </Column>
  );
}

interface QuantityTileProps {
  label: string;
  quantity: string | null;
  caption: string;
  isFlagged: boolean;
}

function QuantityTile({ quantity, isFlagged, ...tileProps }: QuantityTileProps): ReactElement {
  const regularTone = quantity === null ? "neutral" : "accent";
  return <StatTile {...tileProps} tone={isFlagged ? "warning" : regularTone} value={quantity ?? "–"} />;
}

function RecordedSegmentCard({ segment, onCorrect }: { segment: Segment; onCorrect: () => void }): ReactElement {
  const { flags } = segment;
  const hasQuantity = segment.loaded_quantity !== null || segment.unloaded_quantity !== null;
  return (
    <Card>
      <Row>
        <SegmentPlanText segment={segment} />
      </Row>
      {hasQuantity && (
        <Row gap="sm" align="stretch">
          <QuantityTile
            label="Loaded"
            quantity={segment.loaded_quantity}
            caption={formatRecordedPeriod(segment.load_start_at, segment.load_end_at)}
            isFlagged={flags.includes("loaded_off_plan") || flags.includes("loading_not_recorded")}
          />
          <QuantityTile
            label="Unloaded"
            quantity={segment.unloaded_quantity}
            caption={formatRecordedPeriod(segment.unload_start_at, segment.unload_end_at)}
            isFlagged={flags.includes("quantity_difference")}
          />
        </Row>
      )}
      {flags.map((flag) => (
        <FlagMessage
          key={flag}
          icon="alert-circle"
          title={describeSegmentFlag(flag, segment)}
          message={FLAG_EXPLANATIONS[flag]}
        />
      ))}
      <Divider />
      <EventTimeline segment={segment} />
      <Button
        label="Correct a record"
        accessibilityLabel={`Correct a record of segment ${segment.sequence}`}
        icon="create-outline"
        variant="secondary"
        isCompact
        onPress={onCorrect}
      />
    </Card>
  );
}

export function SegmentSection({ segment, canCorrect }: { segment: Segment; canCorrect: boolean }): ReactElement {
  const [isCorrectionOpen, setIsCorrectionOpen] = useState(false);
  const openCorrection = (): void => setIsCorrectionOpen(true);
  return (
    <>
      <Section title={`Segment ${segment.sequence}`} trailing={SEGMENT_STATUS_PILLS[segment.status].label}>
        {segment.events.length > 0 ? (
          <RecordedSegmentCard segment={segment} onCorrect={openCorrection} />
        ) : (
          <Card>
            <Row>
              <Badge icon="cube" tone="info" />
              <SegmentPlanText segment={segment} />
              {canCorrect && (
                <IconButton
                  icon="add"
                  accessibilityLabel={`Add a record to segment ${segment.sequence}`}
                  onPress={openCorrection}
                />
              )}
            </Row>
          </Card>
        )}
      </Section>
      <ConflictLog segment={segment} />
      {isCorrectionOpen && <CorrectionSheet segment={segment} onClose={() => setIsCorrectionOpen(false)} />}
    </>
  );
}
