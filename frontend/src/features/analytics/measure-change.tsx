import type { ReactElement } from "react";

import { Text } from "@/components/text";
import type { ColorName } from "@/theme";
import { formatCount, formatNumber } from "@/utils/format-text";

import type { Measure } from "./measures";

const ARROW_BY_DIRECTION = { up: "↑", down: "↓" };

function getChangeColor(direction: "up" | "down", { preferredDirection }: Measure): ColorName {
  if (!preferredDirection) return "secondary";
  return direction === preferredDirection ? "accent" : "danger";
}

/** "↑ 3 points", "↓ 2" or "no change", against the previous period. */
export function MeasureChange({ change, measure }: { change: number | null; measure: Measure }): ReactElement {
  if (change === null) return <Text variant="caption">no earlier data</Text>;
  if (change === 0) return <Text variant="caption">no change</Text>;
  const direction = change > 0 ? "up" : "down";
  const amount = Math.abs(change);
  const amountText = measure.maxValue === undefined ? formatNumber(amount) : formatCount(amount, "point");
  return (
    <Text variant="caption" color={getChangeColor(direction, measure)}>
      {`${ARROW_BY_DIRECTION[direction]} ${amountText}`}
    </Text>
  );
}
