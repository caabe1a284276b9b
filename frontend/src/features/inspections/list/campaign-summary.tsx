import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";
import { formatDate } from "@/utils/format-time";
import { LABEL_BY_DEPARTMENT } from "@/widgets/departments";

import type { CampaignTasks } from "./agenda";

interface CampaignSummaryProps extends Omit<CampaignTasks, "tasks"> {
  isFocusShown: boolean;
}

export function CampaignSummary({
  campaign,
  hasStarted,
  inspectedCount,
  isFocusShown,
}: CampaignSummaryProps): ReactElement {
  const schedule = hasStarted
    ? `ends ${formatDate(campaign.end_date)}`
    : joinDetails(`starts ${formatDate(campaign.start_date)}`, formatCount(campaign.target_count, "vehicle"));
  return (
    <Column style={styles.summary}>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="strong">{campaign.title}</Text>
          <Text variant="caption">{joinDetails(LABEL_BY_DEPARTMENT[campaign.owner_department], schedule)}</Text>
        </Column>
        {hasStarted ? (
          <Text variant="button">{`${formatNumber(inspectedCount)} / ${formatNumber(campaign.target_count)}`}</Text>
        ) : (
          <Pill label="Upcoming" tone="neutral" />
        )}
      </Row>
      {isFocusShown && <Text color="secondary">{campaign.focus}</Text>}
      {hasStarted && (
        <ProgressBar
          fraction={inspectedCount / campaign.target_count}
          accessibilityLabel={`Coverage of ${campaign.title}`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.lg } });
