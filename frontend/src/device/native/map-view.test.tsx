import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";

import { NativeMapView } from "./map-view";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function GoogleMap({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return <View testID="google-map" {...props} />;
  }
  return { __esModule: true, default: GoogleMap, Marker: View, Polyline: () => null };
});

const mockFitToCoordinates = jest.fn();
const onLoadFailure = jest.fn();

function buildMap(vehicleLatitude = 4.8, tone = "accent") {
  const stop = { id: "stop", label: "North Camp", coordinate: { latitude: 4.9, longitude: 7 } };
  const vehicle = {
    id: "van",
    label: "Van",
    icon: "bus",
    tone,
    coordinate: { latitude: vehicleLatitude, longitude: 7 },
  };
  return <NativeMapView stops={[stop]} vehicles={[vehicle]} onLoadFailure={onLoadFailure} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasGoogleMapsApiKey = true;
});

afterEach(() => jest.useRealTimers());

test("without an API key the map fails without mounting the SDK", () => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = false;

  render(buildMap());
  act(() => jest.advanceTimersByTime(1));

  expect(onLoadFailure).toHaveBeenCalled();
  expect(screen.queryByTestId("google-map")).toBeNull();
});

test("a map whose tiles never load fails after the timeout", () => {
  render(buildMap());

  act(() => jest.advanceTimersByTime(12_000));

  expect(onLoadFailure).toHaveBeenCalled();
});

test("a loaded map does not fail", () => {
  render(buildMap());

  fireEvent(screen.getByTestId("google-map"), "mapLoaded");
  act(() => jest.advanceTimersByTime(12_000));

  expect(onLoadFailure).not.toHaveBeenCalled();
});

test.each([
  ["follows a moving vehicle", false, 2],
  ["stays where the user panned it", true, 1],
])("the map %s", (_title, isGesture, expectedFitCount) => {
  render(buildMap());
  fireEvent(screen.getByTestId("google-map"), "mapLoaded");
  fireEvent(screen.getByTestId("google-map"), "regionChangeComplete", {}, { isGesture });

  screen.rerender(buildMap(4.81));

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

test("Recentre fits a panned map to its markers again", async () => {
  render(buildMap());
  fireEvent(screen.getByTestId("google-map"), "mapLoaded");
  fireEvent(screen.getByTestId("google-map"), "regionChangeComplete", {}, { isGesture: true });
  mockFitToCoordinates.mockClear();

  fireEvent.press(await screen.findByRole("button", { name: "Recentre the map" }));

  expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
});

test("a marker stops tracking view changes once it is drawn", () => {
  render(buildMap());

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText("Van")).toHaveProp("tracksViewChanges", false);
});

test("a vehicle whose tone changes is drawn again", () => {
  render(buildMap());
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(buildMap(4.8, "warning"));

  expect(screen.getByLabelText("Van")).toHaveProp("tracksViewChanges", true);
});

test("the padding of a short map is less than its height", () => {
  render(buildMap());
  fireEvent(screen.getByTestId("google-map"), "layout", { nativeEvent: { layout: { height: 120 } } });

  fireEvent(screen.getByTestId("google-map"), "mapLoaded");

  expect(mockFitToCoordinates.mock.lastCall[1].edgePadding).toMatchObject({ top: 48, bottom: 48 });
});
