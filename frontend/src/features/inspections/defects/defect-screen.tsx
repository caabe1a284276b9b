import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGetDefectQuery, type DefectDetail } from "@/api/generated";
import { Card, RowGroup } from "@/components/card";
import { Column } from "@/components/layout";
import { Pill } from "@/components/pill";
import { QueryView } from "@/components/query-view";
import { Screen, ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { InspectActionBar } from "../inspect-action-bar";
import { InspectionThumbnail } from "../inspection-thumbnail";
import { getDefectPill } from "../rows/defect-row";
import { FailRow } from "../rows/fail-row";
import { StatusRow } from "../rows/status-row";
import { VehicleRow } from "../rows/vehicle-row";

/** The latest report's photo and remark are at the top of the screen, so its row does not repeat them. */
function DefectHistory({ defect }: { defect: DefectDetail }): ReactElement {
  return (
    <RowGroup>
      {defect.closed_at !== null && (
        <StatusRow
          icon="checkmark"
          tone="accent"
          title="Passed and closed"
          subtitle={joinDetails(formatDateTime(defect.closed_at), defect.closing_inspector_name)}
          onPress={() => router.push(`/inspection/${defect.closing_inspection_id}`)}
        />
      )}
      {defect.reports.map((report, index) => {
        const title = report.is_critical ? "Failed as critical" : "Failed";
        const byline = joinDetails(formatDateTime(report.inspected_at), report.inspector_name);
        const openInspection = (): void => router.push(`/inspection/${report.inspection_id}`);
        return index === 0 ? (
          <StatusRow
            key={report.inspection_id}
            icon="close"
            tone={report.is_critical ? "danger" : "warning"}
            title={title}
            subtitle={byline}
            onPress={openInspection}
          />
        ) : (
          <FailRow
            key={report.inspection_id}
            thumbnail={
              <InspectionThumbnail
                inspectionId={report.inspection_id}
                photoId={report.photo_id}
                caption={defect.label}
              />
            }
            label={title}
            remark={report.remark}
            footnote={byline}
            onPress={openInspection}
          />
        );
      })}
    </RowGroup>
  );
}

export function DefectScreen({ defectId }: { defectId: string }): ReactElement {
  const query = useGetDefectQuery({ defectId });
  const summary = query.currentData;
  return (
    <Screen>
      <ScreenHeader
        title={summary?.label ?? "Defect"}
        subtitle={summary?.vehicle.plate}
        trailing={summary && <Pill {...getDefectPill(summary)} />}
      />
      <QueryView query={query} subject="the defect">
        {(defect) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <Card>
                <InspectionThumbnail
                  isLarge
                  inspectionId={defect.inspection_id}
                  photoId={defect.photo_id}
                  caption={defect.label}
                />
                <Column gap="xs">
                  <Text variant="strong">{defect.remark}</Text>
                  {defect.is_open && <Text variant="caption">It closes when this item passes a new inspection.</Text>}
                </Column>
              </Card>
              <Section title="Vehicle">
                <RowGroup>
                  <VehicleRow vehicle={defect.vehicle} />
                </RowGroup>
              </Section>
              <Section title="Inspections">
                <DefectHistory defect={defect} />
              </Section>
            </ScrollBody>
            {defect.is_open && <InspectActionBar vehicleId={defect.vehicle.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function DefectRoute(): ReactElement {
  return <DefectScreen defectId={useLocalSearchParams<{ id: string }>().id} />;
}
