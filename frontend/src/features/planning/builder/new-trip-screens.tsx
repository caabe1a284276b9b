import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useCreateTripMutation, useGetSuggestionRunQuery } from "@/api/generated";
import { getNow } from "@/utils/clock";

import { BuilderPlaceholder } from "./builder-placeholder";
import { buildSuggestionValues } from "./suggestion-values";
import { TripBuilder } from "./trip-builder";

export function NewTripScreen(): ReactElement {
  const { requestIds = "" } = useLocalSearchParams<{ requestIds?: string }>();
  const [tripId] = useState(() => randomUUID());
  const [createTrip] = useCreateTripMutation();
  return (
    <TripBuilder
      title="New trip"
      tripId={tripId}
      defaultValues={{ request_ids: requestIds.split(","), stops: [], vehicle: null, driver: null }}
      saveTrip={(plan) => createTrip({ tripCreateRequest: { id: tripId, ...plan } }).unwrap()}
    />
  );
}

export function SuggestedTripScreen(): ReactElement {
  const { runId, suggestionId } = useLocalSearchParams<{ runId: string; suggestionId: string }>();
  const query = useGetSuggestionRunQuery({ runId });
  const suggestion = query.currentData?.suggestions.find(({ id }) => id === suggestionId);
  const [createTrip] = useCreateTripMutation();

  if (!suggestion) {
    return <BuilderPlaceholder title="New trip" query={query} lockedMessage="Suggest trips again from the queue." />;
  }
  return (
    <TripBuilder
      title="New trip"
      tripId={suggestion.id}
      defaultValues={buildSuggestionValues(suggestion, getNow())}
      saveTrip={(plan) => createTrip({ tripCreateRequest: { id: suggestion.id, ...plan } }).unwrap()}
    />
  );
}
