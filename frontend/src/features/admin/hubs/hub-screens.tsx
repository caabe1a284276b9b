import type { ReactElement } from "react";

import { api, useGetHubQuery, useGetSetupSummaryQuery, useUpdateHubMutation, type Hub } from "@/api/generated";
import { usePagedQuery } from "@/api/paging";
import { Banner } from "@/components/banner";
import { Row } from "@/components/layout";
import { QueryPlaceholder } from "@/components/query-view";
import { StatTile } from "@/components/stat-tile";
import { formatCount, formatNumber } from "@/utils/format-text";

import { ActivationButton } from "../records/activation-button";
import { RecordDetail } from "../records/record-detail";
import { RecordList } from "../records/record-list";
import { INACTIVE_PILL, type RecordSummary } from "../records/record-row";
import { ACTIVITY_FILTERS, useListCriteria } from "../records/use-list-criteria";
import { useRouteId } from "../records/use-route-id";
import { HubLocations } from "./hub-locations";

function summarizeHub(hub: Hub): RecordSummary {
  return {
    name: hub.name,
    details: formatCount(hub.location_count, "location"),
    icon: "business",
    pill: hub.is_active ? undefined : INACTIVE_PILL,
  };
}

function HubCounts({ hub }: { hub: Hub }): ReactElement {
  const query = useGetSetupSummaryQuery({ hubId: hub.id });
  const counts = query.currentData;
  if (!counts) return <QueryPlaceholder query={query} subject="the hub’s figures" />;
  return (
    <>
      {hub.location_count > 0 && counts.planner_count === 0 && (
        <Banner
          tone="warning"
          title="This hub has no planner"
          message="Nobody sees its ride requests. Give a user the planner role and this hub."
        />
      )}
      <Row align="stretch">
        <StatTile tone="accent" label="Planners" value={formatNumber(counts.planner_count)} />
        <StatTile tone="info" label="Drivers" value={formatNumber(counts.driver_count)} />
      </Row>
      <Row align="stretch">
        <StatTile
          tone="violet"
          label="Vehicles"
          value={formatNumber(counts.vehicle_count)}
          caption={`${formatNumber(counts.out_of_service_count)} out of service`}
        />
        <StatTile tone="neutral" label="Users" value={formatNumber(counts.user_count)} caption="in all roles" />
      </Row>
    </>
  );
}

function HubDetailScreen({ id: hubId }: { id: string }): ReactElement {
  const query = useGetHubQuery({ hubId });
  const [updateHub] = useUpdateHubMutation();
  return (
    <RecordDetail<Hub> kind="hub" query={query} summarizeRecord={summarizeHub}>
      {(hub) => (
        <>
          <HubCounts hub={hub} />
          <HubLocations hub={hub} />
          <ActivationButton
            kind="hub"
            name={hub.name}
            isActive={hub.is_active}
            updateRecord={(changes) => updateHub({ hubId, patchedHubUpdateRequest: changes }).unwrap()}
          />
        </>
      )}
    </RecordDetail>
  );
}

export function HubDetailRoute(): ReactElement {
  return <HubDetailScreen id={useRouteId()} />;
}

export function HubListScreen(): ReactElement {
  const criteria = useListCriteria(ACTIVITY_FILTERS);
  const query = usePagedQuery(api.endpoints.listHubs, criteria.argument, { topics: ["hubs"] });
  const counts = useGetSetupSummaryQuery({}).data;
  return (
    <RecordList
      kind="hub"
      countsText={counts && `${formatNumber(counts.hub_count)} active`}
      criteria={criteria}
      query={query}
      summarizeRecord={summarizeHub}
      DetailScreen={HubDetailScreen}
    />
  );
}
