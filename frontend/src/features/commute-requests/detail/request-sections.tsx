import type { ReactElement } from "react";

import type { CommuteRequestDetail } from "@/api/generated";
import { Card, RowGroup } from "@/components/card";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { Timeline } from "@/components/timeline";
import { formatCount } from "@/utils/format-text";
import { formatDateTime } from "@/utils/format-time";

import { StopTime } from "../tracking/stop-time";
import { listProgressSteps } from "./progress-steps";

export function ProgressCard({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  const steps = listProgressSteps(commuteRequest).map(({ stopKind, ...step }) =>
    stopKind ? { ...step, trailing: <StopTime commuteRequest={commuteRequest} kind={stopKind} /> } : step,
  );
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}

export function BookingSection({ commuteRequest }: { commuteRequest: CommuteRequestDetail }): ReactElement {
  const { passenger_count, pickup_at, note, ride } = commuteRequest;
  return (
    <Section title="Your request" trailing={ride && `Trip ${ride.trip_reference}`}>
      <RowGroup>
        <ListRow
          leading={<Icon name="people-outline" />}
          title={formatCount(passenger_count, "seat")}
          subtitle={formatDateTime(pickup_at)}
        />
        {note !== "" && (
          <ListRow leading={<Icon name="chatbubble-outline" />} title="Note for the planner" subtitle={note} />
        )}
      </RowGroup>
    </Section>
  );
}
