import { runQueryThunk } from "@/api/base-api";
import { api, type TripDraftRequest, type TripProposal } from "@/api/generated";

// The generator makes every POST a mutation. A proposal saves nothing, and as a query it follows the draft.
export const { useGetTripProposalQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTripProposal: build.query<TripProposal, TripDraftRequest>({
      queryFn: (tripDraftRequest, { dispatch }) =>
        runQueryThunk(dispatch, () =>
          dispatch(api.endpoints.proposeTrip.initiate({ tripDraftRequest }, { track: false })).unwrap(),
        ),
    }),
  }),
});
