import type { ApiFault } from "../api-faults";

/** The switches of one browser tab. Each tab acts as a separate phone. */
export interface PreviewSettings {
  apiUrl: string;
  apiFault: ApiFault;
  isLocationDenied: boolean;
  isCameraDenied: boolean;
  isMapFailing: boolean;
}

export const PREVIEW_SETTINGS_KEY = "siteway-preview-settings";

const listeners = new Set<() => void>();

export function getPreviewSettings(): PreviewSettings {
  return {
    apiUrl: `http://${location.hostname}:8000`,
    apiFault: "none",
    isLocationDenied: false,
    isCameraDenied: false,
    isMapFailing: false,
    ...(JSON.parse(sessionStorage.getItem(PREVIEW_SETTINGS_KEY) ?? "{}") as Partial<PreviewSettings>),
  };
}

export function getApiUrl(): string {
  return getPreviewSettings().apiUrl;
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  sessionStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify({ ...getPreviewSettings(), ...changes }));
  listeners.forEach((listener) => listener());
}

export function subscribeToPreviewSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
