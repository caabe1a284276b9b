import { useEffect, type ReactElement } from "react";

import { api, useGetImportJobQuery, type ImportJob } from "@/api/generated";
import type { Topic } from "@/api/topics";
import { QueryView } from "@/components/query-view";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { usePollingOptions } from "@/hooks/use-polling-options";
import { useAppDispatch } from "@/hooks/use-store";

import { useRouteId } from "../records/use-route-id";
import { isJobPending } from "./import-jobs";
import { ImportPreview } from "./import-preview";
import { ImportFailure, ImportProgress, ImportResult } from "./job-states";

const PROGRESS_POLL_INTERVAL_MS = 1000;
const IMPORTED_TOPICS: Topic[] = ["users", "vehicles", "locations", "hubs", "availability", "profile"];

function renderJob(job: ImportJob): ReactElement {
  if (isJobPending(job)) return <ImportProgress job={job} />;
  if (job.status === "ready") return <ImportPreview key={job.preview_version} job={job} />;
  return job.status === "completed" ? <ImportResult job={job} /> : <ImportFailure job={job} />;
}

export function ImportJobScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const jobId = useRouteId();
  const job = api.endpoints.getImportJob.useQueryState({ jobId }).currentData;
  const pollingOptions = usePollingOptions(job && isJobPending(job) ? PROGRESS_POLL_INTERVAL_MS : 0);
  const query = useGetImportJobQuery({ jobId }, pollingOptions);

  // A worker makes these changes after the confirmation has answered, so no mutation invalidates them.
  const isCompleted = job?.status === "completed";
  useEffect(() => {
    if (isCompleted) dispatch(api.util.invalidateTags(IMPORTED_TOPICS));
  }, [dispatch, isCompleted]);
  const previewVersion = job?.preview_version ?? 0;
  useEffect(() => {
    if (previewVersion > 1) dispatch(api.util.invalidateTags(["imports"]));
  }, [dispatch, previewVersion]);

  return (
    <Screen>
      <ScreenHeader title={job ? `Import ${job.kind}` : "Import"} subtitle={job?.file_name} />
      <QueryView query={query} subject="the import">
        {renderJob}
      </QueryView>
    </Screen>
  );
}
