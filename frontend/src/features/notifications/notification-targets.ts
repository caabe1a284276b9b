import type { NotificationTarget, Role } from "@/api/generated";
import type { IconName } from "@/components/icon";

interface TargetDefinition {
  role: Role;
  icon: IconName;
  /** A tab, or a route that takes the notification's target_id as its last segment. */
  path: string;
  isTab?: boolean;
}

export const NOTIFICATION_TARGETS: Record<NotificationTarget, TargetDefinition> = {
  requestor_request: { role: "requestor", icon: "bus", path: "/request" },
  planner_queue: { role: "planner", icon: "file-tray-full", path: "/queue", isTab: true },
  planner_trip: { role: "planner", icon: "bus", path: "/trip" },
  planner_journey: { role: "planner", icon: "cube", path: "/journey" },
  driver_home: { role: "driver", icon: "today", path: "/today", isTab: true },
  driver_trip: { role: "driver", icon: "bus", path: "/driver-trip" },
  driver_journey: { role: "driver", icon: "cube", path: "/assigned-journey" },
  clerk_loads: { role: "clerk", icon: "cube", path: "/assigned-journey" },
  inspector_home: { role: "inspector", icon: "clipboard", path: "/inspections", isTab: true },
  owner_campaign: { role: "campaign_owner", icon: "megaphone", path: "/campaign" },
  owner_vehicle: { role: "campaign_owner", icon: "construct", path: "/vehicle-history" },
};
