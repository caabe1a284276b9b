import type { LocalEvent, LocalJourney } from "./apply-outbox";
import { listJourneySegments, type JourneySegment } from "./segment-rules";

type LoadDirection = "loading" | "unloading";
export type LoadPhase = "active" | "expected" | "done" | "cancelled";
export type LoadFilter = "all" | LoadDirection | "done";

/** The loading or the unloading of one segment at a clerk's site. */
export interface Load extends JourneySegment {
  id: string;
  direction: LoadDirection;
  phase: LoadPhase;
  plannedAt: string;
  endEvent: LocalEvent | undefined;
}

function getPhase({ journey, segment }: JourneySegment, direction: LoadDirection): LoadPhase {
  const hasLeftOrigin = segment.status !== "planned" && segment.status !== "loading";
  if (direction === "loading" ? hasLeftOrigin : segment.status === "completed") return "done";
  if (journey.status === "cancelled") return "cancelled";
  return segment.status === direction ? "active" : "expected";
}

function buildLoad(journeySegment: JourneySegment, direction: LoadDirection): Load {
  const { segment } = journeySegment;
  const isLoading = direction === "loading";
  return {
    ...journeySegment,
    id: `${segment.id}:${direction}`,
    direction,
    phase: getPhase(journeySegment, direction),
    plannedAt: isLoading ? segment.planned_start_at : segment.planned_end_at,
    endEvent: segment.keptEventByType[isLoading ? "load_end" : "unload_end"],
  };
}

/** Lists the work at the clerk's sites, earliest first. */
export function listLoads(journeys: LocalJourney[]): Load[] {
  const loads: Load[] = [];
  for (const journeySegment of listJourneySegments(journeys)) {
    if (journeySegment.segment.is_clerk_at_origin) loads.push(buildLoad(journeySegment, "loading"));
    if (journeySegment.segment.is_clerk_at_destination) loads.push(buildLoad(journeySegment, "unloading"));
  }
  const getTimeMs = (load: Load): number => Date.parse(load.endEvent?.occurred_at ?? load.plannedAt);
  return loads.sort((first, second) => getTimeMs(first) - getTimeMs(second));
}

export function filterLoads(loads: Load[], filter: LoadFilter): Load[] {
  if (filter === "all") return loads;
  if (filter === "done") return loads.filter(({ phase }) => phase === "done");
  return loads.filter(({ phase, direction }) => direction === filter && (phase === "active" || phase === "expected"));
}
