import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  useCreateTripMutation,
  useGetSuggestionRunQuery,
  useUpdateTripMutation,
  type Trip,
  type TripPlanRequest,
} from "@/api/generated";
import { isIdConflict } from "@/api/id-conflict";
import { getNow } from "@/utils/clock";

import { BuilderPlaceholder } from "./builder-placeholder";
import { buildSuggestionValues } from "./suggestion-values";
import { TripBuilder } from "./trip-builder";

/** Creates the trip `tripId`, or updates it if a save whose reply was lost has stored another plan. */
function useSaveNewTrip(tripId: string): (plan: TripPlanRequest) => Promise<Trip> {
  const [createTrip] = useCreateTripMutation();
  const [updateTrip] = useUpdateTripMutation();
  return async (plan) => {
    try {
      return await createTrip({ tripCreateRequest: { id: tripId, ...plan } }).unwrap();
    } catch (error) {
      if (!isIdConflict(error)) throw error;
      return updateTrip({ tripId, tripPlanRequest: plan }).unwrap();
    }
  };
}

export function NewTripScreen(): ReactElement {
  const { requestIds = "" } = useLocalSearchParams<{ requestIds?: string }>();
  const [tripId] = useState(randomUUID);
  const saveTrip = useSaveNewTrip(tripId);
  return (
    <TripBuilder
      title="New trip"
      tripId={tripId}
      defaultValues={{ request_ids: requestIds.split(","), stops: [], vehicle: null, driver: null }}
      saveTrip={saveTrip}
    />
  );
}

export function SuggestedTripScreen(): ReactElement {
  const { runId, suggestionId } = useLocalSearchParams<{ runId: string; suggestionId: string }>();
  const query = useGetSuggestionRunQuery({ runId });
  const suggestion = query.currentData?.suggestions.find(({ id }) => id === suggestionId);
  const saveTrip = useSaveNewTrip(suggestionId);

  if (!suggestion) {
    return <BuilderPlaceholder title="New trip" query={query} lockedMessage="Suggest trips again from the queue." />;
  }
  return (
    <TripBuilder
      title="New trip"
      tripId={suggestion.id}
      defaultValues={buildSuggestionValues(suggestion, getNow())}
      saveTrip={saveTrip}
    />
  );
}
