import type { ReactElement } from "react";

import type { CampaignSummary } from "@/api/generated";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Pill } from "@/components/pill";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { formatCount, formatNumber, joinDetails } from "@/utils/format-text";

import { describeTiming, formatCampaignSubtitle, getCoveragePercent, getStatusPill } from "../labels";

interface CampaignCardProps {
  campaign: CampaignSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function CampaignCard({ campaign, isSelected, onPress }: CampaignCardProps): ReactElement {
  const statusPill = getStatusPill(campaign);
  const timing = describeTiming(campaign);
  return (
    <Card tone={isSelected ? "accent" : undefined} onPress={onPress}>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Text variant="strong">{campaign.title}</Text>
          <Text variant="caption">{formatCampaignSubtitle(campaign)}</Text>
        </Column>
        <Pill {...statusPill} />
      </Row>
      {campaign.status === "draft" ? (
        <Text variant="caption">
          {joinDetails(formatCount(campaign.target_count, "vehicle"), campaign.template_name)}
        </Text>
      ) : (
        <Column gap="sm">
          <ProgressBar
            fraction={getCoveragePercent(campaign) / 100}
            tone={statusPill.tone}
            accessibilityLabel="Coverage"
          />
          <Row>
            <Column isFlexible>
              <Text variant="caption">{`${timing.value} ${timing.caption}`}</Text>
            </Column>
            <Text variant="strong">
              {`${formatNumber(campaign.inspected_count)} / ${formatNumber(campaign.target_count)}`}
            </Text>
          </Row>
        </Column>
      )}
    </Card>
  );
}
