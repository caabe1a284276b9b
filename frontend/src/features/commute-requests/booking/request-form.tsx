import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";

import { useCreateRequestMutation } from "@/api/generated";
import { isIdConflict } from "@/api/id-conflict";
import { useFormSubmit } from "@/api/use-form-submit";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { ActionBar, ScrollBody } from "@/components/screen";
import { FormTextField } from "@/components/text-field";
import { useShowToast } from "@/components/toast";
import { formatDateTime } from "@/utils/format-time";
import { playSuccessHaptic } from "@/utils/haptics";
import { MAX_NOTE_LENGTH } from "@/utils/limits";
import { navigateToTab } from "@/utils/navigation";

import { useOpenRequests } from "../open-requests";
import { OpenLimitBanner } from "./booking-notices";
import { PassengerCountField } from "./passenger-count-field";
import { PickupTimeField } from "./pickup-time-field";
import { requestSchema, type RequestFormValues, type ValidRequestValues } from "./request-schema";
import { RouteField, type RouteValue } from "./route-field";

/** Returns the limit of open requests if it is reached. A save that timed out may have created `requestId` itself. */
function useReachedLimit(requestId: string): number | null {
  const data = useOpenRequests().currentData;
  if (!data) return null;
  const otherRequestCount = data.requests.filter(({ id }) => id !== requestId).length;
  return otherRequestCount >= data.max_open_request_count ? data.max_open_request_count : null;
}

export function RequestForm({ initialValues }: { initialValues: RequestFormValues }): ReactElement {
  const [requestId] = useState(randomUUID);
  const reachedLimit = useReachedLimit(requestId);
  const [createRequest] = useCreateRequestMutation();
  const showToast = useShowToast();
  const form = useForm({ resolver: zodResolver(requestSchema), defaultValues: initialValues, mode: "onChange" });
  const { errors, isSubmitted } = form.formState;
  const [pickup, dropoff] = useWatch({ control: form.control, name: ["pickup", "dropoff"] });

  function changeRoute(route: RouteValue): void {
    form.setValue("pickup", route.pickup, { shouldDirty: true });
    form.setValue("dropoff", route.dropoff, { shouldDirty: true });
    // A location that is still to be chosen is no error before the first submit.
    if (isSubmitted || (route.pickup && route.dropoff)) void form.trigger(["pickup", "dropoff"]);
  }

  /** A request cannot be updated, so values that changed after a lost reply cannot be saved. */
  function openStoredRequest(): void {
    const message = "Your later changes were not saved.";
    showToast({ tone: "warning", icon: "alert-circle", title: "This ride was already requested", message });
    router.replace(`/request/${requestId}`);
  }

  async function saveRequest({ pickup, dropoff, ...values }: ValidRequestValues): Promise<void> {
    const body = { ...values, id: requestId, pickup_location_id: pickup.id, dropoff_location_id: dropoff.id };
    try {
      await createRequest({ commuteRequestCreateRequest: body }).unwrap();
    } catch (error) {
      if (isIdConflict(error)) return openStoredRequest();
      throw error;
    }
    playSuccessHaptic();
    showToast({ title: "Ride requested", message: `${formatDateTime(values.pickup_at)} from ${pickup.name}` });
    navigateToTab("/rides");
  }

  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit(form, saveRequest, {
    pickup_location_id: "pickup",
    dropoff_location_id: "dropoff",
  });

  return (
    <>
      <ScrollBody>
        {reachedLimit !== null && <OpenLimitBanner maxCount={reachedLimit} />}
        <RouteField
          value={{ pickup, dropoff }}
          onChange={changeRoute}
          errorMessage={errors.pickup?.message ?? errors.dropoff?.message}
        />
        <Controller
          control={form.control}
          name="pickup_at"
          render={({ field, fieldState }) => (
            <PickupTimeField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
          )}
        />
        <Controller
          control={form.control}
          name="passenger_count"
          render={({ field, fieldState }) => (
            <PassengerCountField
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="note"
          label="Note for the planner"
          hint="Optional"
          placeholder="Luggage, access needs, gate…"
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </ScrollBody>
      <ActionBar>
        <ErrorMessage message={errorMessage} />
        <Button
          label={errorMessage ? "Retry" : "Request ride"}
          isLoading={isSubmitting}
          isDisabled={reachedLimit !== null}
          onPress={submitForm}
        />
      </ActionBar>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
