import type { ReactElement } from "react";

import { TodayScreen } from "@/features/driving/today/today-screen";
import { DriverJourneyList, useDriverJourneyCount } from "@/features/journeys/recording/driver-journey-list";

export default function TodayRoute(): ReactElement {
  return <TodayScreen journeyCount={useDriverJourneyCount()} journeyList={<DriverJourneyList />} />;
}
