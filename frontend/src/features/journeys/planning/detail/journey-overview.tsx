import type { ReactElement } from "react";

import type { Journey } from "@/api/generated";
import { Avatar, Badge } from "@/components/badge";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { formatNumber, joinDetails } from "@/utils/format-text";
import { formatShortDateTime } from "@/utils/format-time";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { formatPlannedPeriod } from "../../format-period";

export function JourneyOverview({ journey }: { journey: Journey }): ReactElement {
  const { vehicle, driver, sent_at: sentAt } = journey;
  return (
    <Section title="Plan" trailing={sentAt && `Sent ${formatShortDateTime(sentAt)}`}>
      <RowGroup>
        <ListRow
          leading={<Badge icon="calendar" tone="info" />}
          title={formatPlannedPeriod(journey)}
          subtitle={`Planned by ${journey.planner_name}`}
        />
        {vehicle && (
          <ListRow
            leading={<Badge icon={VEHICLE_TYPES[vehicle.type].icon} tone="violet" />}
            title={vehicle.plate}
            subtitle={joinDetails(VEHICLE_TYPES[vehicle.type].label, `carries ${formatNumber(vehicle.payload_kg)} kg`)}
          />
        )}
        {driver && <ListRow leading={<Avatar name={driver.name} />} title={driver.name} subtitle="Driver" />}
      </RowGroup>
    </Section>
  );
}
