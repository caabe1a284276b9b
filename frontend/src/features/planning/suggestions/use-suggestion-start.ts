import type { Href } from "expo-router";

import { useStartSuggestionRunMutation } from "@/api/generated";
import { useAsyncAction } from "@/hooks/use-async-action";

import type { QueueFilter } from "../queue/queue-filter";

/** Starts a suggestion run for `filter`, and passes its route to `navigate`. A run reserves nothing, so it needs no id. */
export function useSuggestionStart(
  { date, startHour, endHour }: QueueFilter,
  navigate: (href: Href) => void,
): ReturnType<typeof useAsyncAction<[]>> {
  const [startRun] = useStartSuggestionRunMutation();
  return useAsyncAction(async () => {
    const suggestionRunCreateRequest = { date, start_hour: startHour, end_hour: endHour };
    const run = await startRun({ suggestionRunCreateRequest }).unwrap();
    navigate(`/suggestion/${run.id}`);
  });
}
