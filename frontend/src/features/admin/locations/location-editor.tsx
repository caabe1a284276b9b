import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import {
  api,
  useCreateLocationMutation,
  useGetLocationQuery,
  useUpdateLocationMutation,
  type Location,
} from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { FormTextField } from "@/components/text-field";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useAppDispatch } from "@/hooks/use-store";

import { countWork } from "../planned-work/work-counts";
import { getHubChoice, MAX_NAME_LENGTH, nameSchema, requiredHubSchema } from "../records/field-schemas";
import { HubField } from "../records/hub-field";
import { EditorPlaceholder, RecordEditor, type SaveWarning } from "../records/record-editor";
import { useRouteId } from "../records/use-route-id";
import { parseCoordinate } from "./coordinates";
import { MapPreview } from "./map-preview";

const coordinateSchema = z.object(
  { latitude: z.number(), longitude: z.number() },
  "Enter the latitude (−90 to 90), then the longitude (−180 to 180), such as 4.8156, 7.0498.",
);

const locationSchema = z
  .object({
    name: nameSchema,
    hub: requiredHubSchema,
    coordinate: z.string().transform(parseCoordinate).pipe(coordinateSchema),
  })
  .transform(({ name, hub, coordinate }) => ({ name, hub_id: hub.id, ...coordinate }));

export function LocationEditor({ location }: { location?: Location }): ReactElement {
  const dispatch = useAppDispatch();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const form = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: {
      name: location?.name ?? "",
      hub: getHubChoice(location),
      coordinate: location ? `${location.latitude}, ${location.longitude}` : "",
    },
  });
  const [name, coordinateText] = useWatch({ control: form.control, name: ["name", "coordinate"] });
  const coordinate = parseCoordinate(useDebouncedValue(coordinateText));

  async function findWarning(fields: z.output<typeof locationSchema>): Promise<SaveWarning | undefined> {
    if (!location) return undefined;
    const isMoved = fields.latitude !== location.latitude || fields.longitude !== location.longitude;
    const work = isMoved
      ? await fetchQuery(dispatch, api.endpoints.getLocationPlannedWork, { locationId: location.id })
      : undefined;
    const effects: string[] = [];
    if (work && countWork(work) > 0) effects.push("Planned work goes to the new position, and keeps its times.");
    if (fields.hub_id !== location.hub_id) {
      effects.push(`New ride requests go to the other hub. Those already made stay with ${location.hub_name}.`);
    }
    return effects.length > 0 ? { title: `Move ${location.name}?`, message: effects.join(" "), work } : undefined;
  }

  return (
    <RecordEditor
      kind="location"
      subtitle={location?.name}
      form={form}
      formFieldByApiField={{ hub_id: "hub", latitude: "coordinate", longitude: "coordinate" }}
      record={location}
      createRecord={(fields) => createLocation({ locationCreateRequest: fields }).unwrap()}
      updateRecord={(locationId, changes) =>
        updateLocation({ locationId, patchedLocationUpdateRequest: changes }).unwrap()
      }
      findWarning={findWarning}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="location-outline"
        placeholder="Such as Pipe Yard"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <HubField control={form.control} name="hub" hint="Plans the pickups here" />
      <FormTextField
        control={form.control}
        name="coordinate"
        label="Coordinates"
        icon="compass-outline"
        placeholder="Latitude, longitude"
        // The decimal pad has no minus sign on iOS. Android shows its full keyboard for this type.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <MapPreview label={name.trim() || "New location"} coordinate={coordinate} />
    </RecordEditor>
  );
}

export function EditLocationRoute(): ReactElement {
  const query = useGetLocationQuery({ locationId: useRouteId() });
  const location = query.currentData;
  if (!location) return <EditorPlaceholder kind="location" query={query} />;
  return <LocationEditor key={location.id} location={location} />;
}
