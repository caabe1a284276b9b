import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { ErrorMessage } from "@/components/field";
import { ListRow } from "@/components/list-row";
import { RouteText } from "@/components/route-text";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { joinDetails } from "@/utils/format-text";

import { formatPeriodAndWeight } from "../../format-period";
import { formatQuantity } from "../../quantity";
import type { SegmentPlan } from "./segment-form";

interface SegmentPlanCardProps {
  segment: SegmentPlan;
  sequence: number;
  dragHandle: ReactElement;
  errorMessage: string | undefined;
  onPress: () => void;
}

export function SegmentPlanCard({
  segment,
  sequence,
  dragHandle,
  errorMessage,
  onPress,
}: SegmentPlanCardProps): ReactElement {
  return (
    <Card tone={errorMessage ? "danger" : undefined} style={styles.card}>
      <ListRow
        leading={<Badge text={String(sequence)} tone={errorMessage ? "danger" : "accent"} size={30} />}
        title={<RouteText names={[segment.origin.name, segment.destination.name]} />}
        subtitle={
          <>
            <Text>{joinDetails(segment.cargo, formatQuantity(segment.planned_quantity, segment.quantity_unit))}</Text>
            <Text variant="caption">{formatPeriodAndWeight(segment)}</Text>
          </>
        }
        action={dragHandle}
        onPress={onPress}
      />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <ErrorMessage message={errorMessage} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 }, error: { paddingBottom: spacing.md } });
