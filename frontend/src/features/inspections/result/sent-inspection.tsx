import { router } from "expo-router";
import type { ReactElement } from "react";

import { useGetInspectionQuery, type Defect, type Inspection } from "@/api/generated";
import { Avatar } from "@/components/badge";
import { Banner } from "@/components/banner";
import { RowGroup } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { QueryView } from "@/components/query-view";
import { ScrollBody } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { joinDetails } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { InspectionThumbnail } from "../inspection-thumbnail";
import { DefectRow } from "../rows/defect-row";
import { VehicleRow } from "../rows/vehicle-row";
import { OutcomeCard } from "./outcome-card";
import { FailedResults, OtherResults, SignOffDetails } from "./result-sections";
import { describeVehicleEffect } from "./vehicle-effect";

function DefectSection({ title, defects }: { title: string; defects: Defect[] }): ReactElement | null {
  if (defects.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {defects.map((defect) => (
          <DefectRow key={defect.id} defect={defect} onPress={() => router.push(`/defect/${defect.id}`)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function listOtherOpenDefects({ open_defects, results }: Inspection): Defect[] {
  return open_defects.filter((defect) => !results.some((result) => result.defect_id === defect.id));
}

interface SentInspectionProps {
  inspectionId: string;
  /** The campaign that the inspection was made for, if it was sent from this phone. */
  requestedCampaignTitle: string | undefined;
}

export function SentInspection({ inspectionId, requestedCampaignTitle }: SentInspectionProps): ReactElement {
  const query = useGetInspectionQuery({ inspectionId });
  const summary = query.currentData;
  return (
    <>
      <ScreenHeader
        title={summary?.vehicle.plate ?? "Inspection"}
        subtitle={
          summary && joinDetails(summary.campaign_title ?? summary.template_name, formatDateTime(summary.inspected_at))
        }
      />
      <QueryView query={query} subject="the inspection">
        {(inspection) => (
          <ScrollBody onRefresh={query.refetch}>
            <OutcomeCard {...describeVehicleEffect(inspection)} />
            {requestedCampaignTitle !== undefined && inspection.campaign_id === null && (
              <Banner
                tone="warning"
                icon="megaphone"
                title="Sent without the campaign"
                message={`${requestedCampaignTitle} was not open for this inspection, so it adds nothing to the coverage. Its defects still count.`}
              />
            )}
            <FailedResults
              results={inspection.results}
              renderThumbnail={({ photo_id, label }) =>
                photo_id !== null && (
                  <InspectionThumbnail inspectionId={inspectionId} photoId={photo_id} caption={label} />
                )
              }
            />
            <DefectSection title="Defects closed" defects={inspection.closed_defects} />
            <DefectSection title="Other open defects" defects={listOtherOpenDefects(inspection)} />
            <SignOffDetails
              signatureName={inspection.signature_name}
              inspectedAt={inspection.inspected_at}
              odometerKm={inspection.odometer_km}
            >
              <VehicleRow vehicle={inspection.vehicle} />
              {inspection.inspector_name !== inspection.signature_name && (
                <ListRow
                  leading={<Avatar name={inspection.inspector_name} />}
                  title={inspection.inspector_name}
                  subtitle="Inspector"
                />
              )}
            </SignOffDetails>
            <OtherResults results={inspection.results} />
          </ScrollBody>
        )}
      </QueryView>
    </>
  );
}
