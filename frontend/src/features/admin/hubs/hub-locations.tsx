import { router } from "expo-router";
import type { ReactElement } from "react";

import { useListLocationsQuery, type Hub } from "@/api/generated";
import { RowGroup } from "@/components/card";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { formatNumber } from "@/utils/format-text";

const MAX_ROW_COUNT = 10;

export function HubLocations({ hub }: { hub: Hub }): ReactElement | null {
  const page = useListLocationsQuery({ hubId: hub.id, isActive: true, pageSize: MAX_ROW_COUNT }).currentData;
  if (!page?.results.length) return null;
  return (
    <Section title="Locations" trailing={page.next && `First ${MAX_ROW_COUNT} of ${formatNumber(hub.location_count)}`}>
      <RowGroup>
        {page.results.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Icon name="location-outline" size={22} />}
            title={name}
            onPress={() => router.push(`/location/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
