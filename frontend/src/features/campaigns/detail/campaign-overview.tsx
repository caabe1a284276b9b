import type { ReactElement } from "react";

import type { Campaign } from "@/api/generated";
import { Card, RowGroup } from "@/components/card";
import { Column } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Text } from "@/components/text";

import { toCampaignValues } from "../campaign-values";
import { describeInspector } from "../describe-rows";
import { ScopeSummary } from "../scope-summary";

export function CampaignOverview({ campaign }: { campaign: Campaign }): ReactElement {
  return (
    <Column>
      <Card>
        <Column gap="xs">
          <Text variant="label">Focus</Text>
          <Text>{campaign.focus}</Text>
          <Text variant="caption">{`Created by ${campaign.owner_name}`}</Text>
        </Column>
      </Card>
      <ScopeSummary values={toCampaignValues(campaign)} />
      {campaign.inspectors.length > 0 && (
        <Section title="Inspectors">
          <RowGroup>
            {campaign.inspectors.map((inspector) => (
              <ListRow key={inspector.id} {...describeInspector(inspector)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Column>
  );
}
