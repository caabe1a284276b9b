import type { Role } from "@/api/generated";
import type { IconName } from "@/components/icon";

interface Tab {
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

/** Each key is a route in app/(app)/(tabs). */
export const TABS = {
  rides: { label: "Rides", icon: "bus-outline", activeIcon: "bus" },
  inbox: { label: "Inbox", icon: "notifications-outline", activeIcon: "notifications" },
  queue: { label: "Queue", icon: "file-tray-full-outline", activeIcon: "file-tray-full" },
  trips: { label: "Trips", icon: "bus-outline", activeIcon: "bus" },
  journeys: { label: "Journeys", icon: "cube-outline", activeIcon: "cube" },
  analytics: { label: "Analytics", icon: "stats-chart-outline", activeIcon: "stats-chart" },
  today: { label: "Today", icon: "today-outline", activeIcon: "today" },
  scores: { label: "Scores", icon: "speedometer-outline", activeIcon: "speedometer" },
  loads: { label: "Loads", icon: "cube-outline", activeIcon: "cube" },
  outbox: { label: "Outbox", icon: "cloud-upload-outline", activeIcon: "cloud-upload" },
  inspections: { label: "Inspections", icon: "clipboard-outline", activeIcon: "clipboard" },
  defects: { label: "Defects", icon: "construct-outline", activeIcon: "construct" },
  campaigns: { label: "Campaigns", icon: "megaphone-outline", activeIcon: "megaphone" },
  users: { label: "Users", icon: "people-outline", activeIcon: "people" },
  vehicles: { label: "Vehicles", icon: "bus-outline", activeIcon: "bus" },
  locations: { label: "Locations", icon: "location-outline", activeIcon: "location" },
  hubs: { label: "Hubs", icon: "business-outline", activeIcon: "business" },
  more: { label: "More", icon: "ellipsis-horizontal-circle-outline", activeIcon: "ellipsis-horizontal-circle" },
} satisfies Record<string, Tab>;

export type TabName = keyof typeof TABS;

interface RoleDefinition {
  label: string;
  description: string;
  icon: IconName;
  /** The first one is the role's home. */
  tabNames: [TabName, ...TabName[]];
}

export const ROLES: Record<Role, RoleDefinition> = {
  requestor: { label: "Employee", description: "Your own rides", icon: "bus", tabNames: ["rides", "inbox", "more"] },
  planner: {
    label: "Logistics planner",
    description: "Queue, trips and journeys",
    icon: "map",
    tabNames: ["queue", "trips", "journeys", "analytics", "more"],
  },
  driver: {
    label: "Driver",
    description: "Trips, journeys and scores",
    icon: "speedometer",
    tabNames: ["today", "scores", "more"],
  },
  clerk: {
    label: "Loading clerk",
    description: "Loading and unloading records",
    icon: "cube",
    tabNames: ["loads", "outbox", "more"],
  },
  inspector: {
    label: "Vehicle inspector",
    description: "Inspections and defects",
    icon: "clipboard",
    tabNames: ["inspections", "defects", "more"],
  },
  campaign_owner: {
    label: "Campaign owner",
    description: "Workshop and HSE campaigns",
    icon: "megaphone",
    tabNames: ["campaigns", "defects", "analytics", "more"],
  },
  manager: {
    label: "Manager",
    description: "Analytics and trends",
    icon: "stats-chart",
    tabNames: ["analytics", "more"],
  },
  administrator: {
    label: "Administrator",
    description: "Users, vehicles, locations and hubs",
    icon: "settings",
    tabNames: ["users", "vehicles", "locations", "hubs", "more"],
  },
};
