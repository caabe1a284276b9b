import type { ReactElement } from "react";

import { Banner } from "@/components/banner";

export const NOT_ENTITLED_NOTICE = {
  icon: "information-circle-outline",
  tone: "info",
  title: "Your account does not include free rides",
  message: "Rides are for employees entitled to free commuting. If this looks wrong, ask an administrator.",
} as const;

export function OpenLimitBanner({ maxCount }: { maxCount: number }): ReactElement {
  return (
    <Banner
      tone="info"
      icon="information-circle"
      title={`You have ${maxCount} open requests`}
      message="That is the limit. Cancel one, or book again after your next ride."
    />
  );
}
