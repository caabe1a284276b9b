import { router } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Campaign, InspectedVehicle } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { Icon } from "@/components/icon";
import { Row } from "@/components/layout";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { StatTile } from "@/components/stat-tile";
import { Touchable } from "@/components/touchable";
import { spacing } from "@/theme";
import { formatNumber } from "@/utils/format-text";

import { describeVehicle } from "../describe-rows";

function LinkTile({ onPress, ...tileProps }: ComponentProps<typeof StatTile> & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <StatTile {...tileProps} />
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </View>
    </Touchable>
  );
}

function DefectsTile({ campaign: { id, findings } }: { campaign: Campaign }): ReactElement {
  const { defect_count: defectCount, open_defect_count: openCount } = findings;
  if (defectCount === 0) return <StatTile tone="neutral" label="Defects" value="0" caption="None found" />;
  return (
    <LinkTile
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
      <LinkTile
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
    <Row gap="sm" align="stretch">
      <DefectsTile campaign={campaign} />
      <OutOfServiceTile vehicles={campaign.findings.out_of_service_vehicles} />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: "row" },
  chevron: { position: "absolute", top: 0, right: spacing.md, bottom: 0, justifyContent: "center" },
});
