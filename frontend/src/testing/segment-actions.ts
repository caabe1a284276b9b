import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { http } from "msw";

import type { Segment, SegmentEventType } from "@/api/generated";

import { buildJourney, buildSegment, buildSegmentEvent, journeys } from "../../../dev/in-memory-api/journey-samples";
import { buildApiUrl, replyWithError } from "../../../dev/in-memory-api/replies";
import { inMemoryApi } from "../../../dev/in-memory-api/server";
import { renderApp } from "./render-app";

export function buildEvents(...types: SegmentEventType[]) {
  return types.map((type) => buildSegmentEvent({ type }));
}

export function saveSegment(overrides: Partial<Segment> = {}) {
  journeys.saveRows(buildJourney({ segments: [buildSegment({ is_clerk_at_origin: true, ...overrides })] }));
}

/** Opens the only segment of J-1042 as the clerk. */
export async function openSegment(overrides: Partial<Segment> = {}) {
  saveSegment(overrides);
  const app = await renderApp("/segment/segment-1", { login: "clerk" });
  await screen.findByText("Journey J-1042");
  return app;
}

export function openLoadingEnd() {
  return openSegment({ events: buildEvents("load_start") });
}

export function refuseNextEvent(segmentId: string, code: string, message: string) {
  const url = buildApiUrl(`/segments/${segmentId}/events`);
  inMemoryApi.use(http.post(url, () => replyWithError(422, code, message), { once: true }));
}

/** Replaces the next storage write of an outbox entry of `kind` with `write`. */
export function interceptNextEntryWrite(kind: string, write: () => Promise<void>) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation()!;
  setItem.mockImplementation((key, value) => {
    if (!value.includes(`"kind":"${kind}"`)) return storeItem(key, value);
    setItem.mockImplementation(storeItem);
    return write();
  });
}
