import { createContext, use, type ComponentType } from "react";

import type { IconName } from "@/components/icon";
import type { Tone } from "@/theme";

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface MapStop {
  id: string;
  coordinate: Coordinate;
  label: string;
}

export interface MapVehicle extends MapStop {
  icon: IconName;
  tone: Tone;
  /** Drawn under the marker, to tell it from other vehicles. `label` is only for screen readers. */
  caption?: string;
}

export interface MapViewProps {
  stops: MapStop[];
  vehicles?: MapVehicle[];
  /** Drawn as straight lines. */
  route?: Coordinate[];
  /** The height of the controls that cover the top of the map. */
  topInset?: number;
  onVehiclePress?: (vehicleId: string) => void;
  /** Show the markers as text instead. Mounting the map again retries. */
  onLoadFailure: () => void;
}

/** A modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface LocationSample extends Coordinate {
  speedKmh: number | null;
  accuracyM: number | null;
  /** On the phone's clock. */
  deviceTimeMs: number;
}

export type LocationAccess = "granted" | "denied" | "approximate" | "servicesDisabled";

export interface LocationService {
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Updates continue while the screen is locked. Call it only in the foreground. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Set it outside React, because the system can deliver samples while no screen is mounted. */
  setSampleListener(listener: (samples: LocationSample[]) => Promise<void>): void;
}

export type PhotoSource = "camera" | "gallery";

/** `path` is relative to the document directory, whose absolute path changes when the app is updated. */
type PhotoCapture = { status: "captured"; path: string } | { status: "cancelled" } | { status: "denied" };

/** What FormData accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface PhotoService {
  /** Shrinks the photo and stores it as a JPEG. */
  capturePhoto(source: PhotoSource): Promise<PhotoCapture>;
  /** Returns the path of a photo that was taken while Android had killed the app. */
  recoverInterruptedCapture(): Promise<string | null>;
  getUri(path: string): string;
  /** Returns null if the file no longer exists. */
  getUploadPart(path: string): Promise<UploadPart | null>;
  deletePhoto(path: string): Promise<void>;
}

export interface FileService {
  pickSpreadsheet(): Promise<{ name: string; sizeBytes: number | null; part: UploadPart } | null>;
  shareFile(file: { name: string; mimeType: string; content: Uint8Array<ArrayBuffer> }): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The app's one interface to native modules. An entry point passes an implementation to registerApp. */
export interface DeviceServices {
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  location: LocationService;
  photos: PhotoService;
  files: FileService;
  secureStorage: SecureStorage;
  /** The system's report is only a hint; the outcome of API calls decides whether the app is offline. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  openSettings(): Promise<void>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) throw new Error("useDeviceServices was called outside DeviceServicesContext");
  return deviceServices;
}
