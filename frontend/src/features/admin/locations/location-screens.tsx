import type { ReactElement } from "react";

import {
  api,
  useGetLocationPlannedWorkQuery,
  useGetLocationQuery,
  useGetSetupSummaryQuery,
  useUpdateLocationMutation,
  type Location,
} from "@/api/generated";
import { fetchQuery, usePagedQuery } from "@/api/paging";
import { RowGroup } from "@/components/card";
import { useAppDispatch } from "@/hooks/use-store";
import { formatNumber } from "@/utils/format-text";

import { PlannedWorkSection } from "../planned-work/planned-work-list";
import { ActivationButton } from "../records/activation-button";
import { PropertyRow, RecordDetail } from "../records/record-detail";
import { RecordList } from "../records/record-list";
import { INACTIVE_PILL, type RecordSummary } from "../records/record-row";
import { ACTIVITY_FILTERS, useListCriteria } from "../records/use-list-criteria";
import { useRouteId } from "../records/use-route-id";
import { formatCoordinate } from "./coordinates";
import { MapPreview } from "./map-preview";

function summarizeLocation(location: Location): RecordSummary {
  return {
    name: location.name,
    details: location.hub_name,
    icon: "location",
    pill: location.is_active ? undefined : INACTIVE_PILL,
  };
}

function LocationDetailScreen({ id: locationId }: { id: string }): ReactElement {
  const dispatch = useAppDispatch();
  const query = useGetLocationQuery({ locationId });
  const plannedWork = useGetLocationPlannedWorkQuery({ locationId }).currentData;
  const [updateLocation] = useUpdateLocationMutation();
  return (
    <RecordDetail<Location> kind="location" query={query} summarizeRecord={summarizeLocation}>
      {({ name, latitude, longitude, hub_name: hubName, is_active: isActive }) => (
        <>
          <MapPreview label={name} coordinate={{ latitude, longitude }} />
          <RowGroup>
            <PropertyRow icon="compass-outline" label="Coordinates" value={formatCoordinate({ latitude, longitude })} />
            <PropertyRow icon="business-outline" label="Pickups here are planned by" value={hubName} />
          </RowGroup>
          <PlannedWorkSection work={plannedWork} />
          <ActivationButton
            kind="location"
            name={name}
            isActive={isActive}
            updateRecord={(changes) => updateLocation({ locationId, patchedLocationUpdateRequest: changes }).unwrap()}
            fetchPlannedWork={() => fetchQuery(dispatch, api.endpoints.getLocationPlannedWork, { locationId })}
          />
        </>
      )}
    </RecordDetail>
  );
}

export function LocationDetailRoute(): ReactElement {
  return <LocationDetailScreen id={useRouteId()} />;
}

export function LocationListScreen(): ReactElement {
  const criteria = useListCriteria(ACTIVITY_FILTERS);
  const query = usePagedQuery(api.endpoints.listLocations, criteria.argument, { topics: ["locations"] });
  const counts = useGetSetupSummaryQuery({ hubId: criteria.argument.hubId }).data;
  return (
    <RecordList
      kind="location"
      countsText={counts && `${formatNumber(counts.location_count)} active`}
      criteria={criteria}
      query={query}
      summarizeRecord={summarizeLocation}
      DetailScreen={LocationDetailScreen}
    />
  );
}
