import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AnalyticsCampaign, AnalyticsReport } from "@/api/generated";
import { useProfile } from "@/api/use-session";
import { RowGroup } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { ProgressBar } from "@/components/progress-bar";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { spacing } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatDateRange } from "@/utils/format-time";

import { MeasureCard, MeasureTile, RequestsCard } from "./measure-views";
import { TILE_MEASURES } from "./measures";

/** Lays out flexible `children` in rows of equal height. */
function Grid({ columnCount, children }: { columnCount: number; children: ReactElement[] }): ReactNode {
  return Array.from({ length: Math.ceil(children.length / columnCount) }, (_, rowIndex) => (
    <Row key={rowIndex} align="stretch">
      {children.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
    </Row>
  ));
}

function CampaignRow({ campaign }: { campaign: AnalyticsCampaign }): ReactElement {
  const canOpen = useProfile().roles.includes("campaign_owner");
  return (
    <Column gap="none" style={styles.campaign}>
      <ListRow
        title={campaign.title}
        subtitle={joinDetails(campaign.is_active ? "Active" : "Ended", formatDateRange(campaign))}
        trailing={
          <Text variant="strong">{`${formatNumber(campaign.inspected_count)} / ${formatNumber(campaign.target_count)}`}</Text>
        }
        hasChevron={canOpen}
        onPress={canOpen ? () => router.push(`/campaign/${campaign.id}`) : undefined}
      />
      <ProgressBar
        tone="violet"
        accessibilityLabel={`Vehicles inspected for ${campaign.title}`}
        fraction={campaign.completion_percent / 100}
      />
    </Column>
  );
}

export function ReportView({ report }: { report: AnalyticsReport }): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <Column>
      <Grid columnCount={isWide ? 4 : 2}>
        {TILE_MEASURES.map((measure) => (
          <MeasureTile key={measure.field} measure={measure} report={report} />
        ))}
      </Grid>
      <Text variant="caption" color="tertiary" align="center">
        {`Compared with ${formatDateRange(report.previous_totals)}`}
      </Text>
      <RequestsCard report={report} />
      <Grid columnCount={isWide ? 2 : 1}>
        {TILE_MEASURES.map((measure) => (
          <Column key={measure.field} isFlexible>
            <MeasureCard measure={measure} report={report} />
          </Column>
        ))}
      </Grid>
      {report.campaigns.length > 0 && (
        <Section title="By campaign" trailing="Vehicles inspected">
          <RowGroup>
            {report.campaigns.map((campaign) => (
              <CampaignRow key={campaign.id} campaign={campaign} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ campaign: { paddingBottom: spacing.lg } });
