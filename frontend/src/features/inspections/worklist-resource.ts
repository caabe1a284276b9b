import { api, type ChecklistTemplate, type WorklistCampaign, type WorklistVehicle } from "@/api/generated";
import { fetchQuery } from "@/api/paging";
import { useAppSelector } from "@/hooks/use-store";
import { selectSnapshot, type OfflineResource } from "@/offline/offline-resource";

/** Everything needed to list the due inspections and to build any vehicle's form without a connection. */
export interface Worklist {
  vehicles: WorklistVehicle[];
  campaigns: WorklistCampaign[];
  routineTemplate: ChecklistTemplate;
}

export const worklistResource: OfflineResource<Worklist> = {
  name: "inspection-worklist",
  roles: ["inspector"],
  topics: ["inspections", "vehicles", "campaigns", "checklists"],
  async fetchData(dispatch) {
    const [{ vehicles }, { campaigns }, routineTemplate] = await Promise.all([
      fetchQuery(dispatch, api.endpoints.getVehicleWorklist, undefined),
      fetchQuery(dispatch, api.endpoints.getCampaignWorklist, undefined),
      fetchQuery(dispatch, api.endpoints.getRoutineTemplate, undefined),
    ]);
    return { vehicles, campaigns, routineTemplate };
  },
};

/** Reads the cache without requesting the worklist, which only inspectors may fetch. */
export function useCachedVehicle(vehicleId: string): WorklistVehicle | undefined {
  const snapshot = useAppSelector((state) => selectSnapshot(state, worklistResource));
  return snapshot?.data.vehicles.find(({ id }) => id === vehicleId);
}
