import type { ReactElement } from "react";

import { RowGroup } from "@/components/card";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { formatCount } from "@/utils/format-text";
import { formatDateRange } from "@/utils/format-time";

import type { CampaignValues } from "./campaign-values";

/** The dates, vehicles and template, which are fixed at publication. */
export function ScopeSummary({ values }: { values: CampaignValues }): ReactElement {
  return (
    <RowGroup>
      <ListRow leading={<Icon name="calendar-outline" />} title={formatDateRange(values)} />
      <ListRow
        leading={<Icon name="bus-outline" />}
        title={values.is_for_all_vehicles ? "All vehicles" : formatCount(values.vehicle_ids.length, "chosen vehicle")}
      />
      <ListRow leading={<Icon name="clipboard-outline" />} title={values.template_name} />
    </RowGroup>
  );
}
