import "react-native-gesture-handler/jestSetup";
import "./fail-on-console";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { FakeFileReader } from "./fake-file-reader";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
// The app loads its fonts before the first screen. Otherwise an icon loads its own, and renders again outside act().
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

Object.assign(globalThis, { FileReader: FakeFileReader });

beforeEach(() => AsyncStorage.clear());
