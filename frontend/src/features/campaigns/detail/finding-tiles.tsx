import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Campaign, InspectedVehicle } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { StatTile } from "@/components/stat-tile";
import { formatNumber } from "@/utils/format-text";

import { describeVehicle } from "../describe-rows";

function DefectsTile({ campaign: { id, findings } }: { campaign: Campaign }): ReactElement {
  const { defect_count: defectCount, open_defect_count: openCount } = findings;
  if (defectCount === 0) return <StatTile tone="neutral" label="Defects" value="0" caption="None found" />;
  return (
    <StatTile
      tone={openCount > 0 ? "warning" : "neutral"}
      label="Defects"
      value={formatNumber(defectCount)}
      caption={openCount > 0 ? `${formatNumber(openCount)} still open` : "All closed"}
      onPress={() => router.push(`/campaign/${id}/defects`)}
    />
  );
}

function OutOfServiceTile({ vehicles }: { vehicles: InspectedVehicle[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstVehicle] = vehicles;
  const otherCount = vehicles.length - 1;
  if (!firstVehicle) return <StatTile tone="neutral" label="Out of service" value="0" caption="None right now" />;

  function openVehicle({ id }: InspectedVehicle): void {
    setIsSheetOpen(false);
    router.push(`/vehicle-history/${id}`);
  }

  return (
    <>
      <StatTile
        tone="danger"
        label="Out of service"
        value={formatNumber(vehicles.length)}
        caption={otherCount > 0 ? `${firstVehicle.plate} and ${otherCount} more` : firstVehicle.plate}
        onPress={otherCount > 0 ? () => setIsSheetOpen(true) : () => openVehicle(firstVehicle)}
      />
      {isSheetOpen && (
        <Sheet title="Out of service" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {vehicles.map((vehicle) => (
              <ListRow key={vehicle.id} {...describeVehicle(vehicle, "danger")} onPress={() => openVehicle(vehicle)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

export function FindingTiles({ campaign }: { campaign: Campaign }): ReactElement {
  return (
    <Row align="stretch">
      <DefectsTile campaign={campaign} />
      <OutOfServiceTile vehicles={campaign.findings.out_of_service_vehicles} />
    </Row>
  );
}
