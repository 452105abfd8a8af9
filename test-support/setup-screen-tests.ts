import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { Dimensions } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@/app/global.css", () => ({}));
jest.mock(
  "react-native-modal",
  () => jest.requireActual("@/test-support/InstantModal").InstantModal,
);

// Jest has no layout engine, so lists are given the size of a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock("expo-linking", () => ({
  createURL: (path: string) => `chalkdeck:/${path}`,
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove: () => undefined })),
}));

jest.requireActual("react-native-reanimated").setUpTests();

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phoneSize, screen: phoneSize });
});

// The library's own hook, which its main entry registers after this one, yields to the event loop
// before it unmounts. The tab navigator's 32 ms timer would then set state outside `act`.
afterEach(cleanupAsync);
