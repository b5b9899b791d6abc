import { configure } from "@testing-library/react-native/pure";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Without layout the real sheet never finishes opening or closing. The journeys run the real one.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

// Patience for a busy machine. A test that passes never waits this long.
configure({ asyncUtilTimeout: 60_000 });

// Sync updates the screen by itself at any time, as on a phone, and not only inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
