import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Campaign } from "@/api/generated";
import { Button } from "@/components/button";
import { RowGroup } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { ProgressRing } from "@/components/progress-ring";
import { Sheet } from "@/components/sheet";
import { Text } from "@/components/text";
import { spacing } from "@/theme";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";

import { describeTiming, getCoveragePercent } from "../labels";
import { CampaignOverview } from "./campaign-overview";
import { FindingTiles } from "./finding-tiles";

function Statistic({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Column gap="none" accessible>
      <Text variant="heading">{value}</Text>
      <Text variant="caption">{caption}</Text>
    </Column>
  );
}

function OverviewRow({ campaign }: { campaign: Campaign }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEditor(): void {
    setIsSheetOpen(false);
    router.push(`/campaign/${campaign.id}/edit`);
  }

  return (
    <>
      <ListRow
        title="Details"
        subtitle={joinDetails(campaign.template_name, formatCount(campaign.inspectors.length, "inspector"))}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={campaign.title}
          onClose={() => setIsSheetOpen(false)}
          footer={
            campaign.status === "active" && <Button label="Edit campaign" icon="create-outline" onPress={openEditor} />
          }
        >
          <CampaignOverview campaign={campaign} />
        </Sheet>
      )}
    </>
  );
}

export function CoverageSummary({ campaign }: { campaign: Campaign }): ReactElement {
  const coveragePercent = getCoveragePercent(campaign);
  return (
    <Column>
      <RowGroup>
        <Row gap="lg" style={styles.coverage}>
          <ProgressRing fraction={coveragePercent / 100} size={120} tone="accent">
            <Text variant="title">{`${coveragePercent}%`}</Text>
            <Text variant="caption">covered</Text>
          </ProgressRing>
          <Column isFlexible>
            <Statistic
              value={`${formatNumber(campaign.inspected_count)} of ${formatNumber(campaign.target_count)}`}
              caption="vehicles inspected"
            />
            <Statistic {...describeTiming(campaign)} />
          </Column>
        </Row>
        <OverviewRow campaign={campaign} />
      </RowGroup>
      <FindingTiles campaign={campaign} />
    </Column>
  );
}

const styles = StyleSheet.create({ coverage: { paddingVertical: spacing.lg } });
