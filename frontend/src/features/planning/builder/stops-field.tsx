import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { DraftStopRequest, ProposedStop } from "@/api/generated";
import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { Divider, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { ReorderableList } from "@/components/reorderable-list";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useNow } from "@/hooks/use-now";
import { colors, radius, spacing } from "@/theme";
import { formatTime } from "@/utils/format-time";
import { countRoundedMinutesBetween } from "@/utils/minutes";
import { TimePicker } from "@/widgets/date-time-fields";

import { describeStopCounts } from "../trip-text";
import { describePickupDeviation, moveStop, setStopTime } from "./draft-stops";

interface StopRowProps {
  stop: ProposedStop;
  index: number;
  handle: ReactElement;
  onTimeChange: (pickedAt: string) => void;
}

function StopRow({ stop, index, handle, onTimeChange }: StopRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const timeLabel = `Time at ${stop.location.name}`;
  const hasPassed = countRoundedMinutesBetween(useNow(), stop.planned_at) < 0;
  const warning = hasPassed ? "This time has passed" : describePickupDeviation(stop);
  return (
    <>
      {index > 0 && <Divider />}
      <ListRow
        leading={!isNarrow && <Badge text={String(index + 1)} tone="accent" size={28} />}
        title={stop.location.name}
        subtitle={
          <>
            <Text variant="caption">{describeStopCounts(stop) || "Nobody gets on or off"}</Text>
            {warning !== null && (
              <Text variant="caption" color="warning">
                {warning}
              </Text>
            )}
          </>
        }
        action={
          <Row gap="xs">
            <Touchable
              aria-label={`${timeLabel}: ${formatTime(stop.planned_at)}`}
              hitSlop={spacing.xs}
              onPress={() => setIsPickerOpen(true)}
              style={styles.timeButton}
            >
              <Text variant="control">{formatTime(stop.planned_at)}</Text>
            </Touchable>
            {handle}
          </Row>
        }
      />
      {isPickerOpen && (
        <TimePicker
          title={timeLabel}
          value={stop.planned_at}
          onChange={onTimeChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface StopsFieldProps {
  stops: ProposedStop[];
  /** An empty list asks for the server's order and times. */
  onChange: (stops: DraftStopRequest[]) => void;
  canReset: boolean;
  isDisabled: boolean;
  errorMessage: string | undefined;
}

export function StopsField({ stops, onChange, canReset, isDisabled, errorMessage }: StopsFieldProps): ReactElement {
  const resetButton = canReset && (
    <Touchable hitSlop={spacing.lg} onPress={() => onChange([])}>
      <Text variant="tab" color="accent">
        Use proposed stops
      </Text>
    </Touchable>
  );
  return (
    <Section title="Stops" trailing={resetButton}>
      <Card tone={errorMessage ? "danger" : undefined} style={[styles.card, isDisabled && styles.disabled]}>
        <ReorderableList
          items={stops}
          getKey={(stop) => `${stops.indexOf(stop)}:${stop.location.id}`}
          getLabel={(stop) => stop.location.name}
          onMove={(fromIndex, toIndex) => onChange(moveStop(stops, fromIndex, toIndex))}
          renderItem={(stop, index, handle) => (
            <StopRow
              stop={stop}
              index={index}
              handle={handle}
              onTimeChange={(pickedAt) => onChange(setStopTime(stops, index, pickedAt))}
            />
          )}
        />
      </Card>
      <ErrorMessage message={errorMessage} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  disabled: { opacity: 0.5, pointerEvents: "none" },
  timeButton: {
    minHeight: 40,
    minWidth: 68,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
});
