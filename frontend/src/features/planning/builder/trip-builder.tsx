import type { ReactElement, ReactNode } from "react";

import type { Trip, TripPlanRequest, TripProposal } from "@/api/generated";
import { Button } from "@/components/button";
import { DiscardGuard } from "@/components/discard-guard";
import { ErrorMessage } from "@/components/field";
import { QueryView } from "@/components/query-view";
import { ActionBar, Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { useShowToast } from "@/components/toast";
import { formatCount, joinDetails } from "@/utils/format-text";
import { playSuccessHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { formatStopPeriod } from "../trip-text";
import { TripFields } from "./trip-fields";
import type { TripFormValues } from "./trip-form";
import { useTripForm } from "./use-trip-form";

interface TripBuilderProps {
  title: string;
  tripId: string;
  defaultValues: TripFormValues;
  saveTrip(plan: TripPlanRequest): Promise<Trip>;
  /** Replaces the stop and request fields, so that only the vehicle and the driver can change. */
  fixedRoute?: ReactNode;
}

function describeProposal({ requests: commuteRequests, passenger_count, stops }: TripProposal): string {
  return joinDetails(
    formatCount(commuteRequests.length, "request"),
    formatCount(passenger_count, "passenger"),
    formatStopPeriod(stops),
  );
}

export function TripBuilder({ title, tripId, defaultValues, saveTrip, fixedRoute }: TripBuilderProps): ReactElement {
  const showToast = useShowToast();
  const form = useTripForm(tripId, defaultValues, async (plan) => {
    const trip = await saveTrip(plan);
    playSuccessHaptic();
    showToast({ title: `Trip ${trip.reference} saved`, message: joinDetails(trip.driver.name, trip.vehicle.plate) });
    navigateBack();
  });
  const latestProposal = form.proposalQuery.currentData;

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={latestProposal && describeProposal(latestProposal)} />
      <QueryView query={form.proposalQuery} subject="the stops">
        {(proposal) => (
          <>
            <TripFields tripId={tripId} form={form} proposal={proposal} fixedRoute={fixedRoute} />
            <ActionBar>
              <ErrorMessage message={form.errorMessage} />
              <Button
                label="Save and notify"
                isLoading={form.isSubmitting}
                isDisabled={form.isProposalStale || proposal.error !== null}
                onPress={form.submitForm}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
