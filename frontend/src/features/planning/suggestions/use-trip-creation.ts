import { useCreateSuggestedTripsMutation } from "@/api/generated";
import { useShowToast } from "@/components/toast";
import { useAsyncAction } from "@/hooks/use-async-action";
import { formatCount } from "@/utils/format-text";
import { playSuccessHaptic } from "@/utils/haptics";

// The server creates trips one by one, so a larger batch could exceed the request timeout.
const MAX_BATCH_SIZE = 50;

/** Creates trips from suggestions of the run `runId`, and reports their count in a toast. */
export function useTripCreation(runId: string): ReturnType<typeof useAsyncAction<[suggestionIds: string[]]>> {
  const [createSuggestedTrips] = useCreateSuggestedTripsMutation();
  const showToast = useShowToast();

  /** Returns how many of `batchIds` became trips. */
  async function createBatch(batchIds: string[]): Promise<number> {
    const run = await createSuggestedTrips({
      runId,
      suggestionSelectionRequest: { suggestion_ids: batchIds },
    }).unwrap();
    return run.suggestions.filter(({ id, trip_reference }) => trip_reference !== null && batchIds.includes(id)).length;
  }

  return useAsyncAction(async (suggestionIds: string[]) => {
    let createdCount = 0;
    for (let startIndex = 0; startIndex < suggestionIds.length; startIndex += MAX_BATCH_SIZE) {
      createdCount += await createBatch(suggestionIds.slice(startIndex, startIndex + MAX_BATCH_SIZE));
    }
    if (createdCount < suggestionIds.length) {
      const title = `${createdCount} of ${formatCount(suggestionIds.length, "trip")} created`;
      showToast({ tone: "warning", icon: "alert-circle", title });
      return;
    }
    playSuccessHaptic();
    showToast({ title: `${formatCount(createdCount, "trip")} created`, message: "Drivers and passengers are told." });
  });
}
