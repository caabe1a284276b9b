import type { ReactElement } from "react";

import { Banner } from "@/components/banner";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { getToday } from "@/utils/company-time";
import { formatCount } from "@/utils/format-text";

import type { CampaignValues } from "./campaign-values";
import { ScopeSummary } from "./scope-summary";

interface PublishSheetProps {
  values: CampaignValues;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function PublishSheet({ values, onConfirm, onClose }: PublishSheetProps): ReactElement {
  const hasWindowEnded = values.end_date < getToday();
  const notice = hasWindowEnded ? "" : `${formatCount(values.inspectors.length, "inspector")} will be notified. `;
  return (
    <ConfirmSheet
      icon="megaphone"
      tone={hasWindowEnded ? "warning" : "accent"}
      title="Publish this campaign?"
      message={`${notice}Afterwards, only the title, focus and inspectors can change.`}
      confirmLabel="Publish campaign"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {hasWindowEnded && (
        <Banner
          tone="warning"
          title="These dates have passed"
          message="The campaign ends at once, and new inspections will not count towards it."
        />
      )}
      <ScopeSummary values={values} />
    </ConfirmSheet>
  );
}
