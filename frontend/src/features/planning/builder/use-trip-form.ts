import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch, type FieldErrors } from "react-hook-form";

import type { DraftStopRequest, DriverSummary, TripPlanRequest, TripProposal, VehicleSummary } from "@/api/generated";
import { useFormSubmit } from "@/api/use-form-submit";
import type { QueryState } from "@/components/query-state";

import { removeRequestStops, toPlannedStop } from "./draft-stops";
import { useGetTripProposalQuery } from "./proposal-api";
import { tripFormSchema, type TripFormValues } from "./trip-form";
import { useDefaultAssignment, type ReservationPeriod } from "./use-default-assignment";

export interface TripForm {
  /** Includes the default vehicle and driver. */
  values: TripFormValues;
  errors: FieldErrors<TripFormValues>;
  /** Keeps the previous proposal while the next one loads. */
  proposalQuery: QueryState<TripProposal>;
  isProposalStale: boolean;
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  errorMessage: string | undefined;
  setStops(stops: DraftStopRequest[]): void;
  setVehicle(vehicle: VehicleSummary): void;
  setDriver(driver: DriverSummary): void;
  addRequest(requestId: string): void;
  removeRequest(requestId: string): void;
  submitForm(): Promise<void>;
}

export function getReservationPeriod(tripId: string, proposal: TripProposal): ReservationPeriod {
  return { startsAt: proposal.reservation_starts_at, endsAt: proposal.reservation_ends_at, excludedId: tripId };
}

export function useTripForm(
  tripId: string,
  defaultValues: TripFormValues,
  savePlan: (plan: TripPlanRequest) => Promise<void>,
): TripForm {
  const form = useForm({ resolver: zodResolver(tripFormSchema), defaultValues });
  const [request_ids, stops, chosenVehicle, chosenDriver] = useWatch({
    control: form.control,
    name: ["request_ids", "stops", "vehicle", "driver"],
  });
  // A refetch could move the times that the planner has checked, and a retried save must repeat its content.
  const query = useGetTripProposalQuery({ request_ids, stops }, { refetchOnFocus: false, refetchOnReconnect: false });
  const proposal = query.data;
  const proposedStops = proposal?.stops ?? [];
  const defaults = useDefaultAssignment(proposal && getReservationPeriod(tripId, proposal), proposal?.passenger_count);
  const vehicle = chosenVehicle ?? defaults.vehicle;
  const driver = chosenDriver ?? defaults.driver;

  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(
    form,
    (values) =>
      savePlan({
        request_ids: values.request_ids,
        vehicle_id: values.vehicle.id,
        driver_id: values.driver.id,
        stops: proposedStops.map(toPlannedStop),
      }),
    { vehicle_id: "vehicle", driver_id: "driver" },
  );

  function setRoute(requestIds: string[], draftStops: DraftStopRequest[]): void {
    // Seats and availability depend on the route, so every refusal is outdated.
    form.clearErrors();
    form.setValue("request_ids", requestIds, { shouldDirty: true });
    form.setValue("stops", draftStops, { shouldDirty: true });
  }

  return {
    values: { request_ids, stops, vehicle, driver },
    errors: form.formState.errors,
    proposalQuery: { ...query, currentData: proposal },
    isProposalStale: query.currentData === undefined,
    hasUnsavedChanges,
    isSubmitting,
    errorMessage,
    setStops: (draftStops) => setRoute(request_ids, draftStops),
    setVehicle: (value) => form.setValue("vehicle", value, { shouldDirty: true, shouldValidate: true }),
    setDriver: (value) => form.setValue("driver", value, { shouldDirty: true, shouldValidate: true }),
    addRequest: (requestId) => setRoute([...request_ids, requestId], []),
    removeRequest(requestId) {
      const canKeepStops = stops.length > 0 && query.currentData?.error === null;
      setRoute(
        request_ids.filter((id) => id !== requestId),
        canKeepStops ? removeRequestStops(proposedStops, requestId) : [],
      );
    },
    submitForm() {
      // The defaults become the planner's choice, so that they no longer follow availability.
      form.setValue("vehicle", vehicle);
      form.setValue("driver", driver);
      return submitForm();
    },
  };
}
