import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import {
  api,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  type Vehicle,
} from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { Field } from "@/components/field";
import { SegmentedControl } from "@/components/segmented-control";
import { FormTextField } from "@/components/text-field";
import { useAppDispatch } from "@/hooks/use-store";
import { formatNumber } from "@/utils/format-text";
import { VEHICLE_TYPES } from "@/widgets/vehicle-types";

import { countWork } from "../planned-work/work-counts";
import { getHubChoice, requiredHubSchema } from "../records/field-schemas";
import { HubField } from "../records/hub-field";
import { EditorPlaceholder, RecordEditor, type SaveWarning } from "../records/record-editor";
import { useRouteId } from "../records/use-route-id";

const MAX_PLATE_LENGTH = 20;
const MAX_SEAT_COUNT = 200;
const MAX_PAYLOAD_KG = 1_000_000;

function buildIntegerSchema(maxValue: number): z.ZodType<number, string> {
  const message = `Enter a whole number from 0 to ${formatNumber(maxValue)}.`;
  return z.string().trim().regex(/^\d+$/, message).transform(Number).pipe(z.number(message).max(maxValue, message));
}

const typeSchema = z.enum(["bus", "van", "car", "truck"]);
const TYPE_OPTIONS = typeSchema.options.map((value) => ({ value, label: VEHICLE_TYPES[value].label }));

const vehicleSchema = z
  .object({
    plate: z.string().trim().min(1, "Enter the plate."),
    type: typeSchema,
    seat_count: buildIntegerSchema(MAX_SEAT_COUNT),
    payload_kg: buildIntegerSchema(MAX_PAYLOAD_KG),
    hub: requiredHubSchema,
  })
  .transform(({ hub, ...fields }) => ({ ...fields, hub_id: hub.id }));

export function VehicleEditor({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const dispatch = useAppDispatch();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: {
      plate: vehicle?.plate ?? "",
      type: vehicle?.type ?? "van",
      seat_count: String(vehicle?.seat_count ?? ""),
      payload_kg: String(vehicle?.payload_kg ?? ""),
      hub: getHubChoice(vehicle),
    },
  });
  const { field: typeField } = useController({ control: form.control, name: "type" });

  async function findWarning(fields: z.output<typeof vehicleSchema>): Promise<SaveWarning | undefined> {
    if (!vehicle) return undefined;
    const seatCount = fields.seat_count < vehicle.seat_count ? fields.seat_count : undefined;
    const payloadKg = fields.payload_kg < vehicle.payload_kg ? fields.payload_kg : undefined;
    if (seatCount === undefined && payloadKg === undefined) return undefined;
    const argument = { vehicleId: vehicle.id, seatCount, payloadKg };
    const work = await fetchQuery(dispatch, api.endpoints.getVehiclePlannedWork, argument);
    if (countWork(work) === 0) return undefined;
    return { title: `Reduce what ${vehicle.plate} carries?`, message: "This work will need a larger vehicle.", work };
  }

  return (
    <RecordEditor
      kind="vehicle"
      subtitle={vehicle?.plate}
      form={form}
      formFieldByApiField={{ hub_id: "hub" }}
      record={vehicle}
      createRecord={(fields) => createVehicle({ vehicleCreateRequest: fields }).unwrap()}
      updateRecord={(vehicleId, changes) => updateVehicle({ vehicleId, patchedVehicleUpdateRequest: changes }).unwrap()}
      findWarning={findWarning}
    >
      <FormTextField
        control={form.control}
        name="plate"
        label="Plate"
        icon="card-outline"
        placeholder="Such as KT 482 VN"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_PLATE_LENGTH}
      />
      <Field label="Type">
        <SegmentedControl
          accessibilityLabel="Type"
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="seat_count"
        label="Seats"
        hint="Without the driver’s"
        icon="people-outline"
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="payload_kg"
        label="Payload"
        hint="In kilograms"
        icon="cube-outline"
        inputMode="numeric"
      />
      <HubField control={form.control} name="hub" />
    </RecordEditor>
  );
}

export function EditVehicleRoute(): ReactElement {
  const query = useGetVehicleQuery({ vehicleId: useRouteId() });
  const vehicle = query.currentData;
  if (!vehicle) return <EditorPlaceholder kind="vehicle" query={query} />;
  return <VehicleEditor key={vehicle.id} vehicle={vehicle} />;
}
